import { calculateBidLimits } from '@chit/domain';
import type { ErrorCode, Translator } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { Notice, RowGroup } from '../../../ui';
import type { ImportTerms, SheetProblems } from '../queries';
import { ProblemRow } from './ProblemRow';

interface ProblemListProps {
  problems: SheetProblems;
  terms: ImportTerms;
  onEditTerms: () => void;
}

function describeProblems(t: Translator, problems: SheetProblems, terms: ImportTerms): string[] {
  const { count, cells, missingTicketNumbers, missingMonthNumbers } = problems;
  const limits = { ...terms, ...calculateBidLimits(terms) };
  const messages: string[] = cells.map((cell) =>
    t(`errors.${cell.code as ErrorCode}`, { replace: { ...limits, ...cell } }),
  );

  if (missingTicketNumbers.length > 0) {
    messages.push(
      t('groupImports.problems.missingTickets', { numbers: missingTicketNumbers.join(', ') }),
    );
  }
  if (missingMonthNumbers.length > 0) {
    messages.push(
      t('groupImports.problems.missingMonths', { numbers: missingMonthNumbers.join(', ') }),
    );
  }
  const unlistedCount =
    count - cells.length - missingTicketNumbers.length - missingMonthNumbers.length;
  if (unlistedCount > 0) messages.push(t('groupImports.problems.unlisted', { unlistedCount }));
  return messages;
}

export function ProblemList({ problems, terms, onEditTerms }: ProblemListProps) {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        tone="danger"
        title={t('groupImports.problems.title', { count: problems.count })}
        message={t('groupImports.problems.message')}
        action={{ label: t('groupImports.terms.edit'), onPress: onEditTerms }}
      />
      <RowGroup>
        {describeProblems(t, problems, terms).map((message) => (
          <ProblemRow key={message} message={message} />
        ))}
      </RowGroup>
    </>
  );
}
