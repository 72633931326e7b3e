import type { Language } from '@chit/domain';

export interface DocumentField {
  label: string;
  value: string;
}

/** The blocks that both a PDF and a mail can show. */
export type ContentBlock =
  | { type: 'amount'; label: string; amountPaise: number; note?: string; isVoid?: boolean }
  | { type: 'fields'; rows: DocumentField[] }
  | { type: 'heading' | 'paragraph' | 'warning'; text: string };

/** Every string is shown literally, so the caller translates and formats it. */
export interface DocumentContent<Block = ContentBlock> {
  language: Language;
  /** `details` are the letterhead's lines, such as the address and the GST number. */
  issuer: { name: string; details: string[] };
  title: string;
  blocks: Block[];
}
