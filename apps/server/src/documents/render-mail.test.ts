import { expect, test } from 'vitest';

import { renderMail } from './render-mail.ts';

const MAIL = {
  language: 'en',
  issuer: { name: 'Sample Chits & Co', details: ['T. Nagar, Chennai'] },
  title: 'Payment received',
};

test('the text part holds all the content literally', () => {
  const { text } = renderMail({
    ...MAIL,
    blocks: [
      { type: 'amount', label: 'Amount', amountPaise: 9_000_00, note: 'Month 2' },
      { type: 'fields', rows: [{ label: 'Name', value: '=1+1 <b> #x' }] },
      { type: 'paragraph', text: 'Thank you, லட்சுமி.' },
    ],
  });

  expect(text.split('\n\n')).toEqual([
    'Payment received',
    'Amount: ₹9,000\nMonth 2',
    'Name: =1+1 <b> #x',
    'Thank you, லட்சுமி.',
    'Sample Chits & Co\nT. Nagar, Chennai',
  ]);
});

test('the HTML part escapes every string', () => {
  const text = '=1+1 <b> & #x';

  const { html } = renderMail({
    ...MAIL,
    issuer: { name: text, details: [text] },
    title: text,
    blocks: [
      { type: 'amount', label: text, amountPaise: 1, note: text },
      { type: 'fields', rows: [{ label: text, value: text }] },
      { type: 'counts', rows: [{ label: text, count: 1, note: text }] },
      ...['heading', 'paragraph', 'warning'].map((type) => ({ type, text })),
    ],
  });

  expect(html).not.toContain('<b>');
  expect(html.match(/=1\+1 &lt;b&gt; &amp; #x/g)).toHaveLength(13);
});

test('the HTML part strikes a void amount through', () => {
  const blocks = [{ type: 'amount', label: 'Amount', amountPaise: 9_000_00, isVoid: true }];

  const { html } = renderMail({ ...MAIL, blocks });

  expect(html).toContain('line-through">₹9,000');
});
