import type { ReactNode } from 'react';

import { Card } from '../content/Card';
import { Section } from '../content/Section';

export function FieldSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card gap="lg">{children}</Card>
    </Section>
  );
}
