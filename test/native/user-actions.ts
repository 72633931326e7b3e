import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function confirmSheet() {
  await fireEvent.press(await screen.findByTestId('confirm-sheet-button'));
}
