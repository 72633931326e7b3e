import { LEDGER_ENTRY_TYPES } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Row, Select } from '../../ui';
import { useChits } from '../chits';
import type { LedgerFilter } from './queries';

interface LedgerFiltersProps {
  filter: LedgerFilter;
  onChange: (filter: LedgerFilter) => void;
}

export function LedgerFilters({ filter, onChange }: LedgerFiltersProps) {
  const { t } = useTranslation();
  const chits = useChits().data?.chits ?? [];
  const chitOptions = chits.map((chit) => ({
    value: chit.membershipId,
    label: t('chits.groupTicket', chit),
    description: t('chits.name', chit),
  }));
  const typeOptions = LEDGER_ENTRY_TYPES.map((type) => ({
    value: type,
    label: t(`ui.ledgerEntryType.${type}`),
    description: t(`ledger.explanations.${type}`),
  }));

  return (
    <Row wrap>
      <Select
        compact
        label={t('payments.fields.chit')}
        options={[{ value: undefined, label: t('ledger.allChits') }, ...chitOptions]}
        value={filter.membershipId}
        onChange={(membershipId) => onChange({ ...filter, membershipId })}
      />
      <Select
        compact
        label={t('ledger.type')}
        options={[{ value: undefined, label: t('ledger.allTypes') }, ...typeOptions]}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </Row>
  );
}
