// Each step starts and ends on a screen that has the tab bar, unless its comment names another.
import { placeConfirmedBid } from '../support/auction-steps.ts';
import type { AppWindow } from '../support/phone.ts';
import {
  confirmSheet,
  fillField,
  navigateBack,
  pressButton,
  pressRow,
  selectOption,
  selectTab,
  uploadDocument,
  waitForText,
} from '../support/user-actions.ts';

async function takePhoto(app: AppWindow) {
  await pressButton(app, app.t('kyc.camera.open'));
  await pressButton(app, app.t('kyc.camera.usePhoto'));
}

export async function submitKyc(app: AppWindow) {
  const { page, t } = app;
  await pressRow(app, t('explore.blockers.kycStates.None'));
  await pressButton(app, t('kyc.introduction.start'));
  await fillField(app, t('kyc.details.aadhaarLastFour'), '4821');
  await fillField(app, t('kyc.pan'), 'abcpe1234f');
  await pressButton(app, t('ui.actions.continue'));
  await takePhoto(app);
  await takePhoto(app);
  await page.getByRole('checkbox').tap();
  await pressButton(app, t('kyc.consent.submit'));
  await waitForText(app, t('kyc.status.Submitted.title'));
  await navigateBack(app);
}

export async function addBankAccount(app: AppWindow) {
  const { t } = app;
  await pressRow(app, t('explore.blockers.bankAccount'));
  await fillField(app, t('bankAccounts.accountNumber'), '30219876547390');
  await fillField(app, t('bankAccounts.form.repeatedAccountNumber'), '30219876547390');
  await fillField(app, t('bankAccounts.ifsc'), 'sbin0000800');
  await pressButton(app, t('bankAccounts.form.save'));
  await pressButton(app, t('ui.actions.done'));
}

/** Pays by UPI, and ends on the Pending payment. */
export async function joinGroup(app: AppWindow, { planName }) {
  const { t } = app;
  await selectTab(app, t('ui.tabs.explore'));
  await pressRow(app, planName);
  await pressButton(app, t('explore.join'));
  await pressButton(app, t('payments.checkout.payByUpi'));
  await confirmSheet(app);
  await waitForText(app, t('payments.pending.status'));
}

/** Starts on the joining payment, and leaves through its receipt and the new chit. */
export async function receiveTicket(app: AppWindow, { ticketNumber }) {
  const { page, t } = app;
  await waitForText(app, t('payments.receipt.joined', { ticketNumber }));
  await pressButton(app, t('payments.receipt.viewChit'));
  await page.waitForURL('/chits/*');
  await navigateBack(app);
}

/** Ends in the room of her next auction. */
export async function enterAuctionRoom(app: AppWindow, { planName }) {
  await selectTab(app, app.t('ui.tabs.home'));
  await pressRow(app, app.t('auctions.bannerTitle', { planName }));
}

/** Bids in the live room, and waits until the bid stream shows the bid. */
export async function placeBid(app: AppWindow, discountText: string) {
  await placeConfirmedBid(app, discountText);
  await app.page.getByLabel(new RegExp(`^Ticket \\d+ bid ₹${discountText}`)).waitFor();
}

/** Starts on the result of the auction that she won, and ends on her chit. */
export async function giveSurety(app: AppWindow) {
  const { t } = app;
  await pressButton(app, t('auctionRoom.result.claimPrize'));
  await pressButton(app, t('prizes.surety.give'));
  await selectOption(app, t('ui.suretyType.Guarantors'));
  await fillField(app, t('operatorPayments.counter.guarantorName'), 'Gopal Iyer');
  await fillField(app, t('auth.signIn.phone'), '94440 12345');
  await uploadDocument(app);
  await pressButton(app, t('prizes.surety.send'));
  await confirmSheet(app);
  await waitForText(app, t('prizes.timeline.inReview'));
}
