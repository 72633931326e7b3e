import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The state of a list's `BranchFilter`. It starts at the route's `branchId`. */
export function useBranchFilter() {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  return useState(branchId);
}

/** Opens a list with its branch filter at `branchId`. Null selects every branch. */
export function openFilteredList(path: string, branchId: string | null): void {
  const separator = path.includes('?') ? '&' : '?';
  router.push(branchId === null ? path : `${path}${separator}branchId=${branchId}`);
}
