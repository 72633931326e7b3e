import { MAXIMUM_REQUEST_DETAILS_LENGTH, type TicketRequestType } from '@chit/domain';
import { useState } from 'react';

import type { RequestBody } from '../../api';
import { useCurrentUser } from '../../session';
import {
  buildChoiceRule,
  buildOptionalRule,
  buildTextRule,
  requireWhenShown,
  useValidatedForm,
} from '../../ui';
import { buildOtherPhoneRule } from './phone-rule';
import { useRequestPledgeRelease, useRequestTransfer } from './queries';
import { useRequestFormExit } from './use-request-form-exit';

type Offer = RequestBody<'post', '/service-requests/transfers'>;

/** A pledge release is sent on submission. A transfer first becomes `offer`, to be confirmed. */
export function useTicketRequestForm(type: TicketRequestType, eligibleIds: string[]) {
  const user = useCurrentUser();
  const transfer = useRequestTransfer();
  const pledgeRelease = useRequestPledgeRelease();
  const [offer, setOffer] = useState<Offer | null>(null);
  const { control, handleSubmit, formState } = useValidatedForm(
    {
      membershipId: buildChoiceRule(eligibleIds),
      phone: requireWhenShown(type === 'Transfer', buildOtherPhoneRule(user.phone)),
      details: buildOptionalRule(buildTextRule({ maxLength: MAXIMUM_REQUEST_DETAILS_LENGTH })),
    },
    { membershipId: eligibleIds.length === 1 ? eligibleIds[0] : '', phone: '', details: '' },
  );
  const { discardSheet, openRequest } = useRequestFormExit(formState.isDirty);

  const submitForm = handleSubmit(({ membershipId, phone, details }) => {
    const body = { membershipId, details: details ?? undefined };
    if (phone === undefined) pledgeRelease.mutate({ body }, { onSuccess: openRequest });
    else setOffer({ ...body, phone });
  });

  function cancelOffer() {
    setOffer(null);
    transfer.reset();
  }

  function sendOffer(body: Offer) {
    transfer.mutate(
      { body },
      {
        onSuccess(request) {
          setOffer(null);
          openRequest(request);
        },
      },
    );
  }

  return {
    control,
    discardSheet,
    offer,
    transfer,
    pledgeRelease,
    submitForm,
    sendOffer,
    cancelOffer,
  };
}
