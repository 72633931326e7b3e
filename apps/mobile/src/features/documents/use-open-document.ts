import { router } from 'expo-router';

import type { DocumentSource } from './document-source';

/** Returns a function that shows a PDF or an image in the `/document` screen. */
export function useOpenDocument(): (source: DocumentSource) => void {
  return ({ path, title, fileName = title }) =>
    router.navigate({ pathname: '/document', params: { apiPath: path, title, fileName } });
}
