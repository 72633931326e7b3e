import type {
  CaptureResult,
  HapticKind,
  LocalFile,
  LocationResult,
  PermissionStatus,
  PhotoSubject,
  Reminder,
  UpiAvailability,
} from '../../apps/mobile/src/device/device.ts';
import type { FileContent } from '../../apps/mobile/src/device/download-file.ts';

export type FakeDeviceState = ReturnType<typeof createFakeDeviceState>;

export function createFakeDeviceState(pushToken: string | null) {
  return {
    // Inputs: a test assigns these.
    isRooted: false,
    languageCodes: ['en'],
    captureStatus: 'captured' as CaptureResult['status'],
    hasPendingPhoto: false,
    /** The next `pickFile` call consumes it. Null simulates a cancelled picker. */
    nextPickedFile: null as FileContent | null,
    /** When false, `openUrl` rejects. */
    canOpenUrls: true,
    upiAvailability: { status: 'systemChooser' } as UpiAvailability,
    locationPermission: 'undetermined' as PermissionStatus,
    locationResult: { status: 'located', latitude: 13.04, longitude: 80.23 } as LocationResult,
    /** A request changes `undetermined` to `granted`. */
    notificationPermission: 'undetermined' as PermissionStatus,
    pushToken,

    // Outputs: a test asserts on these.
    fileBytesByUri: new Map<string, Buffer<ArrayBuffer>>(),
    capturedSubjects: [] as PhotoSubject[],
    sharedFiles: [] as LocalFile[],
    exportedFiles: [] as LocalFile[],
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    clipboardText: null as string | null,
    playedHaptics: [] as HapticKind[],
    keepAwakeCount: 0,
    isSplashVisible: true,
    channelNames: {} as Record<string, string>,
    pushUnregistrationCount: 0,
    reminders: [] as Reminder[],
    dismissAllCount: 0,
    reportedErrors: [] as unknown[],
  };
}
