import type { ExportType } from '@chit/domain';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Percent from 'lucide-react-native/icons/percent';
import Users from 'lucide-react-native/icons/users';

export const EXPORT_ICONS: Record<ExportType, LucideIcon> = {
  register: Users,
  'day-book': BookOpen,
  arrears: Hourglass,
  gst: Percent,
};
