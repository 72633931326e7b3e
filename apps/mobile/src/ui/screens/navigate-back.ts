import { router } from 'expo-router';

/** Opens the home screen when there is no history, as after a deep link or a notification. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
