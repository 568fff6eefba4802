import type { Session } from '../../core/dialysis/session';
import type { Moment } from '../../core/time';
import { whenText, type Wording } from '../../i18n';

/** "Hemodialysis · Today, 7:30 AM". */
export function sessionText({ type, scheduledStart }: Session, moment: Moment, wording: Wording): string {
  const { t } = wording;
  return t('common.pair', {
    first: t(`dialysis.type.${type}`),
    second: whenText(scheduledStart, moment, wording),
  });
}
