import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListScreen, Text } from '../../../ui';
import { useUnreadableRows } from '../queries';
import { UnreadableRowNotice } from './UnreadableRowNotice';

export function UnreadableRowsScreen() {
  const { t } = useTranslation();
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const query = useUnreadableRows(importId);

  return (
    <ListScreen
      title={t('bankCredits.outcome.Unreadable')}
      query={query}
      skeleton={['notice', 'notice', 'notice']}
      header={<Text color="textMuted">{t('bankCredits.preview.hints.Unreadable')}</Text>}
      getItemKey={(row) => String(row.rowNumber)}
      renderItem={(row) => <UnreadableRowNotice row={row} />}
      empty={{ illustration: 'inbox', title: t('bankCredits.preview.empty') }}
    />
  );
}
