import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { toRefill, type Course } from '../../core/doses/course';
import { Banner, Button } from '../../design';
import { useWording } from '../../i18n';
import { useMoment, useReminderStatus, useRuntime } from '../../runtime';
import { LowStockBanner } from '../medications';

const MOST_STOCK_BANNERS = 2;

export function ReminderBanner(): ReactNode {
  const { t } = useWording();
  const { reminders } = useRuntime();
  const { permission, failed } = useReminderStatus();
  if (permission !== 'granted') {
    return (
      <Banner tone="caution" icon={BellOff} title={t('reminder.offTitle')} body={t('reminder.offBody')}>
        <Button
          compact
          label={t(permission === 'denied' ? 'reminder.openSettings' : 'reminder.allow')}
          onPress={reminders.allow}
        />
      </Banner>
    );
  }
  if (!failed) return null;
  return (
    <Banner tone="danger" icon={BellOff} body={t('reminder.failed')}>
      <Button compact label={t('common.retry')} onPress={reminders.rebuild} />
    </Banner>
  );
}

/** One banner for each low stock, or one for all when they would push the doses out of sight. */
export function StockBanners({ courses }: { courses: Course[] }): ReactNode {
  const { t, format } = useWording();
  const { today } = useMoment();
  const low = toRefill(courses, today);
  if (low.length <= MOST_STOCK_BANNERS)
    return low.map((medication) => <LowStockBanner key={medication.id} medication={medication} />);
  return (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      title={t('stock.low')}
      body={format.list(low.map(({ name }) => name))}
    >
      <Button compact label={t('common.show')} onPress={() => router.navigate('/medications')} />
    </Banner>
  );
}
