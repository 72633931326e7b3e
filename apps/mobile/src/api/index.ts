export { isApiRelativePath } from './api-client';
export { ApiError, hasErrorCode, isRejection } from './api-error';
export type { FilePurpose, RequestBody, ResponseBody, ResponseItem } from './api-types';
export { useApi, useIsSocketConnected, useServerClock, useSocket } from './ApiProvider';
export { useApiQuery, usePagedQuery, usePrefetcher } from './use-api-query';
export { useCommand } from './use-command';
export { useErrorMessage } from './use-error-message';
export { useLiveUpdates } from './use-live-updates';
export { useUpload } from './use-upload';
