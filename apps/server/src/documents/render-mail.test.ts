import { expect, test } from 'vitest';

import { renderMail } from './render-mail.ts';

test('the text part holds all the content literally', () => {
  const { text } = renderMail({
    issuerName: 'Sample Chits & Co',
    heading: 'Payment received',
    paragraphs: ['Thank you, லட்சுமி.'],
    rows: [
      { label: 'Name', value: '=1+1 <b> #x' },
      { label: 'Amount', value: '₹9,000' },
    ],
  });

  expect(text).toBe(
    'Payment received\n\nThank you, லட்சுமி.\n\nName: =1+1 <b> #x\nAmount: ₹9,000\n\nSample Chits & Co',
  );
});

test('the HTML part escapes every string', () => {
  const name = '=1+1 <b> & #x';

  const { html } = renderMail({
    issuerName: name,
    heading: name,
    paragraphs: [name],
    rows: [{ label: name, value: name }],
  });

  expect(html).not.toContain('<b>');
  expect(html.match(/=1\+1 &lt;b&gt; &amp; #x/g)).toHaveLength(5);
});
