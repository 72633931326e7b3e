import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';

/** Returns the props of a `Notice` that leads to the user's missing step, or null if there is none. */
export function useJoinBlocker() {
  const { t } = useTranslation();
  const { kycState, hasBankAccount } = useCurrentUser();

  if (kycState !== 'Verified') {
    return {
      icon: ScanFace,
      title: t('explore.blockers.kyc'),
      message: t(`explore.blockers.kycStates.${kycState}`),
      onPress: () => router.push('/kyc'),
    };
  }
  if (!hasBankAccount) {
    return {
      icon: Landmark,
      title: t('explore.blockers.bankAccount'),
      message: t('explore.blockers.bankAccountReason'),
      onPress: () => router.push('/bank-account'),
    };
  }
  return null;
}
