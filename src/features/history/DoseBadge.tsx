import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { DoseStatus } from '../../core/doses/dose';
import { Badge } from '../../design';
import { useWording } from '../../i18n';

const LOOKS = {
  pending: { icon: Clock, tone: 'accent' },
  taken: { icon: Check, tone: 'good' },
  skipped: { icon: Minus, tone: 'caution' },
  missed: { icon: X, tone: 'danger' },
} as const;

export function DoseBadge({ status }: { status: DoseStatus }): ReactNode {
  const { t } = useWording();
  return <Badge {...LOOKS[status]} label={t(`dose.status.${status}`)} />;
}
