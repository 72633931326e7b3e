import type { ReactElement, ReactNode } from 'react';

import { Text } from '../primitives/Text';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

interface RowSectionProps {
  title: string;
  /** Shown in place of the rows when there are none. */
  emptyText: string;
  trailing?: ReactNode;
  children: ReactElement[];
}

export function RowSection({ emptyText, children, ...sectionProps }: RowSectionProps) {
  return (
    <Section {...sectionProps}>
      {children.length > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <Text color="textMuted">{emptyText}</Text>
        </Card>
      )}
    </Section>
  );
}
