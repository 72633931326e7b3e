import type {
  GroupStatus,
  InstalmentState,
  KycState,
  MembershipStatus,
  PaymentState,
  ServiceRequestState,
} from '@chit/domain';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import { useTranslation } from 'react-i18next';

import { Chip } from '../content/Chip';

const KYC_APPEARANCES = {
  None: { tone: 'warning', icon: Shield },
  Submitted: { tone: 'info', icon: ShieldEllipsis },
  Verified: { tone: 'success', icon: ShieldCheck },
  Rejected: { tone: 'danger', icon: ShieldAlert },
} as const;
const MEMBERSHIP_TONES = { NPS: 'primary', SB: 'warning', PS: 'info' } as const;
const GROUP_TONES = {
  Draft: 'neutral',
  Open: 'info',
  Full: 'warning',
  Running: 'success',
  Closed: 'neutral',
  Cancelled: 'danger',
} as const;
const INSTALMENT_TONES = {
  Due: 'warning',
  Pending: 'info',
  Paid: 'success',
  Overdue: 'danger',
} as const;
const PAYMENT_TONES = {
  Initiated: 'warning',
  Pending: 'info',
  Confirmed: 'success',
  Failed: 'danger',
  Reversed: 'neutral',
} as const;
const SERVICE_REQUEST_TONES = {
  Open: 'warning',
  InReview: 'info',
  Done: 'success',
  Rejected: 'danger',
} as const;

export function KycBadge({ state }: { state: KycState }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t('ui.kycBadge', { state: t(`ui.kycState.${state}`) })}
      {...KYC_APPEARANCES[state]}
    />
  );
}

interface MembershipStatusChipProps {
  status: MembershipStatus;
  /** Omits the explanation of the trade's abbreviation, in an operator's long list. */
  compact?: boolean;
}

export function MembershipStatusChip({ status, compact = false }: MembershipStatusChipProps) {
  const { t } = useTranslation();
  const label = compact ? status : t(`ui.membershipStatus.${status}`);
  return <Chip label={label} tone={MEMBERSHIP_TONES[status]} />;
}

export function GroupStatusChip({ status }: { status: GroupStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`ui.groupStatus.${status}`)} tone={GROUP_TONES[status]} />;
}

interface InstalmentStateChipProps {
  state: InstalmentState;
  isCancelled?: boolean;
}

export function InstalmentStateChip({ state, isCancelled = false }: InstalmentStateChipProps) {
  const { t } = useTranslation();
  if (isCancelled && state !== 'Paid') return <Chip label={t('ui.groupStatus.Cancelled')} />;
  return <Chip label={t(`ui.instalmentState.${state}`)} tone={INSTALMENT_TONES[state]} />;
}

export function PaymentStateChip({ state }: { state: PaymentState }) {
  const { t } = useTranslation();
  return <Chip label={t(`ui.paymentState.${state}`)} tone={PAYMENT_TONES[state]} />;
}

export function ServiceRequestStateChip({ state }: { state: ServiceRequestState }) {
  const { t } = useTranslation();
  return <Chip label={t(`ui.serviceRequestState.${state}`)} tone={SERVICE_REQUEST_TONES[state]} />;
}
