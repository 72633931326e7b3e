import { readPdfPages, readPdfText } from '@chit/test/support/read-pdf-text.ts';
import { expect, test } from 'vitest';

import { renderPdf } from './render-pdf.ts';

const DOCUMENT = {
  language: 'en',
  issuer: { name: 'Sample Chits', details: ['T. Nagar, Chennai'] },
  title: 'Receipt',
  blocks: [],
};
const LONG_TABLE = {
  type: 'table',
  columns: [{ label: 'Details' }, { label: 'Amount', align: 'right' }],
  rows: Array.from({ length: 70 }, (_, index) => [`Month ${index + 1}`, '₹9,000']),
};

function renderBlock(block) {
  return renderPdf({ ...DOCUMENT, blocks: [block] });
}

function renderField(value) {
  return renderBlock({ type: 'fields', rows: [{ label: 'Name', value }] });
}

test('prints the letterhead, title, subtitle and footer', async () => {
  const pdf = await renderPdf({ ...DOCUMENT, subtitle: 'No. 412', footer: 'Keep this copy.' });

  expect(await readPdfText(pdf)).toContain(
    'Sample Chits T. Nagar, Chennai Receipt No. 412 Keep this copy.',
  );
});

test.each([
  {
    block: { type: 'amount', label: 'Paid', amountPaise: 4_20_500_00, note: 'By UPI' },
    expected: 'Paid ₹4,20,500 By UPI',
  },
  { block: { type: 'heading', text: 'Nominee' }, expected: 'Nominee' },
  { block: { type: 'paragraph', text: 'She pays monthly.' }, expected: 'She pays monthly.' },
  { block: { type: 'warning', text: 'Reversed.' }, expected: 'Reversed.' },
  { block: { type: 'signatures', labels: ['Foreman', 'Witness'] }, expected: 'Foreman Witness' },
  {
    block: { ...LONG_TABLE, rows: [], totalRow: ['Total', '₹0'] },
    expected: 'Details Amount Total ₹0',
  },
])('prints a block of type $block.type', async ({ block, expected }) => {
  expect(await readPdfText(await renderBlock(block))).toContain(expected);
});

test.each(['=1+1', '<b>', '#x', '*a* _b_ $c$ "d" -- \\'])('prints %s literally', async (name) => {
  expect(await readPdfText(await renderField(name))).toContain(`Name ${name}`);
});

// PDF.js repeats characters when it extracts a conjunct, so these names contain none.
test.each([
  ['Latin', 'Kamala'],
  ['Devanagari', 'कमल'],
  ['Tamil', 'கமலா'],
  ['Telugu', 'కమల'],
  ['Kannada', 'ಕಮಲ'],
  ['Malayalam', 'കമല'],
])('prints a name in %s script with its Anek font', async (script, name) => {
  const pdf = await renderField(name);

  expect(await readPdfText(pdf)).toContain(name);
  expect(pdf.includes(`Anek${script}-SemiBold`)).toBe(true);
});

test('prints a SHA-256 hash in one piece', async () => {
  const hash = '0123456789abcdef'.repeat(4);

  expect(await readPdfText(await renderField(hash))).toContain(hash);
});

test('wraps a word that is wider than the page', async () => {
  const text = await readPdfText(await renderField('W'.repeat(100)));

  expect(text.match(/W/g)).toHaveLength(100);
});

test("repeats a long table's header on every page", async () => {
  const pages = await readPdfPages(await renderBlock(LONG_TABLE));

  expect(pages.map((page) => page.includes('Details Amount'))).toEqual([true, true, true]);
});

test("repeats a long table's title on every page", async () => {
  const pages = await readPdfPages(await renderBlock({ ...LONG_TABLE, title: 'Ticket 18' }));

  expect(pages.map((page) => page.includes('Ticket 18'))).toEqual([true, true, true]);
});

test("prints a table's amounts with two decimal places", async () => {
  const pdf = await renderBlock({ ...LONG_TABLE, rows: [['Month 1', { amountPaise: 9_000_00 }]] });

  expect(await readPdfText(pdf)).toContain('Month 1 ₹9,000.00');
});

// The first page holds 24 rows.
test.each([23, 24, 25])('keeps the total on the page of the last of %i rows', async (rowCount) => {
  const rows = LONG_TABLE.rows.slice(0, rowCount);

  const pdf = await renderBlock({ ...LONG_TABLE, rows, totalRow: ['Total', '₹0'] });

  expect((await readPdfPages(pdf)).at(-1)).toContain(`Month ${rowCount} ₹9,000 Total`);
});

test('identifies the document on a later page', async () => {
  const pdf = await renderPdf({ ...DOCUMENT, subtitle: 'No. 412', blocks: [LONG_TABLE] });

  expect((await readPdfPages(pdf)).at(-1)).toContain('Sample Chits Receipt · No. 412');
});

test('fits a value with 150 line breaks on one page', async () => {
  const pages = await readPdfPages(await renderField(`${'a\n'.repeat(150)}End`));

  expect(pages).toEqual([expect.stringContaining('a End')]);
});

test('numbers every page', async () => {
  const pages = await readPdfPages(await renderBlock(LONG_TABLE));

  expect(pages.map((page) => page.slice(-5))).toEqual(['1 / 3', '2 / 3', '3 / 3']);
});

test('rejects a table row with a missing cell', async () => {
  await expect(renderBlock({ ...LONG_TABLE, rows: [['Month 1']] })).rejects.toThrow(
    'must have 2 cells',
  );
});

test("rejects with the compiler's diagnostics", async () => {
  await expect(renderBlock({ type: 'unknown' })).rejects.toThrow('does not contain key "unknown"');
});

test('returns each concurrent caller its own document', async () => {
  const names = ['Anita', 'Bhaskar', 'Chitra'];

  const texts = await Promise.all(names.map(async (name) => readPdfText(await renderField(name))));

  expect(texts).toEqual(names.map((name) => expect.stringContaining(name)));
});

test('renders a document queued behind one that fails to compile', async () => {
  const results = await Promise.allSettled([
    renderBlock({ type: 'unknown' }),
    renderField('Anita'),
  ]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
