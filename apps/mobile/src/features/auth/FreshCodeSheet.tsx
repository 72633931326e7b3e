import { formatPhoneNumber } from '@chit/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ConfirmSheet, Text } from '../../ui';
import { CodeEntry } from './CodeEntry';
import { useSendFreshCode } from './queries';
import { useCodeEntry, type CodeEntryOptions } from './use-code-entry';

const NO_BREAK_SPACE = '\u00A0';

interface FreshCodeSheetProps extends Pick<CodeEntryOptions, 'redeemCode'> {
  title: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'danger';
  /** Where the code goes. The default is the user's own number. */
  recipient?: { phone: string; sendCode: CodeEntryOptions['sendCode'] };
  onClose: () => void;
  /** States the effect of confirming. */
  children?: ReactNode;
}

/** Sends a one-time code when it mounts. The caller unmounts it when `redeemCode` succeeds. */
export function FreshCodeSheet({
  recipient,
  redeemCode,
  children,
  ...sheetProps
}: FreshCodeSheetProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const sendFreshCode = useSendFreshCode();
  const { phone, sendCode } = recipient ?? {
    phone: user.phone,
    sendCode: () => sendFreshCode.mutateAsync({}),
  };
  const entry = useCodeEntry({ sendCode, redeemCode });
  const { mutate: deliverCode } = entry.delivery;

  useEffect(() => deliverCode(), [deliverCode]);

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      busy={entry.redemption.isPending}
      onConfirm={entry.submitCode}
    >
      {children}
      <Text color="textMuted">
        {t('auth.code.confirmWithCode', {
          phone: formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE),
        })}
      </Text>
      <CodeEntry entry={entry} />
    </ConfirmSheet>
  );
}
