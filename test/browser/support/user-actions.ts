import { getSamplePdf } from '../../factories/files.ts';
import type { AppWindow } from './phone.ts';

// Role queries skip the screens that stay mounted under the current one; label queries do not.

export function pressButton({ page }: AppWindow, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Presses the list row or card that contains `text`. */
export function pressRow({ page }: AppWindow, text: string) {
  return page.getByRole('button', { name: text }).tap();
}

export function selectTab({ page }: AppWindow, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function selectOption({ page }: AppWindow, name: string) {
  return page.getByRole('radio', { name }).tap();
}

export function fillField({ page }: AppWindow, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function waitForText({ page }: AppWindow, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Resolves once the sheet has closed, which it does only if its command succeeds. */
export async function confirmSheet({ page }: AppWindow) {
  const confirmButton = page.getByTestId('confirm-sheet-button');
  await confirmButton.tap();
  await confirmButton.waitFor({ state: 'hidden' });
}

export async function navigateBack(app: AppWindow, { screenCount = 1 } = {}) {
  for (let index = 0; index < screenCount; index += 1) {
    await pressButton(app, app.t('ui.actions.back'));
  }
}

export async function uploadDocument(app: AppWindow) {
  const file = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: await getSamplePdf() };
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    pressRow(app, app.t('documents.upload.choose')),
  ]);
  await fileChooser.setFiles(file);
  await waitForText(app, app.t('documents.upload.done'));
}
