// Checks the output of `expo export`. `npm run build:mobile` runs it.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/dist');
const MAXIMUM_BUNDLE_BYTES = 8_000_000;
/** Source map paths are relative to the repository root, with a leading slash. */
const NON_PRODUCTION_PATH_PATTERN = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;
const NATIVE_DEVICE_PATH = '/apps/mobile/src/device/native/native-device.ts';

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readOutputJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const bundlePath = fileMetadata[platform].bundle;
  const modulePaths: string[] = readOutputJson(`${bundlePath}.map`).sources;
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);

  // Also fails if the path format changes, which would make the next assertion vacuous.
  assert.ok(
    modulePaths.includes(NATIVE_DEVICE_PATH),
    `The ${platform} bundle must contain ${NATIVE_DEVICE_PATH}`,
  );
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    NON_PRODUCTION_PATH_PATTERN.test(modulePath),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains non-production modules: ${forbiddenPaths.join(', ')}`,
  );
  assert.ok(
    sizeBytes <= MAXIMUM_BUNDLE_BYTES,
    `The ${platform} bundle (${sizeBytes} bytes) exceeds MAXIMUM_BUNDLE_BYTES (${MAXIMUM_BUNDLE_BYTES})`,
  );
}
