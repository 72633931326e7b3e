import { router } from 'expo-router';

import type { DocumentSource } from './document-source';

/** Shows a PDF or an image in the `/document` screen. */
export function openDocument({ path, title, fileName = title }: DocumentSource): void {
  router.navigate({ pathname: '/document', params: { apiPath: path, title, fileName } });
}
