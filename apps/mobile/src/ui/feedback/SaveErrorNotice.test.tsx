import { renderComponent } from '@chit/test/native/render-component.tsx';
import { screen } from '@testing-library/react-native';

import { createResponseError } from '../../api/api-error';
import { SaveErrorNotice } from './SaveErrorNotice';

test.each([
  [429, 'RATE_LIMITED'],
  [503, 'SERVICE_UNAVAILABLE'],
])('says that nothing was saved after the server responds %i %s', async (status, code) => {
  const error = createResponseError(status, { code, message: '' });

  await renderComponent(<SaveErrorNotice error={error} />);

  expect(screen.getByText(/^Nothing was saved/)).toBeOnTheScreen();
});

test("claims no outcome after a proxy's own error page", async () => {
  const error = createResponseError(503, '<html>');

  await renderComponent(<SaveErrorNotice error={error} />);

  expect(screen.getByText('Try again later')).toBeOnTheScreen();
});
