import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../../ui';
import type { Subscriber } from '../../subscribers/queries';
import { PhoneCorrectionSheet } from './PhoneCorrectionSheet';

export function HolderLinks({ holder }: { holder: Subscriber }) {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { matchCandidate } = holder;

  return (
    <>
      <RowGroup>
        {matchCandidate !== null && (
          <ListRow
            icon={ScanFace}
            tone="info"
            title={t('subscribers.checks')}
            subtitle={matchCandidate.name ?? undefined}
            onPress={() => router.push(`/operator/subscribers/${matchCandidate.id}`)}
          />
        )}
        <ListRow
          icon={Pencil}
          title={t('groupImports.phone.action')}
          onPress={() => setIsCorrecting(true)}
        />
      </RowGroup>
      {isCorrecting && (
        <PhoneCorrectionSheet holderId={holder.id} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
