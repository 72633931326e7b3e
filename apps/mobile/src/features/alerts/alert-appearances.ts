import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gavel from 'lucide-react-native/icons/gavel';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';

export const ALERT_APPEARANCES = {
  Due: { icon: CalendarClock, tone: 'warning' },
  Payment: { icon: IndianRupee, tone: 'primary' },
  Enrolment: { icon: Ticket, tone: 'info' },
  Agreement: { icon: FilePen, tone: 'primary' },
  Auction: { icon: Gavel, tone: 'accent' },
  Prize: { icon: Trophy, tone: 'accent' },
  Account: { icon: ShieldCheck, tone: 'info' },
} as const;
