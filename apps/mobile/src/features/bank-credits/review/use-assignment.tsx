import { useState } from 'react';

import { AssignmentSheet, type Assignment } from './AssignmentSheet';

/** The screen owns the sheet, because a successful assignment removes the credit's card. */
export function useAssignment(onAssigned?: () => void) {
  const [assignment, setAssignment] = useState<Assignment | null>(null);
  const assignmentSheet = assignment && (
    <AssignmentSheet {...assignment} onAssigned={onAssigned} onClose={() => setAssignment(null)} />
  );

  return { openAssignment: setAssignment, assignmentSheet };
}
