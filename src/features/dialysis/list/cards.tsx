import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Droplets from 'lucide-react-native/icons/droplets';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ExchangeDay } from '../../../core/dialysis/days';
import type { SessionType } from '../../../core/dialysis/session';
import { timeAt, type LocalDate } from '../../../core/time';
import { Card, Column, Divider, IconTile, Row, Text } from '../../../design';
import { dayText, fluidText, useWording } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { StatusBadge } from '../StatusBadge';
import { CompleteUnloggedButton } from './CompleteUnloggedButton';
import { Figures } from './Figures';
import { SessionButtons, type SessionProps } from './SessionButtons';

const ICONS: Record<SessionType, LucideIcon> = { hemo: Droplets, peritoneal: ArrowDownUp };

/** Children sit at its end and drop below when short of room. */
function Heading({
  type,
  date,
  time,
  children,
}: PropsWithChildren<{ type: SessionType; date: LocalDate; time?: string }>): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { today } = useMoment();
  const kind = t(`dialysis.type.${type}`);
  return (
    <Row wrap spread>
      <Row style={styles.title}>
        <IconTile icon={ICONS[type]} size={36} />
        <Column gap="none" style={styles.shrink}>
          <Text weight="bold">
            {date === today ? format.date(date, 'weekday') : dayText(date, today, wording)}
          </Text>
          <Text size="caption" color="muted">
            {time ? t('common.pair', { first: time, second: kind }) : kind}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

export function HemoCard({ date, session, onDelete }: SessionProps & { date: LocalDate }): ReactNode {
  const { format } = useWording();
  const { zone } = useMoment();
  return (
    <Card style={styles.card}>
      <Heading type="hemo" date={date} time={format.time(timeAt(session.scheduledStart, zone))}>
        <StatusBadge status={session.status} notLogged={session.notLogged} />
      </Heading>
      <Figures session={session} />
      <SessionButtons session={session} onDelete={onDelete} />
    </Card>
  );
}

function Exchange({ session, onDelete }: SessionProps): ReactNode {
  const { format } = useWording();
  const { zone } = useMoment();
  return (
    <Column>
      <Divider />
      <Row>
        <Row fill wrap>
          <Text weight="bold" style={styles.time}>
            {format.time(timeAt(session.scheduledStart, zone))}
          </Text>
          <StatusBadge status={session.status} notLogged={session.notLogged} />
        </Row>
        <SessionButtons iconsOnly session={session} onDelete={onDelete} />
      </Row>
      <Figures brief session={session} />
    </Column>
  );
}

export function ExchangeDayCard({
  day,
  onDelete,
}: Pick<SessionProps, 'onDelete'> & { day: ExchangeDay }): ReactNode {
  const wording = useWording();
  return (
    <Card style={styles.card}>
      <Heading type="peritoneal" date={day.date}>
        {day.totalMl !== null && (
          <Column accessible gap="none" align="end" style={styles.total}>
            <Text weight="bold" color="accent">
              {fluidText(day.totalMl, wording)}
            </Text>
            <Text size="caption" color="muted">
              {wording.t('dialysis.list.dayTotal')}
            </Text>
          </Column>
        )}
      </Heading>
      <Column>
        {/* Keyed by index, so that the list can reuse a card's rows for another day. */}
        {day.exchanges.map((session, index) => (
          <Exchange key={index} session={session} onDelete={onDelete} />
        ))}
      </Column>
      <CompleteUnloggedButton sessions={day.exchanges} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  title: { flexShrink: 1, gap: 12 },
  shrink: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 1 },
  time: { minWidth: 72 },
});
