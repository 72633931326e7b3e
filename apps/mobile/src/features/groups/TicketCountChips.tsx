import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../../ui';

interface TicketCountChipsProps {
  overdueCount: number;
  vacantCount: number;
}

export function TicketCountChips({ overdueCount, vacantCount }: TicketCountChipsProps) {
  const { t } = useTranslation();
  if (overdueCount === 0 && vacantCount === 0) return null;

  return (
    <Row wrap>
      {overdueCount > 0 && (
        <Chip tone="danger" label={t('groups.overdueCount', { overdueCount })} />
      )}
      {vacantCount > 0 && <Chip tone="warning" label={t('groups.vacantCount', { vacantCount })} />}
    </Row>
  );
}
