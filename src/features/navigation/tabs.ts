import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const TABS = {
  index: { icon: Sunrise, href: '/' },
  medications: { icon: Pill, href: '/medications' },
  history: { icon: CalendarDays, href: '/history' },
  library: { icon: BookOpen, href: '/library' },
  dialysis: { icon: Droplets, href: '/dialysis' },
  assistant: { icon: MessageCircle, href: '/assistant' },
  more: { icon: LayoutGrid, href: '/more' },
} as const;

export type TabName = keyof typeof TABS;
