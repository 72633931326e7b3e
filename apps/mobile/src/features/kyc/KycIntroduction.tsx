import CreditCard from 'lucide-react-native/icons/credit-card';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { IntroductionCard, ListRow, Notice, RowGroup } from '../../ui';

export function KycIntroduction() {
  const { t } = useTranslation();

  return (
    <>
      <IntroductionCard
        icon={ShieldCheck}
        title={t('kyc.introduction.title')}
        message={t('kyc.introduction.message')}
      />
      <RowGroup>
        <ListRow
          icon={IdCard}
          title={t('kyc.introduction.id')}
          subtitle={t('kyc.introduction.idHint')}
        />
        <ListRow
          icon={CreditCard}
          tone="info"
          title={t('kyc.pan')}
          subtitle={t('kyc.introduction.panHint')}
        />
        <ListRow
          icon={ScanFace}
          tone="warning"
          title={t('kyc.photos.selfie')}
          subtitle={t('kyc.introduction.selfieHint')}
        />
      </RowGroup>
      <Notice tone="primary" icon={Lock} message={t('kyc.introduction.privacy')} />
    </>
  );
}
