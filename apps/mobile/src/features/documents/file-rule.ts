import { buildParserRule } from '../../ui';

/** The field's value between picking and a finished upload. It blocks an optional field too. */
export const INCOMPLETE_UPLOAD = 'incomplete';

/** The rule of a `FileUploadField`. Its output is the id of the uploaded file. */
export const FILE_RULE = buildParserRule(
  (fileId) => (fileId === INCOMPLETE_UPLOAD ? null : fileId),
  'documents.upload.incomplete',
);
