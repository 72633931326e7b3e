import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderComponent } from '@chit/test/native/render-component.tsx';
import { screen } from '@testing-library/react-native';

import { Button, ButtonRow } from '..';

test('shows one reason for buttons that each need a connection', async () => {
  const buttons = (
    <ButtonRow>
      <Button label="View" requiresConnection onPress={jest.fn()} />
      <Button label="Share" requiresConnection onPress={jest.fn()} />
    </ButtonRow>
  );

  await renderComponent(buttons, createFakeDevice({ isOnline: false }));

  expect(await screen.findAllByText('Needs an internet connection')).toHaveLength(1);
});
