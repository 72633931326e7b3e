import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Camera } from '../device';
import { hasNativeErrorCode } from './error-code';
import { storePhoto } from './store-photo';

export const camera: Camera = {
  async capturePhoto(subject) {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    try {
      const { assets } = await launchCameraAsync({
        mediaTypes: 'images',
        cameraType: subject === 'selfie' ? CameraType.front : CameraType.back,
      });
      const photo = assets?.[0];
      if (!photo) return { status: 'cancelled' };
      return { status: 'captured', file: await storePhoto(photo.uri) };
    } catch (error) {
      // Before Android 10, `launchCameraAsync` also prompts for the storage permission.
      if (hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    const photo = result && 'assets' in result ? result.assets?.[0] : undefined;
    return photo ? storePhoto(photo.uri) : null;
  },
};
