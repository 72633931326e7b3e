import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, Notice, Screen, Stack, Text, useDiscardGuard } from '../../ui';
import { FreshCodeSheet } from '../auth';
import { PlanDocuments } from '../explore/PlanDocuments';
import { AgreementSummary } from './AgreementSummary';
import { useSignAgreement, type Agreement, type SignerDetails } from './queries';
import { SignerFields } from './SignerFields';
import { useSignerForm } from './use-signer-form';

interface SigningScreenProps {
  latestAgreement: Agreement;
  onSigned: () => Promise<unknown>;
}

export function SigningScreen({ latestAgreement, onSigned }: SigningScreenProps) {
  const { t } = useTranslation();
  // A refetch must not replace the text unnoticed: she consents to the one that she read.
  const [agreement, setAgreement] = useState(latestAgreement);
  const [details, setDetails] = useState<SignerDetails | null>(null);
  const form = useSignerForm(agreement.previousDetails);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const signAgreement = useSignAgreement();
  const { membershipId, language, textHash } = agreement;

  const submitForm = form.handleSubmit(({ address, nomineeName, nomineeRelationship }) =>
    setDetails({ address, nomineeName, nomineeRelationship }),
  );

  async function sendConsent(signerDetails: SignerDetails, code: string) {
    const body = { ...signerDetails, language, textHash, code };
    await signAgreement.mutateAsync({ path: { membershipId }, body });
    allowLeaving();
    await onSigned();
    setDetails(null);
  }

  function showLatestText() {
    setAgreement(latestAgreement);
    form.setValue('hasConsented', false);
  }

  const footer =
    latestAgreement.textHash === textHash ? (
      <Button requiresConnection label={t('agreements.form.submit')} onPress={submitForm} />
    ) : (
      <>
        <Notice tone="warning" message={t('errors.AGREEMENT_TEXT_CHANGED')} />
        <Button label={t('agreements.showNewText')} onPress={showLatestText} />
      </>
    );

  return (
    <Screen
      title={t('agreements.title')}
      subtitle={t('chits.groupTicket', agreement)}
      footer={footer}
    >
      <AgreementSummary agreement={agreement} />
      <Notice message={t('agreements.introduction')} />
      <Clauses clauses={agreement.clauses} />
      <PlanDocuments title={t('chits.planDocuments')} plan={agreement} />
      <SignerFields form={form} />
      {discardSheet}
      {details !== null && (
        <FreshCodeSheet
          title={t('agreements.confirmation.title')}
          confirmLabel={t('agreements.confirmation.action')}
          redeemCode={(code) => sendConsent(details, code)}
          onClose={() => setDetails(null)}
        >
          <Text>{t('agreements.confirmation.message', agreement)}</Text>
        </FreshCodeSheet>
      )}
    </Screen>
  );
}

function Clauses({ clauses }: Pick<Agreement, 'clauses'>) {
  return (
    <Card gap="lg">
      {clauses.map(({ heading, body }, index) => (
        <Fragment key={heading}>
          {index > 0 && <Divider dashed />}
          <Stack gap="xs">
            <Text role="heading" weight="semibold" color="primary">
              {heading}
            </Text>
            <Text>{body}</Text>
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
