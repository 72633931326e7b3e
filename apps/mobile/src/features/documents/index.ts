export { getStoredFilePath, type DocumentSource } from './document-source';
export { FILE_RULE, INCOMPLETE_UPLOAD } from './file-rule';
export { FileUploadField } from './FileUploadField';
export { useShareDocument } from './queries';
export { StoredImage } from './StoredImage';
export { openDocument } from './open-document';
