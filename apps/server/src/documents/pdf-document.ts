import type { ContentBlock, DocumentContent } from './document-content.ts';

interface PdfColumn {
  label: string;
  align?: 'left' | 'right';
  /** Takes the remaining width, and wraps its cells. Any other column fits its widest cell. */
  isWide?: boolean;
}

export type PdfCell = string | { amountPaise: number };

export type PdfBlock =
  | ContentBlock
  /** `title` is repeated with the column labels on each page of the table. */
  | { type: 'table'; title?: string; columns: PdfColumn[]; rows: PdfCell[][]; totalRow?: PdfCell[] }
  /** `declaration` stays on the page of the signatures. */
  | { type: 'signatures'; labels: string[]; declaration?: string };

export interface PdfDocument extends DocumentContent<PdfBlock> {
  /** Identifies the document, also in the header of each later page. */
  subtitle?: string;
  /** Repeated on every page, beside the page number. */
  footer?: string;
}
