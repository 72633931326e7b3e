import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../../session';
import {
  BlockedState,
  Button,
  ListRow,
  Notice,
  QueryScreen,
  RowGroup,
  Section,
  useToast,
} from '../../ui';
import { FreshCodeSheet } from '../auth';
import { useDeleteAccount, useDeletionPreview } from './queries';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreview();

  return (
    <QueryScreen
      title={t('settings.deletion.title')}
      query={query}
      skeleton={['notice', 'heading', 'rows']}
      footer={({ refusal }) => refusal === null && <DeleteButton />}
    >
      {({ refusal, hasFinancialRecords }) => (
        <>
          {refusal === null ? (
            <ErasedData includesIdentity={!hasFinancialRecords} />
          ) : (
            <BlockedState
              title={t('settings.deletion.blockedTitle')}
              message={t(`errors.${refusal}`)}
              action={{
                label: t('settings.deletion.contactSupport'),
                onPress: () => router.push('/support'),
              }}
            />
          )}
          <Section title={t('settings.deletion.kept')}>
            <RowGroup>
              <ListRow
                icon={Archive}
                tone="info"
                title={t('settings.deletion.keptRecords')}
                subtitle={t(
                  hasFinancialRecords
                    ? 'settings.deletion.keptRecordsHint'
                    : 'settings.deletion.noRecordsHint',
                )}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}

function ErasedData({ includesIdentity }: { includesIdentity: boolean }) {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        tone="warning"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warningMessage')}
      />
      <Section title={t('settings.deletion.erased')}>
        <RowGroup>
          {includesIdentity && (
            <ListRow icon={UserRound} tone="danger" title={t('settings.deletion.erasedIdentity')} />
          )}
          <ListRow
            icon={Landmark}
            tone="danger"
            title={t('settings.deletion.erasedPaymentDetails')}
          />
          <ListRow icon={Mail} tone="danger" title={t('settings.deletion.erasedContact')} />
        </RowGroup>
      </Section>
    </>
  );
}

function DeleteButton() {
  const { t } = useTranslation();
  const toast = useToast();
  const { signOut } = useSessionStore();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmDeletion(code: string) {
    await deleteAccount.mutateAsync({ body: { code } });
    await signOut();
    toast.showSuccess(t('settings.deletion.done'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FreshCodeSheet
          title={t('settings.deletion.confirmTitle')}
          confirmLabel={t('settings.deletion.confirm')}
          confirmVariant="danger"
          redeemCode={confirmDeletion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
