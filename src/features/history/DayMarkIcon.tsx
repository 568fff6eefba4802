import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle-small';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { DayMark } from '../../core/doses/calendar';
import { useColors } from '../../design';

export const MARK_TONES = { all: 'good', some: 'caution', none: 'danger', coming: 'accent' } as const;
const ICONS = { all: Check, some: Minus, none: X, coming: Circle };

export function DayMarkIcon({ mark, inverted }: { mark: DayMark; inverted?: boolean }): ReactNode {
  const Icon = ICONS[mark];
  return <Icon size={13} strokeWidth={3.2} color={useColors()[inverted ? 'onAccent' : MARK_TONES[mark]]} />;
}
