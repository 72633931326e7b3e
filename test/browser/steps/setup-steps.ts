// The steps of the set-up checklist. Each starts and ends on the operator's home.
import { COMPANY_SETTINGS } from '../../factories/company.ts';
import type { AppWindow } from '../support/phone.ts';
import {
  confirmSheet,
  fillField,
  navigateBack,
  pressButton,
  pressRow,
  selectOption,
  waitForText,
} from '../support/user-actions.ts';

export async function saveCompany(app: AppWindow) {
  const { t } = app;
  await pressRow(app, t('operatorHome.setup.hasCompany.title'));
  await fillField(app, t('company.name'), COMPANY_SETTINGS.name);
  await fillField(app, t('company.gstNumber'), COMPANY_SETTINGS.gstNumber);
  await fillField(app, t('company.payeeName'), COMPANY_SETTINGS.payeeName);
  await fillField(app, t('bankAccounts.accountNumber'), COMPANY_SETTINGS.accountNumber);
  await fillField(
    app,
    t('bankAccounts.form.repeatedAccountNumber'),
    COMPANY_SETTINGS.accountNumber,
  );
  await fillField(app, t('bankAccounts.ifsc'), COMPANY_SETTINGS.ifsc);
  await fillField(app, t('company.upiAddress'), COMPANY_SETTINGS.upiAddress);
  await fillField(app, t('company.helpline'), COMPANY_SETTINGS.tollFreeNumber);
  await fillField(app, t('company.whatsapp'), COMPANY_SETTINGS.whatsappPhone);
  await pressButton(app, t('ui.actions.save'));
}

export async function addBranch(app: AppWindow, { branchName }) {
  const { t } = app;
  await pressRow(app, t('operatorHome.setup.hasBranch.title'));
  await fillField(app, t('branches.name'), branchName);
  await fillField(app, t('branches.city'), 'Chennai');
  await fillField(app, t('branches.address'), '8, Lattice Bridge Road');
  await fillField(app, t('branches.hours'), 'Mon to Sat, 10 am to 6 pm');
  await fillField(app, t('branches.location.label'), '13.0012, 80.2565');
  await pressButton(app, t('ui.actions.save'));
}

export async function addSecondOperator(app: AppWindow) {
  const { t } = app;
  await pressRow(app, t('operatorHome.setup.hasSecondOperator.title'));
  await pressButton(app, t('operators.add.title'));
  await fillField(app, t('operators.add.phone'), '94440 55555');
  await confirmSheet(app);
  await navigateBack(app);
}

export async function createPlan(app: AppWindow, { planName, chitValue, memberCount }) {
  const { page, t } = app;
  await pressRow(app, t('operatorHome.setup.hasPlan.title'));
  await fillField(app, t('plans.editor.name'), planName);
  await fillField(app, t('plans.terms.chitValue'), chitValue);
  await fillField(app, t('plans.terms.members'), memberCount);
  await page.getByRole('checkbox', { name: t('ui.planTag.Popular') }).tap();
  await pressButton(app, t('ui.actions.save'));
}

export async function createGroup(app: AppWindow, group) {
  const { t } = app;
  await pressRow(app, t('operatorHome.setup.hasGroup.title'));
  await pressRow(app, group.planName);
  await fillField(app, t('groups.editor.code'), group.code);
  await pressButton(app, t('groups.branch'));
  await selectOption(app, group.branchName);
  await fillField(app, t('groups.terms.registrationNumber'), 'TN/CHN/401/2026');
  await fillField(app, t('groups.terms.startDate'), group.startDate);
  await fillField(app, t('groups.terms.foremanMonth'), group.foremanMonthNumber);
  await pressButton(app, t('ui.actions.save'));
  await waitForText(app, t('groups.requirements.PSO'));
  await navigateBack(app);
}
