import { screen } from '@testing-library/react-native';

import { COMPANY_SETTINGS } from '../factories/company.ts';
import { t } from './render-app.tsx';
import {
  confirmSheet,
  fillField,
  pressButton,
  pressText,
  selectOption,
  toggleCheckbox,
} from './user-actions.ts';

export async function submitCompanyForm() {
  await fillField(t('company.name'), COMPANY_SETTINGS.name);
  await fillField(t('company.gstNumber'), COMPANY_SETTINGS.gstNumber);
  await fillField(t('company.payeeName'), COMPANY_SETTINGS.payeeName);
  await fillField(t('bankAccounts.accountNumber'), COMPANY_SETTINGS.accountNumber);
  await fillField(t('bankAccounts.form.repeatedAccountNumber'), COMPANY_SETTINGS.accountNumber);
  await fillField(t('bankAccounts.ifsc'), COMPANY_SETTINGS.ifsc);
  await fillField(t('company.upiAddress'), COMPANY_SETTINGS.upiAddress);
  await fillField(t('company.helpline'), COMPANY_SETTINGS.tollFreeNumber);
  await fillField(t('company.whatsapp'), COMPANY_SETTINGS.whatsappPhone);
  await pressButton(t('ui.actions.save'));
}

export async function submitBranchForm() {
  await fillField(t('branches.name'), 'Adyar');
  await fillField(t('branches.city'), 'Chennai');
  await fillField(t('branches.address'), '8, Lattice Bridge Road');
  await fillField(t('branches.hours'), 'Mon to Sat, 10 am to 6 pm');
  await fillField(t('branches.location.label'), '13.0012, 80.2565');
  await pressButton(t('ui.actions.save'));
}

export async function submitNewOperator(phone: string) {
  await pressButton(t('operators.add.title'));
  await fillField(t('operators.add.phone'), phone);
  await confirmSheet();
  await screen.findByText(t('operators.add.done'));
}

export async function fillPlanTerms({ name = 'Suvarna', chitValue = '5,00,000', memberCount }) {
  await fillField(t('plans.editor.name'), name);
  await fillField(t('plans.terms.chitValue'), chitValue);
  await fillField(t('plans.terms.members'), memberCount);
}

export async function submitPlanForm() {
  await fillPlanTerms({ memberCount: '5' });
  await toggleCheckbox(t('ui.planTag.Growth'));
  await pressButton(t('ui.actions.save'));
}

/** Fills the required fields of a new group of the plan Suvarna. */
export async function fillGroupForm({ branchName }: { branchName: string }) {
  await pressText('Suvarna');
  await fillField(t('groups.editor.code'), 'sv-21');
  await pressButton(t('groups.branch'));
  await selectOption(new RegExp(branchName));
  await fillField(t('groups.terms.startDate'), '05022027');
}
