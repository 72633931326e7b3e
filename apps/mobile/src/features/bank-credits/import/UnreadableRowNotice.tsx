import type { ErrorCode } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import type { UnreadableRow } from '../queries';

export function UnreadableRowNotice({ row }: { row: UnreadableRow }) {
  const { t } = useTranslation();
  return <Notice tone="warning" message={t(`errors.${row.code as ErrorCode}`, row)} />;
}
