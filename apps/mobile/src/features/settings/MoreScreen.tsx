import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Headset from 'lucide-react-native/icons/headset';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { KycBadge, ListRow, RowGroup, Screen } from '../../ui';
import { ProfileCard } from '../subscribers/ProfileCard';
import { BankAccountRow } from './BankAccountRow';
import { BranchesRow } from './BranchesRow';
import { ServiceRequestsRow } from './ServiceRequestsRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen large title={t('ui.tabs.more')}>
      <ProfileCard user={user}>
        <KycBadge state={user.kycState} />
      </ProfileCard>
      {user.role === 'operator' && (
        <RowGroup>
          <ListRow
            icon={BriefcaseBusiness}
            tone="accent"
            title={t('settings.more.branchDesk')}
            subtitle={t('settings.more.branchDeskHint')}
            onPress={() => router.push('/operator')}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon={BookOpenText}
          title={t('settings.more.ledger')}
          subtitle={t('settings.more.ledgerHint')}
          onPress={() => router.push('/ledger')}
        />
        <ListRow
          icon={ScanFace}
          title={t('kyc.title')}
          subtitle={t('settings.more.kycHint')}
          onPress={() => router.push('/kyc')}
        />
        <BankAccountRow />
        <ServiceRequestsRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Settings}
          tone="info"
          title={t('settings.title')}
          subtitle={t('settings.more.settingsHint')}
          onPress={() => router.push('/settings')}
        />
        <ListRow
          icon={Headset}
          tone="info"
          title={t('settings.more.support')}
          subtitle={t('settings.more.supportHint')}
          onPress={() => router.push('/support')}
        />
        <BranchesRow />
      </RowGroup>
    </Screen>
  );
}
