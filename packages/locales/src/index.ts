export type { AlertType, ErrorCode } from './catalog.ts';
