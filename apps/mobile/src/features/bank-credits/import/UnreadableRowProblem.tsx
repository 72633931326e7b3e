import type { ErrorCode } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { ProblemRow } from '../../group-imports/sheet/ProblemRow';
import type { UnreadableRow } from '../queries';

export function UnreadableRowProblem({ row }: { row: UnreadableRow }) {
  const { t } = useTranslation();
  return <ProblemRow message={t(`errors.${row.code as ErrorCode}`, row)} />;
}
