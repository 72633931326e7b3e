import { MINUTE_MS } from '@chit/domain';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { renderApp, startTestServer, t } from '@chit/test/native/render-app.tsx';
import { waitUntilPersisted } from '@chit/test/native/wait-until-persisted.ts';
import { startLossyProxy } from '@chit/test/server/lossy-proxy.ts';
import { screen, waitFor } from '@testing-library/react-native';

function findPayButton(state: { busy: boolean; disabled: boolean }) {
  return screen.findByRole('button', { name: t('payments.checkout.payByUpi'), ...state });
}

describe('with a cached quote', () => {
  let proxy;

  // Runs before the server closes, which would wait for a close frame that the proxy drops.
  afterEach(() => proxy.close());
  afterEach(() => jest.restoreAllMocks());

  async function cacheQuote() {
    const server = await startTestServer();
    const { member } = await createGroupWithDues(server);
    const path = `/chits/${member.membershipId}/pay`;
    const { device } = await renderApp({ server, user: member, path });
    await waitUntilPersisted(device, 'upiLimitPaise');
    // A restart sets the phone's time to the server's, which must be later than the cached quote.
    server.clock.advanceTime(MINUTE_MS);
    proxy = await startLossyProxy(server);
    return { reopenThroughProxy: () => renderApp({ server, device, path, apiUrl: proxy.url }) };
  }

  test('disables paying when the server refuses connections', async () => {
    const { reopenThroughProxy } = await cacheQuote();
    await proxy.close();

    await reopenThroughProxy();

    expect(await findPayButton({ busy: false, disabled: true })).toHaveProp(
      'accessibilityHint',
      t('errors.NETWORK_ERROR'),
    );
  });

  test('is busy until the server responds', async () => {
    const { reopenThroughProxy } = await cacheQuote();
    proxy.setLoss('all');

    await reopenThroughProxy();

    expect(await findPayButton({ busy: true, disabled: true })).toBeOnTheScreen();
  });

  test('says why it is busy', async () => {
    const { reopenThroughProxy } = await cacheQuote();
    proxy.setLoss('all');

    await reopenThroughProxy();

    expect(await screen.findByText(t('payments.checkout.connecting'))).toBeOnTheScreen();
  });

  test('gives the reason after the first failed fetch, without waiting for its retry', async () => {
    const { reopenThroughProxy } = await cacheQuote();
    proxy.setLoss('all');
    const originalFetch = globalThis.fetch;
    const fetchQuote = jest.fn(originalFetch).mockRejectedValueOnce(new Error('timeout'));
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((request) =>
        request.url.endsWith('/payment-quote') ? fetchQuote(request) : originalFetch(request),
      );

    await reopenThroughProxy();

    await waitFor(() => expect(fetchQuote).toHaveBeenCalledTimes(2));
    expect(screen.getByText(t('errors.NETWORK_ERROR'))).toBeOnTheScreen();
  });

  test('enables paying when only the socket is blocked', async () => {
    const { reopenThroughProxy } = await cacheQuote();
    proxy.setLoss('socket');

    await reopenThroughProxy();

    expect(await findPayButton({ busy: false, disabled: false })).toBeOnTheScreen();
  });
});
