import { formatPhoneNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Divider, KycBadge, Stack, SummaryCard, Text } from '../../../ui';
import type { Subscriber } from '../../subscribers/queries';

export function NameComparison({ holder }: { holder: Subscriber }) {
  const { t } = useTranslation();
  const { matchCandidate } = holder;

  return (
    <SummaryCard>
      <Stack>
        <Text variant="caption" color="textMuted">
          {t('groupImports.match.sheetName')}
        </Text>
        <Text variant="title">{holder.name}</Text>
        <Text color="textMuted">{formatPhoneNumber(holder.phone)}</Text>
      </Stack>
      {matchCandidate !== null && (
        <>
          <Divider dashed />
          <Stack gap="xs">
            <Stack>
              <Text variant="caption" color="textMuted">
                {t('groupImports.match.accountName')}
              </Text>
              <Text variant="title">{matchCandidate.name}</Text>
            </Stack>
            <KycBadge state={matchCandidate.kycState} />
          </Stack>
        </>
      )}
    </SummaryCard>
  );
}
