import { CERTIFICATE_TYPES, GROUP_CERTIFICATE_TYPES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createEnumSchema, Id, Instant } from '../../http/schemas.ts';

const CertificateType = createEnumSchema(CERTIFICATE_TYPES);

/** As a subscriber sees it. She downloads it by membership and type. */
export const Certificate = Type.Object({ type: CertificateType, issuedAt: Instant });

export const OperatorCertificate = Type.Object({ ...Certificate.properties, fileId: Id });

export type CertificateParameters = Static<typeof CertificateParameters>;
export const CertificateParameters = Type.Object({ membershipId: Id, type: CertificateType });

export type GroupCertificateInput = Static<typeof GroupCertificateInput>;
export const GroupCertificateInput = Type.Object({
  type: createEnumSchema(GROUP_CERTIFICATE_TYPES),
  fileId: Id,
});

export type MembershipCertificateInput = Static<typeof MembershipCertificateInput>;
export const MembershipCertificateInput = Type.Object({ type: CertificateType, fileId: Id });
