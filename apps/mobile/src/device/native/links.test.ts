import { Linking, Platform } from 'react-native';

import { links } from './links';

function setInstalledSchemes(schemes) {
  Linking.canOpenURL.mockImplementation(async (url) => schemes.includes(url.split(':')[0]));
}

test('offers the system chooser on Android and the installed UPI apps on iOS', async () => {
  setInstalledSchemes(['upi', 'phonepe']);

  expect(await links.findUpiApps()).toEqual(
    Platform.select({
      android: { status: 'systemChooser' },
      ios: { status: 'appList', apps: [{ name: 'PhonePe', linkPrefix: 'phonepe://pay' }] },
    }),
  );
});

test('reports that no UPI app is installed', async () => {
  setInstalledSchemes(['tel']);

  expect(await links.findUpiApps()).toEqual({ status: 'none' });
});

test('finds no UPI app when the platform rejects the query', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Add tez to LSApplicationQueriesSchemes'));

  expect(await links.findUpiApps()).toEqual({ status: 'none' });
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await expect(links.openUrl('upi://pay?pa=chits@bank')).rejects.toThrow('No Activity found');
});
