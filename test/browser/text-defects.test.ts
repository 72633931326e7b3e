import { expect, test } from '@playwright/test';

import { findTextDefects } from '../screenshots/support/find-text-defects.ts';

const PAGE_START = `
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <body style="margin: 0; height: 100vh; overflow: hidden">`;

const CASES = [
  { text: 'ui.actions.retry', style: '', defect: 'contains a message key' },
  { text: 'Pay ₹NaN', style: '', defect: 'has an unformatted value' },
  { text: 'Dividend', style: 'margin-left: 370px', defect: 'overflows the viewport' },
  { text: 'Dividend', style: 'width: 20px; overflow: hidden', defect: 'is clipped' },
  {
    text: 'Dividend',
    style: 'width: 20px; overflow: hidden; text-overflow: ellipsis',
    defect: 'is truncated',
  },
  {
    text: '₹4,25,000',
    style: 'width: 40px; overflow-wrap: break-word',
    defect: 'splits an amount',
  },
];

for (const { text, style, defect } of CASES) {
  test(`the screenshot check reports text that ${defect}`, async ({ page }) => {
    await page.setContent(`${PAGE_START}<div style="${style}">${text}</div>`);

    expect(await findTextDefects(page)).toEqual([`"${text}" ${defect}`]);
  });
}
