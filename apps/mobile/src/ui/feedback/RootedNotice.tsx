import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Notice } from './Notice';

/** Replaces the controls that pay or bid on a rooted phone, and opens the list of branches. */
export function RootedNotice({ title, message }: { title?: string; message: string }) {
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={title}
      message={message}
      onPress={() => router.push('/branches')}
    />
  );
}
