import { Type } from 'typebox';

import type { FilePurpose } from '../../database/schema.generated.ts';
import { createEnumSchema, Id } from '../../http/schemas.ts';

export const SUBSCRIBER_PURPOSES: FilePurpose[] = ['KycImage', 'SuretyDocument'];
const OPERATOR_PURPOSES: FilePurpose[] = [
  'PlanDocument',
  'Certificate',
  'BidAuthority',
  'Spreadsheet',
];

export const UploadQuery = Type.Object({
  purpose: createEnumSchema([...SUBSCRIBER_PURPOSES, ...OPERATOR_PURPOSES]),
});

export const StoredFile = Type.Object({ id: Id, contentType: Type.String() });

export const FileParameters = Type.Object({ fileId: Id });
