import type { AppWindow } from './phone.ts';

export async function typeBid({ page, t }: AppWindow, text: string) {
  await page.getByLabel(t('auctionRoom.bid.label'), { exact: true }).fill(text);
  await page.getByRole('button', { name: t('auctionRoom.bid.submit'), exact: true }).click();
}

function confirmBid({ page, t }: AppWindow) {
  return page.getByRole('button', { name: t('auctionRoom.confirm.submit') }).click();
}

/** Bids the cap after another ticket has. */
export async function joinDraw(app: AppWindow, capPaise: number) {
  await app.page
    .getByRole('button', { name: app.t('auctionRoom.bid.joinDraw', { capPaise }) })
    .click();
  await confirmBid(app);
}

export async function placeConfirmedBid(app: AppWindow, text: string) {
  await typeBid(app, text);
  await confirmBid(app);
}
