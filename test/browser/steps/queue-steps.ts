// Each step handles one item of a work queue. It starts and ends on the operator's home.
import type { AppWindow } from '../support/phone.ts';
import {
  confirmSheet,
  fillField,
  navigateBack,
  pressButton,
  pressRow,
  waitForText,
} from '../support/user-actions.ts';

async function openQueueItem(app: AppWindow, queueType: string, itemText: string) {
  await pressRow(app, app.t(`operatorHome.queues.${queueType}`));
  await pressRow(app, itemText);
}

export async function approveKyc(app: AppWindow, { name }) {
  await openQueueItem(app, 'Kyc', name);
  await pressButton(app, app.t('ui.actions.approve'));
  await confirmSheet(app);
  await waitForText(app, app.t('kyc.queue.emptyTitle'));
  await navigateBack(app);
}

export async function verifyBankAccount(app: AppWindow, { name }) {
  await openQueueItem(app, 'BankAccounts', name);
  await pressButton(app, app.t('bankAccounts.review.verify'));
  await confirmSheet(app);
  await waitForText(app, app.t('bankAccounts.queue.emptyTitle'));
  await navigateBack(app);
}

export async function confirmPayment(app: AppWindow, { name }, bankReference: string) {
  await openQueueItem(app, 'Payments', name);
  await pressButton(app, app.t('operatorPayments.confirm.action'));
  await fillField(app, app.t('payments.fields.bankReference'), bankReference);
  await confirmSheet(app);
  await navigateBack(app, { screenCount: 2 });
}

/** Accepts the suggested date and time. */
export async function scheduleAuction(app: AppWindow, { code }) {
  await openQueueItem(app, 'UnscheduledGroups', code);
  await pressButton(app, app.t('ui.actions.continue'));
  await confirmSheet(app);
  await waitForText(app, app.t('operatorAuctions.empty.unscheduled.title'));
  await navigateBack(app);
}

export async function acceptSurety(app: AppWindow, { name }) {
  await openQueueItem(app, 'Prizes', name);
  await pressButton(app, app.t('prizes.review.accept'));
  await confirmSheet(app);
  await navigateBack(app, { screenCount: 2 });
}

export async function recordPayout(app: AppWindow, { name }, bankReference: string) {
  await openQueueItem(app, 'Prizes', name);
  await pressButton(app, app.t('prizes.payout.record'));
  await fillField(app, app.t('payments.fields.bankReference'), bankReference);
  await confirmSheet(app);
  await navigateBack(app, { screenCount: 2 });
}
