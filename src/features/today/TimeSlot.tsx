import CheckCheck from 'lucide-react-native/icons/check-check';
import { useOptimistic, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { takeAllItems, type AgendaSlot } from '../../core/doses/agenda';
import { answerDose } from '../../core/doses/log';
import { dateAt, timeAt } from '../../core/time';
import { AfterPaint, Button, Column, Row, TARGET, Text, space } from '../../design';
import { useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';
import { DoseCard } from './DoseCard';
import { useDoseActions, type Foresee } from './useDoseActions';

export function TimeSlot({ at, items: saved }: AgendaSlot): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const [items, foresee] = useOptimistic(saved, (shown, { ids, status }: Parameters<Foresee>[0]) =>
    shown.map(({ course, dose }) => ({
      course,
      dose: ids.includes(dose.id) ? answerDose(dose, null, { status }, moment.now).dose : dose,
    })),
  );
  const [takenTogether, setTakenTogether] = useState<string[]>([]);
  const open = takeAllItems(items, moment.now);
  const undoable = items.filter(({ dose }) => dose.status === 'taken' && takenTogether.includes(dose.id));
  const { take } = useDoseActions(open, foresee);
  const { undo } = useDoseActions(undoable, foresee);
  const takeLabel = t(open[0]?.dose.notLogged ? 'history.takeDay' : 'dose.takeAll');
  const title =
    dateAt(at, moment.zone) === moment.today
      ? format.time(timeAt(at, moment.zone))
      : whenText(at, moment, wording);

  function takeAll(): void {
    setTakenTogether(open.map(({ dose }) => dose.id));
    take();
  }

  return (
    <Column>
      <Row spread wrap style={[styles.heading, items.length > 1 && styles.tall]}>
        <Row wrap>
          <Text role="heading" size="heading">
            {title}
          </Text>
          {undoable.length > 1 && (
            <Button
              compact
              kind="plain"
              label={t('dose.undoAll')}
              spoken={format.list([t('dose.undoAll'), title])}
              onPress={undo}
            />
          )}
        </Row>
        {open.length > 1 && (
          <Button
            compact
            kind="tinted"
            icon={CheckCheck}
            label={takeLabel}
            spoken={format.list([takeLabel, title])}
            onPress={takeAll}
          />
        )}
      </Row>
      {items.map(({ course, dose }, index) => (
        <AfterPaint key={dose.id} when={index > 2}>
          <DoseCard course={course} dose={dose} foresee={foresee} />
        </AfterPaint>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingStart: space.xs }, tall: { minHeight: TARGET } });
