import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Notice } from '../../ui';

/** Takes the place of the ways to pay on a rooted phone, and leads to the branches. */
export function RootedNotice({ message }: { message: string }) {
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      message={message}
      onPress={() => router.push('/branches')}
    />
  );
}
