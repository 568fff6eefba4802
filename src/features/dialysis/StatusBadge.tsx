import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Session } from '../../core/dialysis/session';
import { Badge } from '../../design';
import { useWording } from '../../i18n';

const LOOKS = {
  planned: { tone: 'accent', icon: Clock },
  completed: { tone: 'good', icon: Check },
  missed: { tone: 'danger', icon: X },
  cancelled: { tone: 'muted', icon: Ban },
} as const;

export function StatusBadge({
  status,
  notLogged,
}: Pick<Session, 'status'> & { notLogged?: boolean }): ReactNode {
  const { t } = useWording();
  const label = t(`dialysis.status.${status}`);
  if (!notLogged) return <Badge {...LOOKS[status]} label={label} />;
  const both = t('common.pair', { first: label, second: t('dialysis.status.notLogged') });
  return <Badge tone="caution" icon={CircleQuestionMark} label={both} />;
}
