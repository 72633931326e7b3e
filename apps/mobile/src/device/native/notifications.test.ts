import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async ({ projectId }) => ({
    data: `ExponentPushToken[${projectId}]`,
  })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = createNotifications();

test('creates every channel with its translated name', async () => {
  const names = { payments: 'கட்டணம்', auctions: 'ஏலம்', account: 'கணக்கு' };

  await notifications.configureChannels(names);

  const { calls } = ExpoNotifications.setNotificationChannelAsync.mock;
  expect(Object.fromEntries(calls.map(([id, channel]) => [id, channel.name]))).toEqual(names);
});

test('reports a refused permission request', async () => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  expect(await notifications.requestPermission()).toBe('denied');
});

describe('getPushToken', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = { eas: { projectId: 'project-1' } };
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test("returns the EAS project's token", async () => {
    expect(await notifications.getPushToken()).toBe('ExponentPushToken[project-1]');
  });

  test('returns null without the permission', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await notifications.getPushToken()).toBeNull();
  });

  test('returns null without an EAS project', async () => {
    Constants.expoConfig.extra = {};

    expect(await notifications.getPushToken()).toBeNull();
  });

  test('waits for a running unregistration', async () => {
    let isUnregistered = false;
    ExpoNotifications.unregisterForNotificationsAsync.mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isUnregistered = true;
    });
    notifications.unregisterPushToken();

    await notifications.getPushToken();

    expect(isUnregistered).toBe(true);
  });

  test('returns the token after a failed unregistration', async () => {
    ExpoNotifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('Offline'));

    notifications.unregisterPushToken();

    expect(await notifications.getPushToken()).toBe('ExponentPushToken[project-1]');
  });
});

test('unregisterPushToken disables the registration that the next launch would make', () => {
  ExpoNotifications.setAutoServerRegistrationEnabledAsync.mockClear();

  notifications.unregisterPushToken();

  expect(ExpoNotifications.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

describe('replaceReminders', () => {
  let scheduledRequests = [];

  function createReminder(dayOffset) {
    const triggerAt = new Date(Date.now() + dayOffset * 86_400_000);
    return {
      triggerAt,
      title: `Day ${dayOffset}`,
      body: '₹8,500',
      path: '/chits/1',
      channelId: 'payments',
    };
  }

  function getScheduledTitles() {
    return scheduledRequests.map((request) => request.content.title);
  }

  beforeEach(() => {
    ExpoNotifications.scheduleNotificationAsync.mockImplementation(async (request) => {
      scheduledRequests.push(request);
    });
    ExpoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledRequests = [];
    });
  });

  test('schedules a date trigger with the channel and the path', async () => {
    const reminder = createReminder(1);

    await notifications.replaceReminders([reminder]);

    expect(scheduledRequests).toMatchObject([
      {
        content: { title: 'Day 1', body: '₹8,500', data: { path: '/chits/1' } },
        trigger: { type: 'date', date: reminder.triggerAt, channelId: 'payments' },
      },
    ]);
  });

  test('skips a reminder in the past', async () => {
    await notifications.replaceReminders([createReminder(-1), createReminder(1)]);

    expect(getScheduledTitles()).toEqual(['Day 1']);
  });

  test('keeps the earliest 64 reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => createReminder(70 - index));

    await notifications.replaceReminders(reminders);

    expect(getScheduledTitles()).toEqual(
      Array.from({ length: 64 }, (_, index) => `Day ${index + 1}`),
    );
  });

  test('keeps only the last list after concurrent calls', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder(1), createReminder(2)]),
      notifications.replaceReminders([createReminder(3)]),
    ]);

    expect(getScheduledTitles()).toEqual(['Day 3']);
  });

  test('schedules again after a failed call', async () => {
    ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(
      new Error('Failed to schedule'),
    );
    await expect(notifications.replaceReminders([createReminder(1)])).rejects.toThrow();

    await notifications.replaceReminders([createReminder(2)]);

    expect(getScheduledTitles()).toEqual(['Day 2']);
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();
  let lastResponse;

  function createResponse(path, alertId = undefined) {
    return {
      notification: { request: { identifier: 'request-1', content: { data: { path, alertId } } } },
    };
  }

  function emitResponse(response) {
    const [handleResponse] =
      ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
    lastResponse = response;
    handleResponse(response);
  }

  beforeEach(() => {
    listener.mockClear();
    lastResponse = null;
    ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
  });

  test('delivers a tap while the app runs', () => {
    notifications.subscribeToTaps(listener);

    emitResponse(createResponse('/auctions/7'));

    expect(listener.mock.calls).toEqual([['/auctions/7', undefined]]);
  });

  test('delivers the alert id of a push message', () => {
    notifications.subscribeToTaps(listener);

    emitResponse(createResponse('/kyc', '42'));

    expect(listener.mock.calls).toEqual([['/kyc', 42]]);
  });

  test('delivers the tap that launched the app', () => {
    lastResponse = createResponse('/kyc');

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/kyc', undefined]]);
  });

  test('delivers the launch tap once when it also arrives as an event', () => {
    lastResponse = createResponse('/kyc');
    notifications.subscribeToTaps(listener);

    emitResponse(createResponse('/kyc'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not replay a tap to a later subscriber', () => {
    notifications.subscribeToTaps(() => {});
    emitResponse(createResponse('/kyc'));

    notifications.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([undefined, 7, 'upi://pay', '//example.invalid'])('ignores the path %s', (path) => {
    notifications.subscribeToTaps(listener);

    emitResponse(createResponse(path));

    expect(listener).not.toHaveBeenCalled();
  });
});
