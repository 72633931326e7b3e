import { fireEvent, screen } from '@testing-library/react-native';

type TextMatch = string | RegExp;

/** Waits until the control is enabled, and presses it. */
async function pressControl(role: string, name?: TextMatch) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: TextMatch) {
  return pressControl('button', name);
}

export function selectOption(name: TextMatch) {
  return pressControl('radio', name);
}

export function selectTab(name: TextMatch) {
  return pressControl('tab', name);
}

export function toggleCheckbox(name?: TextMatch) {
  return pressControl('checkbox', name);
}

export function toggleSwitch(name: TextMatch) {
  return pressControl('switch', name);
}

/** Presses the row or card that contains `text`. */
export async function pressText(text: TextMatch) {
  await fireEvent.press(await screen.findByText(text));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function confirmSheet() {
  await fireEvent.press(await screen.findByTestId('confirm-sheet-button'));
}
