import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Divider } from '../primitives/Divider';
import { Card } from './Card';

/** One card of rows, with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card padding="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
