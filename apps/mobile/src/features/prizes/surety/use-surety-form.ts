import {
  isAssetSurety,
  MAXIMUM_SURETY_DESCRIPTION_LENGTH,
  MAXIMUM_SURETY_DOCUMENT_COUNT,
  parsePhoneNumber,
  requiresSuretyDocument,
  SURETY_TYPES,
  type SuretyType,
} from '@chit/domain';
import Joi from 'joi';

import {
  buildChoiceRule,
  buildOptionalRule,
  buildTextRule,
  NAME_RULE,
  PHONE_RULE,
  refineRule,
  requireWhenShown,
  useValidatedForm,
} from '../../../ui';
import { FILE_RULE } from '../../documents';
import type { Prize, Surety } from '../queries';

type Guarantors = Surety['guarantors'];
export type SuretyControl = ReturnType<typeof useSuretyForm>['control'];

export interface SuretyFormInput {
  type: SuretyType | '';
  description: string;
  pledgedMembershipId: string;
  guarantors: Guarantors;
  documents: { fileId: string }[];
}

export const BLANK_GUARANTOR = { name: '', phone: '' };

const DESCRIPTION_RULE = buildTextRule({ maxLength: MAXIMUM_SURETY_DESCRIPTION_LENGTH });
const DOCUMENTS_RULE = Joi.array()
  .ordered(Joi.object({ fileId: FILE_RULE }))
  .items(Joi.object<{ fileId: string | null }>({ fileId: buildOptionalRule(FILE_RULE) }));

function buildGuarantorsRule(
  guarantors: Guarantors,
  ownPhone: string | null,
): Joi.AnySchema<Guarantors> {
  const phones = [ownPhone, ...guarantors.map(({ phone }) => parsePhoneNumber(phone))];
  const isUnique = (phone: string) => phones.indexOf(phone) === phones.lastIndexOf(phone);
  return Joi.array().items(
    Joi.object<Guarantors[number]>({
      name: NAME_RULE,
      phone: refineRule(PHONE_RULE, isUnique, 'errors.GUARANTOR_PHONE_INVALID'),
    }),
  );
}

/** After a rejection the form starts from what she typed. Documents are uploaded anew. */
function buildDefaultInput(rejectedSurety: Surety | null): SuretyFormInput {
  const guarantors = (rejectedSurety?.guarantors ?? []).map(({ name, phone }) => ({
    name,
    phone: phone.replace('+91', ''),
  }));
  return {
    type: rejectedSurety?.type ?? '',
    description: rejectedSurety?.description ?? '',
    pledgedMembershipId: '',
    guarantors: guarantors.length > 0 ? guarantors : [BLANK_GUARANTOR],
    documents: Array.from({ length: MAXIMUM_SURETY_DOCUMENT_COUNT }, () => ({ fileId: '' })),
  };
}

export function useSuretyForm(prize: Prize, draftInput: SuretyFormInput | undefined) {
  return useValidatedForm(
    ({ type, guarantors }) => ({
      type: buildChoiceRule(SURETY_TYPES),
      guarantors: requireWhenShown(
        type === 'Guarantors',
        buildGuarantorsRule(guarantors, prize.phone),
      ),
      description: requireWhenShown(isAssetSurety(type), DESCRIPTION_RULE),
      pledgedMembershipId: requireWhenShown(type === 'Pledge', buildChoiceRule()),
      documents: requireWhenShown(type !== '' && requiresSuretyDocument(type), DOCUMENTS_RULE),
    }),
    draftInput ?? buildDefaultInput(prize.surety),
  );
}
