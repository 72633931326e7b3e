// Each step starts and ends on the operator's home, unless its comment names another screen.
import type { AppWindow } from '../support/phone.ts';
import {
  confirmSheet,
  navigateBack,
  pressButton,
  pressRow,
  selectTab,
  uploadDocument,
  waitForText,
} from '../support/user-actions.ts';

/** Starts on a screen that has the tab bar. */
export async function openOperatorHome(app: AppWindow) {
  await selectTab(app, app.t('ui.tabs.more'));
  await pressRow(app, app.t('settings.more.branchDesk'));
}

async function navigateToGroup(app: AppWindow, { code }) {
  await pressButton(app, app.t('groups.title'));
  await pressRow(app, code);
}

async function uploadCertificate(app: AppWindow, type: 'PSO' | 'FDR' | 'CC') {
  await pressRow(app, app.t(`ui.certificateType.${type}`));
  await uploadDocument(app);
  await confirmSheet(app);
}

async function confirmTransition(app: AppWindow, transition: 'open' | 'start' | 'close') {
  await pressButton(app, app.t(`groups.transitions.${transition}.action`));
  await confirmSheet(app);
}

export async function openGroup(app: AppWindow, group) {
  await navigateToGroup(app, group);
  await uploadCertificate(app, 'FDR');
  await uploadCertificate(app, 'PSO');
  await confirmTransition(app, 'open');
  await navigateBack(app, { screenCount: 2 });
}

export async function uploadCommencementCertificate(app: AppWindow, group) {
  await navigateToGroup(app, group);
  await uploadCertificate(app, 'CC');
  await navigateBack(app, { screenCount: 2 });
}

export async function startGroup(app: AppWindow, group) {
  await navigateToGroup(app, group);
  await confirmTransition(app, 'start');
  await navigateBack(app, { screenCount: 2 });
}

/** Ends on the group's screen. */
export async function closeGroup(app: AppWindow, group) {
  await navigateToGroup(app, group);
  await confirmTransition(app, 'close');
}

/** Takes all that the ticket of `holder` owes, in cash. */
export async function recordCounterPayment(app: AppWindow, group, holder) {
  const { t } = app;
  await navigateToGroup(app, group);
  await pressRow(app, t('groups.roster.description'));
  await pressRow(app, holder.name);
  await pressButton(app, t('operatorPayments.counter.title'));
  await waitForText(app, t('operatorPayments.form.method'));
  await pressButton(app, t('operatorPayments.counter.title'));
  await confirmSheet(app);
  await waitForText(app, t('operatorPayments.reverse.action'));
  await navigateBack(app, { screenCount: 5 });
}
