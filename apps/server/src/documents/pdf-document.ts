import type { Language } from '@chit/domain';

export interface DocumentField {
  label: string;
  value: string;
}

interface PdfColumn {
  label: string;
  /** A right-aligned column holds numbers, so its cells never wrap. */
  align?: 'left' | 'right';
  /** Gives a column of free text a larger share of the page. */
  isWide?: boolean;
}

export type PdfBlock =
  | { type: 'amount'; label: string; amountPaise: number; note?: string }
  | { type: 'fields'; rows: DocumentField[] }
  | { type: 'table'; columns: PdfColumn[]; rows: string[][]; totalRow?: string[] }
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'signatures'; labels: string[] };

/** Every string is printed literally, so the caller translates and formats it. */
export interface PdfDocument {
  language: Language;
  /** `details` are the letterhead's lines, such as the address and the GST number. */
  issuer: { name: string; details: string[] };
  title: string;
  subtitle?: string;
  blocks: PdfBlock[];
  /** Repeated on every page, beside the page number. */
  footer?: string;
}
