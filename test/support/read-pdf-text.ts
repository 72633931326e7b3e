import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of whitespace collapsed to one space. */
export async function readPdfPages(bytes: Uint8Array): Promise<string[]> {
  // PDF.js rejects a Buffer and detaches its input, so it gets a copy.
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export async function readPdfText(bytes: Uint8Array): Promise<string> {
  return (await readPdfPages(bytes)).join(' ');
}
