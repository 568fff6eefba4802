import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { groupBy } from '../../../core/lists';
import type { Objection, PreviewRow } from '../../../core/recognition';
import { monthOf } from '../../../core/time';
import { Badge, Banner, Card, CardHeading, Checkbox, Column, Row } from '../../../design';
import { durationText, useWording } from '../../../i18n';

export interface Choice extends PreviewRow {
  objection: Objection | null;
  ticked: boolean;
}

const OBJECTIONS = {
  exists: 'scan.schedule.exists',
  past: 'scan.schedule.past',
  doubtful: 'scan.checkPhoto',
} as const satisfies Record<Objection, string>;

type OnTick = (key: string, ticked: boolean) => void;

function SessionChoice({ choice, onTick }: { choice: Choice; onTick: OnTick }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { key, date, time, slot, objection, ticked } = choice;
  const day = format.date(date, 'weekday');
  return (
    <Column gap="xs">
      <Checkbox
        label={time ? t('common.dayAndTime', { day, time: format.time(time) }) : day}
        hint={t('common.pair', {
          first: t(`dialysis.type.${slot.type}`),
          second: durationText(slot.durationMin, wording),
        })}
        value={ticked}
        onChange={(value) => onTick(key, value)}
      />
      {objection && (
        <Row style={styles.underLabel}>
          <Badge tone={objection === 'doubtful' ? 'caution' : 'muted'} label={t(OBJECTIONS[objection])} />
        </Row>
      )}
    </Column>
  );
}

/** A card for each month, whose name shows at a glance whether day and month were read the right way round. */
export function SessionChoices({ choices, onTick }: { choices: Choice[]; onTick: OnTick }): ReactNode {
  const { t, format } = useWording();
  if (choices.length === 0) return <Banner tone="muted" body={t('scan.schedule.needsAnswers')} />;

  return [...groupBy(choices, ({ date }) => monthOf(date))].map(([month, inMonth]) => (
    <Card key={month}>
      <CardHeading icon={CalendarCheck} title={format.month(month)}>
        <Badge
          label={t('common.outOf', {
            part: inMonth.filter(({ ticked }) => ticked).length,
            total: inMonth.length,
          })}
        />
      </CardHeading>
      {inMonth.map((choice) => (
        <SessionChoice key={choice.key} choice={choice} onTick={onTick} />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ underLabel: { paddingStart: 38 } });
