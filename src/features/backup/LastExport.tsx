import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { DAY } from '../../core/time';
import { Banner } from '../../design';
import { useWording, whenText } from '../../i18n';
import { useMoment, useSettings } from '../../runtime';

const RECENT = 30 * DAY;

export function LastExport(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const { lastExportAt } = useSettings();
  const recent = lastExportAt !== null && moment.now - lastExportAt < RECENT;
  return (
    <Banner
      tone={recent ? 'good' : 'caution'}
      icon={recent ? CircleCheck : TriangleAlert}
      title={
        lastExportAt === null
          ? t('backup.neverExported')
          : t('backup.lastExport', { when: whenText(lastExportAt, moment, wording) })
      }
      body={t(recent ? 'backup.keepSafe' : 'backup.onlyCopy')}
    />
  );
}
