import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

// Replaces expo-image-manipulator. The saved file holds the requested operations as JSON.

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(sourceUri, loadOptions) {
    async function saveAsync(saveOptions) {
      const source = await new File(sourceUri).text();
      const outputFile = new File(Paths.cache, randomUUID());
      await outputFile.write(JSON.stringify({ source, ...loadOptions, ...saveOptions }));
      return { uri: outputFile.uri };
    }
    return { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  },
};
