import { renderRoutes } from '@chit/test/native/render-component.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { Button, navigateBack, Screen, useDiscardGuard } from '..';

function DirtyForm() {
  const { discardSheet, allowLeaving } = useDiscardGuard(true);

  function saveForm() {
    allowLeaving();
    navigateBack();
  }

  return (
    <Screen title="Form">
      <Button label="Save" onPress={saveForm} />
      {discardSheet}
    </Screen>
  );
}

async function openDirtyForm() {
  await renderRoutes({
    _layout: () => <Stack />,
    index: () => <Button label="Open" onPress={() => router.push('/form')} />,
    form: DirtyForm,
  });
  await pressButton('Open');
}

test('stays on a dirty form when the user keeps editing', async () => {
  await openDirtyForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('leaves a dirty form when the user confirms', async () => {
  await openDirtyForm();

  await pressButton('Back');
  await pressButton('Leave');

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

test('leaves without asking after allowLeaving', async () => {
  await openDirtyForm();

  await pressButton('Save');

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});
