import type { PaymentState } from '@chit/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../../ui';

export const APPEARANCE_BY_STATE: Record<PaymentState, { icon: LucideIcon; tone: Tone }> = {
  Initiated: { icon: Send, tone: 'warning' },
  Pending: { icon: Hourglass, tone: 'info' },
  Confirmed: { icon: Check, tone: 'success' },
  Failed: { icon: X, tone: 'danger' },
  Reversed: { icon: Undo2, tone: 'danger' },
};
