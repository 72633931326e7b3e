import { Linking, Platform } from 'react-native';

import type { Links, UpiApp, UpiAvailability } from '../device';
import { IOS_UPI_APPS } from '../upi-apps';

/** iOS rejects, instead of resolving to false, for a scheme that Info.plist does not declare. */
function canOpenUrl(url: string): Promise<boolean> {
  return Linking.canOpenURL(url).catch(() => false);
}

async function findUpiApps(): Promise<UpiAvailability> {
  if (Platform.OS === 'android') {
    return { status: (await canOpenUrl('upi://pay')) ? 'systemChooser' : 'none' };
  }

  const apps: UpiApp[] = [];
  for (const app of IOS_UPI_APPS) {
    if (await canOpenUrl(app.linkPrefix)) apps.push(app);
  }
  return apps.length > 0 ? { status: 'appList', apps } : { status: 'none' };
}

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  findUpiApps,
};
