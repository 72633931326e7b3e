import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import type { Tone } from '../../ui';

const KYC_APPEARANCES = {
  None: { icon: ScanFace, tone: 'warning' },
  Submitted: { icon: Hourglass, tone: 'info' },
  Rejected: { icon: ScanFace, tone: 'danger' },
} as const;

interface JoinBlocker {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
}

/** Returns the user's unmet requirements for joining a group, in the order to meet them. */
export function useJoinBlockers(): JoinBlocker[] {
  const { t } = useTranslation();
  const { kycState, hasBankAccount } = useCurrentUser();
  const blockers: JoinBlocker[] = [];

  if (kycState !== 'Verified') {
    blockers.push({
      ...KYC_APPEARANCES[kycState],
      title: t('explore.blockers.kyc'),
      message: t(`explore.blockers.kycStates.${kycState}`),
      onPress: () => router.push('/kyc'),
    });
  }
  if (!hasBankAccount) {
    blockers.push({
      icon: Landmark,
      tone: 'warning',
      title: t('explore.blockers.bankAccount'),
      message: t('explore.blockers.bankAccountReason'),
      onPress: () => router.push('/bank-account'),
    });
  }
  return blockers;
}
