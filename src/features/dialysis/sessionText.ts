import type { Session } from '../../core/dialysis/session';
import type { Moment } from '../../core/time';
import { NO_VALUE, whenText, type Wording } from '../../i18n';

/** "Hemodialysis · Today, 7:30 AM". */
export function sessionText({ type, scheduledStart }: Session, moment: Moment, wording: Wording): string {
  const { t } = wording;
  return t('common.pair', {
    first: t(`dialysis.type.${type}`),
    second: whenText(scheduledStart, moment, wording),
  });
}

export function fluidText(ml: number | null, { t }: Wording): string {
  if (ml === null) return NO_VALUE;
  return t(ml < 0 ? 'dialysis.retained' : 'dialysis.ml', { value: Math.abs(ml) });
}
