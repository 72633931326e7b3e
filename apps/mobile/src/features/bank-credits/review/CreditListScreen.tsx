import { BANK_CREDIT_STATES, type BankCreditState } from '@chit/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FilterTabs, ListScreen, SearchField, useSearch } from '../../../ui';
import { useCredits } from '../queries';
import { CreditCard } from './CreditCard';
import { useAssignment } from './use-assignment';

export function CreditListScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<BankCreditState>('Review');
  const isReview = state === 'Review';
  const { search, fieldProps, empty } = useSearch({
    illustration: 'inbox',
    title: t(isReview ? 'bankCredits.list.emptyTitle' : 'bankCredits.list.emptyHistoryTitle'),
    message: isReview ? t('bankCredits.list.emptyMessage') : undefined,
  });
  const query = useCredits({ state, search });
  const { openAssignment, assignmentSheet } = useAssignment();
  const tabs = BANK_CREDIT_STATES.map((value) => ({
    value,
    label: t(`bankCredits.outcome.${value}`),
  }));

  return (
    <>
      <ListScreen
        title={t('bankCredits.list.title')}
        query={query}
        header={
          <>
            <SearchField label={t('bankCredits.list.search')} {...fieldProps} />
            <FilterTabs options={tabs} value={state} onChange={setState} />
          </>
        }
        getItemKey={(credit) => credit.id}
        renderItem={(credit) => (
          <CreditCard credit={credit} onAssign={(payer) => openAssignment({ credit, payer })} />
        )}
        empty={empty}
        footer={
          <Button
            label={t('bankCredits.upload.title')}
            onPress={() => router.push('/operator/statement-import')}
          />
        }
      />
      {assignmentSheet}
    </>
  );
}
