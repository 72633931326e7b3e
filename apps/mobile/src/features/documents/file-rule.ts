import Joi from 'joi';

import { refineRule } from '../../ui';

/** The field's value between picking and a finished upload. It blocks an optional field too. */
export const INCOMPLETE_UPLOAD = 'incomplete';

/** The rule of a `FileUploadField`. Its output is the id of the uploaded file. */
export const FILE_RULE = refineRule(
  refineRule(Joi.any<string>().required(), (fileId) => fileId !== '', 'documents.upload.missing'),
  (fileId) => fileId !== INCOMPLETE_UPLOAD,
  'documents.upload.incomplete',
);
