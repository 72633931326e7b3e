import { useState } from 'react';

/**
 * Returns `quote`, but keeps the submitted one while `command` runs and after it succeeds. Starting
 * a payment changes the quote, and the live update can arrive before the command's response.
 */
export function useSubmittedQuote<Quote>(
  quote: Quote,
  command: { isPending: boolean; isSuccess: boolean },
): Quote {
  const [shownQuote, setShownQuote] = useState(quote);
  const isSubmitted = command.isPending || command.isSuccess;
  if (!isSubmitted && shownQuote !== quote) setShownQuote(quote);
  return shownQuote;
}
