import { exec } from 'node:child_process';
import { promisify } from 'node:util';

/** Builds the preview into dev/preview/dist. `SKIP_PREVIEW_BUILD=1` reuses the previous build. */
export default async function exportPreview(): Promise<void> {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  await promisify(exec)('npm run build --workspace @chit/preview');
}
