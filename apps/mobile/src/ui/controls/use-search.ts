import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../feedback/EmptyState';
import { useDebouncedValue } from './use-debounced-value';

/**
 * The state of a list's search field. `search` is debounced, and undefined while it is blank.
 * `emptyList` is the empty state without a search.
 */
export function useSearch(emptyList?: EmptyStateProps) {
  const { t } = useTranslation();
  const [value, onChange] = useState('');
  const debouncedText = useDebouncedValue(value.trim());
  const search = debouncedText === '' ? undefined : debouncedText;
  const noResults: EmptyStateProps = {
    illustration: 'search',
    title: t('ui.noResults.title'),
    message: t('ui.noResults.message'),
  };

  return {
    search,
    fieldProps: { value, onChange },
    empty: search === undefined && emptyList ? emptyList : noResults,
  };
}
