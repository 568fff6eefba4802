import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ADHERENCE_DAYS, type Adherence } from '../../core/doses/adherence';
import { soonestDose, type Course } from '../../core/doses/course';
import { Column, IconTile, Ring, Row, TapCard, Text, space } from '../../design';
import { NO_VALUE, useWording, whenText } from '../../i18n';
import { useMoment } from '../../runtime';

function Tile({
  icon,
  label,
  value,
  href,
}: {
  icon: LucideIcon;
  label: string;
  value: string;
  href: Href;
}): ReactNode {
  const { format } = useWording();
  return (
    <TapCard label={format.list([label, value])} onPress={() => router.navigate(href)} style={styles.tile}>
      <Row>
        <IconTile icon={icon} size={26} />
        <Text size="caption" color="muted">
          {label}
        </Text>
      </Row>
      <Text weight="bold">{value}</Text>
    </TapCard>
  );
}

export function Overview({ courses, adherence }: { courses: Course[]; adherence: Adherence }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const next = soonestDose(courses, moment);
  const doses = courses.flatMap((course) => course.doses).filter((dose) => dose.localDate === moment.today);
  const taken = doses.filter((dose) => dose.status === 'taken').length;
  const period = t('common.lastDays', { count: ADHERENCE_DAYS });

  return (
    <Row align="stretch" wrap style={styles.gap}>
      <TapCard
        label={format.list([t('adherence.title'), period, format.percent(adherence.percent)])}
        onPress={() => router.navigate('/history')}
        style={[styles.half, styles.ring]}
      >
        <Ring percent={adherence.percent} size={100} />
        <Column gap="none">
          <Text size="caption" weight="bold" center>
            {t('adherence.title')}
          </Text>
          <Text size="small" color="muted" center>
            {period}
          </Text>
        </Column>
      </TapCard>
      <Column style={[styles.half, styles.gap]}>
        <Tile
          icon={Clock}
          href="/medications"
          label={t('today.nextDose')}
          value={next ? whenText(next.at, moment, wording) : NO_VALUE}
        />
        <Tile
          icon={CircleCheck}
          href="/history"
          label={t('today.takenToday')}
          value={doses.length > 0 ? t('common.outOf', { part: taken, total: doses.length }) : NO_VALUE}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { gap: 12 },
  half: { flexGrow: 1, flexBasis: '48%' },
  ring: { flexBasis: '40%', alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: 12 },
  tile: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingVertical: 12, paddingHorizontal: 14 },
});
