import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWording } from '../../i18n';

/** Chevrons that follow the reading direction. */
export function useArrows(): { Back: LucideIcon; Forward: LucideIcon } {
  return useWording().rtl
    ? { Back: ChevronRight, Forward: ChevronLeft }
    : { Back: ChevronLeft, Forward: ChevronRight };
}
