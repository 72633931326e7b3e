export interface DocumentSource {
  /** The API path of a GET endpoint that returns a file, with its parameters filled in. */
  path: string;
  title: string;
  /** Defaults to `title`. A PDF or JPEG gets its extension from the response. */
  fileName?: string;
}

export function getStoredFilePath(fileId: string): string {
  return `/files/${fileId}`;
}
