import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { awaitsAnswer } from '../../../core/dialysis/days';
import type { SeriesSpan } from '../../../core/dialysis/series';
import type { Session } from '../../../core/dialysis/session';
import type { SessionsToday } from '../../../db/sessionsToday';
import { Banner, Button, Card, Column, IconTile, Row, Tap, Text, useRoom } from '../../../design';
import { useWording, whenText } from '../../../i18n';
import { useMoment } from '../../../runtime';
import { AddSessionButton } from '../AddSessionButton';
import { openSession } from '../openSession';
import { SessionQuestion } from './SessionQuestion';

function NextSession({ session }: { session?: Session }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const underWay = session && session.scheduledStart <= moment.now;
  const title = t(underWay ? 'dialysis.today.underWay' : 'dialysis.today.next');
  const when = session ? whenText(session.scheduledStart, moment, wording) : t('dialysis.list.nonePlanned');
  const content = (
    <>
      <IconTile icon={Droplets} size={36} />
      <Column gap="none" style={styles.words}>
        <Text size="caption" color="muted">
          {title}
        </Text>
        <Text weight="bold">{when}</Text>
      </Column>
    </>
  );
  const style = [styles.next, useRoom(136)];
  if (!session) return <Row style={style}>{content}</Row>;
  return (
    <Tap label={format.list([title, when])} onPress={() => openSession(session.id)} style={style}>
      {content}
    </Tap>
  );
}

function SeriesWarning({ seriesId, last }: SeriesSpan): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const when = whenText(last, useMoment(), wording);
  return (
    <Banner
      tone="caution"
      icon={CalendarClock}
      title={t('dialysis.today.seriesEnds')}
      body={t('dialysis.today.lastOne', { when })}
    >
      <Button
        compact
        label={t('dialysis.today.extend')}
        onPress={() => router.navigate({ pathname: '/session/new', params: { extend: seriesId } })}
      />
    </Banner>
  );
}

export function TodaySessions({ open, ending }: SessionsToday): ReactNode {
  const { now } = useMoment();
  return (
    <>
      <Card style={styles.card}>
        <SessionQuestion waiting={open.filter((session) => awaitsAnswer(session, now))} />
        <Row wrap>
          <NextSession session={open.find((session) => !awaitsAnswer(session, now))} />
          <AddSessionButton compact />
        </Row>
      </Card>
      {ending && <SeriesWarning {...ending} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  next: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1 },
});
