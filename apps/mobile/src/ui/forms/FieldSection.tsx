import type { ReactNode } from 'react';

import { Card } from '../content/Card';
import { Section } from '../content/Section';
import { Stack } from '../primitives/Stack';
import { useIsRowWidthLimited } from '../theme/use-text-width-scale';

/** Fields in a card. The card is omitted when the inputs need the width of its padding. */
export function FieldCard({ children }: { children: ReactNode }) {
  const Container = useIsRowWidthLimited() ? Stack : Card;
  return <Container gap="lg">{children}</Container>;
}

export function FieldSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <FieldCard>{children}</FieldCard>
    </Section>
  );
}
