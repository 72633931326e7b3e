import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const REQUEST_TYPES = {
  Transfer: { icon: ArrowRightLeft, formPath: '/service-requests/transfer' },
  PledgeRelease: { icon: LockOpen, formPath: '/service-requests/pledge-release' },
  NumberChange: { icon: Smartphone, formPath: '/service-requests/number-change' },
};
