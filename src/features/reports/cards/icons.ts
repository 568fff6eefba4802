import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sun from 'lucide-react-native/icons/sun';
import Weight from 'lucide-react-native/icons/weight';
import type { SectionKey } from '../sections';

export const SECTION_ICONS: Record<SectionKey, LucideIcon> = {
  completion: CalendarCheck,
  pressure: HeartPulse,
  hemo: Droplet,
  peritoneal: Droplets,
  weight: Weight,
  wellness: Sun,
};
