import type { Language } from '@chit/domain';

import { NARROW_PHONE_VIEWPORT, PHONE_VIEWPORT } from '../../browser/support/viewports.ts';

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  language: 'en',
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
  fontScale: 1,
};

/** The widest words, at the largest supported font size, on the smallest supported phone. */
const NARROW_VARIANT: Variant = {
  ...DEFAULT_VARIANT,
  language: 'ml',
  viewport: NARROW_PHONE_VIEWPORT,
  fontScale: 1.3,
};

export const VARIANT_SETS = {
  english: [DEFAULT_VARIANT],
  narrow: [DEFAULT_VARIANT, NARROW_VARIANT],
  all: [
    DEFAULT_VARIANT,
    NARROW_VARIANT,
    { ...DEFAULT_VARIANT, colorScheme: 'dark' },
    { ...DEFAULT_VARIANT, language: 'hi' },
    { ...DEFAULT_VARIANT, language: 'ta' },
    { ...DEFAULT_VARIANT, language: 'te' },
    { ...DEFAULT_VARIANT, language: 'kn' },
  ],
} satisfies Record<string, Variant[]>;
