import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { camera } from './camera';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@chit/test/fakes/fake-image-manipulator.ts'),
);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const originalPhoto = new File(Paths.cache, 'original.heic');
const pickerResult = { canceled: false, assets: [{ uri: originalPhoto.uri }] };

beforeEach(async () => {
  await originalPhoto.write('original pixels');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(pickerResult);
});

test('stores a photo as a JPEG of at most 1600 pixels a side', async () => {
  const { file } = await camera.capturePhoto('document');

  expect(await new File(file.uri).json()).toMatchObject({
    source: 'original pixels',
    format: 'jpeg',
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('stores a photo outside iOS backups and outside the Android cache', async () => {
  const expectedDirectory = Platform.select({ ios: Paths.cache, android: Paths.document });

  const { file } = await camera.capturePhoto('document');

  expect(file.uri).toContain(expectedDirectory.uri);
});

test('deletes the full-size original', async () => {
  await camera.capturePhoto('document');

  expect(originalPhoto.exists).toBe(false);
});

test.each([
  ['selfie', 'front'],
  ['document', 'back'],
])('captures a %s with the %s camera', async (subject, cameraType) => {
  await camera.capturePhoto(subject);

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ cameraType }),
  );
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.capturePhoto('selfie')).toEqual({ status: 'denied' });
});

test('reports a denied storage permission on Android 9', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await camera.capturePhoto('selfie')).toEqual({ status: 'denied' });
});

test('reports a cancelled capture', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.capturePhoto('selfie')).toEqual({ status: 'cancelled' });
});

test('recovers the photo taken while Android killed the app', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pickerResult);

  const file = await camera.recoverPendingPhoto();

  expect(await new File(file.uri).json()).toMatchObject({
    source: 'original pixels',
    format: 'jpeg',
  });
});

test.each([
  ['absent', null],
  ['cancelled', { canceled: true, assets: null }],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
])('recovers nothing when the pending result is %s', async (_description, pendingResult) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await camera.recoverPendingPhoto()).toBeNull();
});
