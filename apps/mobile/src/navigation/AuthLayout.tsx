import { Stack } from 'expo-router';

import { useStackOptions } from './use-stack-options';

export function AuthLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
