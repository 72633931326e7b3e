import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderComponent, renderRoutes } from '@chit/test/native/render-component.tsx';
import { pressButton, selectOption } from '@chit/test/native/user-actions.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { ConfirmSheet, ReasonSheet } from '..';
import { createResponseError } from '../../api/api-error';

function createSheetProps() {
  return {
    visible: true,
    title: 'Reject this KYC?',
    confirmLabel: 'Reject',
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
}

test('a busy ConfirmSheet cannot be confirmed again', async () => {
  await renderComponent(<ConfirmSheet {...createSheetProps()} busy />);

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

test('a busy ConfirmSheet cannot be dismissed', async () => {
  const props = createSheetProps();
  await renderComponent(<ConfirmSheet {...props} busy />);

  await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(props.onClose).not.toHaveBeenCalled();
});

test('ConfirmSheet is disabled with a reason while offline', async () => {
  await renderComponent(
    <ConfirmSheet {...createSheetProps()} />,
    createFakeDevice({ isOnline: false }),
  );

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByText('Needs an internet connection')).toBeOnTheScreen();
});

test('ConfirmSheet says that the outcome is unknown after a gateway timeout', async () => {
  const error = createResponseError(504, '<html>');

  await renderComponent(<ConfirmSheet {...createSheetProps()} error={error} />);

  expect(screen.getByText(/we cannot tell if this was saved/)).toBeOnTheScreen();
});

test('ReasonSheet confirms with the chosen preset', async () => {
  const props = createSheetProps();
  await renderComponent(<ReasonSheet {...props} reasons={['Photo is not clear']} />);

  await selectOption('Photo is not clear');
  await pressButton('Reject');

  expect(props.onConfirm).toHaveBeenCalledWith('Photo is not clear');
});

test('ReasonSheet requires a reason', async () => {
  const props = createSheetProps();
  await renderComponent(<ReasonSheet {...props} reasons={[]} />);

  await pressButton('Reject');

  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in');
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('a sheet is hidden when another screen opens above its own', async () => {
  await renderRoutes({
    _layout: () => <Stack />,
    index: () => <ConfirmSheet {...createSheetProps()} />,
    alert: () => null,
  });
  expect(screen.getByText('Reject this KYC?')).toBeOnTheScreen();

  await act(() => router.push('/alert'));

  expect(
    screen.queryByText('Reject this KYC?', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
