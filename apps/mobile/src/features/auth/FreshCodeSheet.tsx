import { formatPhoneNumber } from '@chit/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Button, ButtonRow, Sheet, Text } from '../../ui';
import { CodeEntry } from './CodeEntry';
import { useSendFreshCode } from './queries';
import { useCodeEntry, type CodeEntryOptions } from './use-code-entry';

const NO_BREAK_SPACE = '\u00A0';

interface FreshCodeSheetProps extends Pick<CodeEntryOptions, 'redeemCode'> {
  visible: boolean;
  title: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'danger';
  /** Where the code goes. The default is the user's own number. */
  recipient?: { phone: string; sendCode: CodeEntryOptions['sendCode'] };
  onClose: () => void;
  /** States the effect of confirming. */
  children?: ReactNode;
}

/** Sends a one-time code each time it opens. The caller closes it when `redeemCode` succeeds. */
export function FreshCodeSheet({ visible, ...props }: FreshCodeSheetProps) {
  return visible ? <OpenFreshCodeSheet {...props} /> : null;
}

function OpenFreshCodeSheet({
  title,
  confirmLabel,
  confirmVariant,
  recipient,
  redeemCode,
  onClose,
  children,
}: Omit<FreshCodeSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const sendFreshCode = useSendFreshCode();
  const { phone, sendCode } = recipient ?? {
    phone: user.phone,
    sendCode: () => sendFreshCode.mutateAsync({}),
  };
  const entry = useCodeEntry({ sendCode, redeemCode });
  const { mutate: deliverCode } = entry.delivery;
  const isBusy = entry.redemption.isPending;

  useEffect(() => deliverCode(), [deliverCode]);

  function closeUnlessBusy() {
    if (!isBusy) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={closeUnlessBusy}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('ui.actions.cancel')}
            disabled={isBusy}
            onPress={onClose}
          />
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            requiresConnection
            busy={isBusy}
            onPress={entry.submitCode}
          />
        </ButtonRow>
      }
    >
      {children}
      <Text color="textMuted">
        {t('auth.code.confirmWithCode', {
          phone: formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE),
        })}
      </Text>
      <CodeEntry entry={entry} />
    </Sheet>
  );
}
