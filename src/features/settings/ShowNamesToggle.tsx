import type { ReactNode } from 'react';
import { Toggle } from '../../design';
import { useWording } from '../../i18n';
import { useChangeSettings, useSettings } from '../../runtime';

export function ShowNamesToggle(): ReactNode {
  const { t } = useWording();
  const change = useChangeSettings();
  return (
    <Toggle
      label={t('reminder.showNames')}
      hint={t('reminder.showNamesHint')}
      value={useSettings().showNames}
      onChange={(showNames) => change({ showNames })}
    />
  );
}
