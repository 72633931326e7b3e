import { defineConfig } from 'vitest/config';

// Separate from `npm test`, because these tests need an S3-compatible server at S3_ENDPOINT.
export default defineConfig({
  test: {
    include: ['*.s3.ts'],
    env: { AWS_EC2_METADATA_DISABLED: 'true' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
