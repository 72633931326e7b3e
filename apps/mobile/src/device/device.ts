import type { NotificationChannelId } from '@chit/domain';
import type { ComponentType } from 'react';

/** Everything that the app needs from the phone. The entry point passes one to `<App>`. */
export interface Device {
  /** Keychain or Keystore. For tokens and other values under 2 KB. */
  secureStorage: KeyValueStorage;
  /** Encrypted database. For the query cache, drafts and preferences. */
  cache: Cache;
  network: Network;
  appState: AppState;
  system: System;
  camera: Camera;
  files: Files;
  transfers: Transfers;
  links: Links;
  clipboard: Clipboard;
  haptics: Haptics;
  screen: Screen;
  location: Location;
  notifications: Notifications;
  crashReporter: CrashReporter;
  /** Shows the pages of a local PDF file, and fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  /** In `secureStorage`, `key` may contain only letters, digits, `.`, `-` and `_`. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Cache extends KeyValueStorage {
  clear: () => Promise<void>;
}

export interface Network {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppState {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface System {
  /** Also true when the check itself fails. */
  isRooted: () => boolean;
  createUuid: () => string;
  /** Returns ISO 639 codes such as `ta`, in the user's order of preference. */
  getLanguageCodes: () => string[];
  /** Opens this app's page in Settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
}

/** A file in private storage. It survives a restart unless the system reclaims the space. */
export interface LocalFile {
  /** For an image, also valid as the `uri` of an `<Image>`. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** `document` uses the back camera, `selfie` the front camera. */
export type PhotoSubject = 'document' | 'selfie';

export type CaptureResult =
  { status: 'captured'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' };

export interface Camera {
  /** Requests the permission if necessary. The photo is downscaled and encoded as JPEG. */
  capturePhoto: (subject: PhotoSubject) => Promise<CaptureResult>;
  /**
   * Android can kill the app while the camera is open. After the restart this returns that photo,
   * once; otherwise null. Store which field the photo is for before calling `capturePhoto`.
   */
  recoverPendingPhoto: () => Promise<LocalFile | null>;
}

export type PickedFileKind = 'pdf' | 'pdfOrImage' | 'spreadsheet';

export interface Files {
  /** Returns null when the user cancels. An image is downscaled and encoded as JPEG. */
  pickFile: (kind: PickedFileKind) => Promise<LocalFile | null>;
  hasFile: (file: LocalFile) => Promise<boolean>;
  /** Opens the system's share sheet. */
  shareFile: (file: LocalFile) => Promise<void>;
  /** Copies `file` to a directory that the user picks, under a name that is not in use there. */
  exportFile: (file: LocalFile) => Promise<'saved' | 'cancelled'>;
  /** Does nothing when `file` does not exist. */
  deleteFile: (file: LocalFile) => Promise<void>;
  /** Deletes every captured, picked and downloaded file. For sign-out. */
  deleteAllFiles: () => Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The name that the user sees when sharing. A PDF or JPEG gets its extension if it has none. */
  fileName: string;
  signal?: AbortSignal;
}

export type DownloadResult = { ok: true; file: LocalFile } | ({ ok: false } & HttpResponse);

/** Like `fetch`, both resolve for every HTTP status and reject when no response arrives. */
export interface Transfers {
  /** POSTs the file's bytes as the body, with the content type `application/octet-stream`. */
  uploadFile: (request: UploadRequest) => Promise<HttpResponse>;
  /** The file's `mimeType` is the response's content type. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResult>;
}

export interface UpiApp {
  name: string;
  /** Replaces `upi://pay` in a UPI link, so that the link opens this app. */
  linkPrefix: string;
}

/** Android shows its own chooser for `upi://`. iOS has none, so the app lists what is installed. */
export type UpiAvailability =
  { status: 'systemChooser' } | { status: 'appList'; apps: UpiApp[] } | { status: 'none' };

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  findUpiApps: () => Promise<UpiAvailability>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
  /** Returns '' when the clipboard has no text, or when the user refuses iOS's paste prompt. */
  readText: () => Promise<string>;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback: (kind: HapticKind) => void;
}

export interface Screen {
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  hideSplash: () => void;
}

export type LocationResult =
  | { status: 'located'; latitude: number; longitude: number }
  | { status: 'denied' }
  /** Location services are off, or no position arrived in time. */
  | { status: 'unavailable' };

/** `undetermined` means that a request shows a prompt; `denied` that only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Location {
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  /** Requests the permission if necessary. */
  getCoarseLocation: () => Promise<LocationResult>;
}

export interface Reminder {
  triggerAt: Date;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  channelId: NotificationChannelId;
}

/** `alertId` is undefined for a local reminder. */
export type TapListener = (path: string, alertId?: number) => void;

export interface Notifications {
  /** Creates or renames the Android channels. Android 13 shows no permission prompt before this. */
  configureChannels: (channelNames: Record<NotificationChannelId, string>) => Promise<void>;
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Returns null without the permission or in a build without an EAS project. Rejects offline. */
  getPushToken: () => Promise<string | null>;
  /** Stops push messages until the next `getPushToken`. On Android it has no effect offline. */
  unregisterPushToken: () => void;
  /** Replaces every scheduled reminder with the earliest 64 future ones of `reminders`. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes delivered notifications from the notification tray. */
  dismissAll: () => Promise<void>;
  /** Calls `listener` once for each tap, including one that launched the app. */
  subscribeToTaps: (listener: TapListener) => Unsubscribe;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface PdfViewProps {
  file: LocalFile;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError?: () => void;
}
