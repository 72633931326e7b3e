import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../ui';
import { useAuction } from '../auctions/queries';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen() {
  const { t } = useTranslation();
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  const query = useAuction(auctionId);
  const [formKey, setFormKey] = useState(0);

  return (
    <QueryBoundary
      query={query}
      title={t('operatorAuctions.reschedule.title')}
      skeleton={['summary', 'fieldCard', 'options']}
    >
      {(auction) => (
        <RescheduleForm
          key={formKey}
          auction={auction}
          onConflict={() => setFormKey(formKey + 1)}
        />
      )}
    </QueryBoundary>
  );
}
