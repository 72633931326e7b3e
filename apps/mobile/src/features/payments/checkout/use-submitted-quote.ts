import { useState } from 'react';

import { isRejection } from '../../../api';

/**
 * Returns `quote`, but keeps the submitted one until `command` is rejected or reset. Starting a
 * payment changes the quote, and a retry after a lost response must repeat the same amount.
 */
export function useSubmittedQuote<Quote>(
  quote: Quote,
  command: { isIdle: boolean; error: unknown },
): Quote {
  const [shownQuote, setShownQuote] = useState(quote);
  const isSubmitted = !command.isIdle && !isRejection(command.error);
  if (!isSubmitted && shownQuote !== quote) setShownQuote(quote);
  return shownQuote;
}
