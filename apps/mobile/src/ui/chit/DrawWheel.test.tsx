import { renderComponent } from '@chit/test/native/render-component.tsx';
import { screen, waitFor } from '@testing-library/react-native';

import { DrawWheel } from './DrawWheel';

const DRAW = { ticketNumbers: [41, 3, 27], winnerTicketNumber: 27 };

test('does not name the winner while spinning', async () => {
  await renderComponent(<DrawWheel {...DRAW} />);

  expect(screen.getByLabelText('The draw wheel is spinning')).toBeOnTheScreen();
});

test('settles on the winner without a spin when not animated', async () => {
  const onSettled = jest.fn();

  await renderComponent(<DrawWheel {...DRAW} animated={false} onSettled={onSettled} />);

  expect(screen.getByLabelText('The wheel stopped at ticket 27')).toBeOnTheScreen();
  await waitFor(() => expect(onSettled).toHaveBeenCalledTimes(1));
});
