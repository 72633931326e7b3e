import { NOTIFICATION_CHANNEL_IDS, type NotificationChannelId } from '@chit/domain';
import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';

import type {
  Notifications,
  PermissionStatus,
  Reminder,
  TapListener,
  Unsubscribe,
} from '../device';
import { getPermissionStatus } from './permission-status';
import { createSequentialRunner } from './sequential-runner';

/** iOS discards scheduled notifications beyond this count. */
const MAXIMUM_REMINDER_COUNT = 64;

const CHANNEL_IMPORTANCE: Record<NotificationChannelId, ExpoNotifications.AndroidImportance> = {
  payments: ExpoNotifications.AndroidImportance.HIGH,
  auctions: ExpoNotifications.AndroidImportance.HIGH,
  account: ExpoNotifications.AndroidImportance.DEFAULT,
};

async function configureChannels(names: Record<NotificationChannelId, string>): Promise<void> {
  for (const channelId of NOTIFICATION_CHANNEL_IDS) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name: names[channelId],
      importance: CHANNEL_IMPORTANCE[channelId],
    });
  }
}

async function getPermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await ExpoNotifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
}

async function fetchPushToken(): Promise<string | null> {
  const easConfig = Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined;
  if (!easConfig?.projectId || (await getPermission()) !== 'granted') return null;

  const token = await ExpoNotifications.getExpoPushTokenAsync({ projectId: easConfig.projectId });
  return token.data;
}

async function unregisterDevice(): Promise<void> {
  // Otherwise the library registers the device again at the next launch.
  await ExpoNotifications.setAutoServerRegistrationEnabledAsync(false);
  await ExpoNotifications.unregisterForNotificationsAsync();
}

async function rescheduleReminders(reminders: Reminder[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();

  const upcomingReminders = reminders
    .filter((reminder) => reminder.triggerAt.getTime() > Date.now())
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAXIMUM_REMINDER_COUNT);
  for (const { title, body, path, triggerAt, channelId } of upcomingReminders) {
    await ExpoNotifications.scheduleNotificationAsync({
      content: { title, body, data: { path }, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId,
      },
    });
  }
}

/** The router opens a URL or a `//host` path outside the app, so those are not route paths. */
function isRoutePath(value: unknown): value is string {
  return typeof value === 'string' && value.startsWith('/') && !value.startsWith('//');
}

function subscribeToTaps(listener: TapListener): Unsubscribe {
  let lastIdentifier: string | undefined;

  function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
    // Otherwise the next subscriber, after a new sign-in, would receive this tap again.
    ExpoNotifications.clearLastNotificationResponse();

    // The tap that launches the app can arrive both as the last response and as an event.
    const { identifier, content } = notification.request;
    if (identifier === lastIdentifier) return;
    lastIdentifier = identifier;

    const { path, alertId } = content.data ?? {};
    if (!isRoutePath(path)) return;
    listener(path, typeof alertId === 'string' ? Number(alertId) : undefined);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  const runSequentially = createSequentialRunner();
  let previousUnregistration = Promise.resolve();

  return {
    configureChannels,
    getPermission,
    requestPermission,
    // An unregistration that finished later would delete the new token.
    getPushToken: () => previousUnregistration.then(fetchPushToken),
    unregisterPushToken() {
      // Firebase rejects offline, and in a build without google-services.json.
      previousUnregistration = unregisterDevice().catch(() => undefined);
    },
    // Interleaved calls would leave reminders from both lists.
    replaceReminders: (reminders) => runSequentially(() => rescheduleReminders(reminders)),
    dismissAll: ExpoNotifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
