import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { renderComponent } from '@chit/test/native/render-component.tsx';
import { pressButton } from '@chit/test/native/user-actions.ts';
import { screen } from '@testing-library/react-native';

import { ListScreen, QueryScreen, Text } from '..';
import { createResponseError } from '../../api/api-error';

const renderName = (name) => <Text key={name}>{name}</Text>;

function NameScreen({ query }) {
  return <QueryScreen query={query}>{(names) => names.map(renderName)}</QueryScreen>;
}

function NameList({ query }) {
  return (
    <ListScreen
      query={query}
      renderItem={renderName}
      getItemKey={String}
      empty={{ illustration: 'coinCircle', title: 'No chits yet' }}
    />
  );
}

function createQuery(fields) {
  return {
    error: null,
    dataUpdatedAt: Date.parse('2027-01-09T12:12:00Z'),
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...fields,
  };
}

describe.each([
  ['QueryScreen', NameScreen],
  ['ListScreen', NameList],
])('%s', (_name, Component) => {
  test('shows a skeleton while loading', async () => {
    await renderComponent(<Component query={createQuery()} />);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('refetches a failed query on Retry', async () => {
    const query = createQuery({ error: new Error('timeout') });
    await renderComponent(<Component query={query} />);

    await pressButton('Retry');

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  test('names the cause when the server is unavailable', async () => {
    const query = createQuery({ error: createResponseError(503, '<html>') });

    await renderComponent(<Component query={query} />);

    expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  });

  test('keeps cached data on screen under an error', async () => {
    const query = createQuery({ data: ['Suvarna'], error: new Error('timeout') });

    await renderComponent(<Component query={query} />);

    expect(await screen.findByText('Suvarna')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the time of cached data while offline', async () => {
    const query = createQuery({ data: ['Suvarna'] });

    await renderComponent(<Component query={query} />, createFakeDevice({ isOnline: false }));

    expect(await screen.findByText(/^Last updated 9\sJan\s2027, 5:42\spm$/)).toBeOnTheScreen();
  });

  test('shows the time of cached data while the server is unreachable', async () => {
    const query = createQuery({ data: ['Suvarna'], error: new Error('timeout') });

    await renderComponent(<Component query={query} />);

    expect(await screen.findByText(/^Last updated 9\sJan/)).toBeOnTheScreen();
  });

  test('asks for a connection when offline with no data', async () => {
    await renderComponent(
      <Component query={createQuery()} />,
      createFakeDevice({ isOnline: false }),
    );

    expect(await screen.findByText(/^Turn on mobile data/)).toBeOnTheScreen();
  });
});

test('ListScreen shows its empty state when there are no items', async () => {
  await renderComponent(<NameList query={createQuery({ data: [] })} />);

  expect(await screen.findByText('No chits yet')).toBeOnTheScreen();
});

test('ListScreen requests a failed page again only on Retry', async () => {
  const query = createQuery({
    data: ['Suvarna'],
    error: new Error('timeout'),
    hasNextPage: true,
    isFetchNextPageError: true,
  });
  await renderComponent(<NameList query={query} />);

  await pressButton('Retry');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
