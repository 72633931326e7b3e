import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { SaveErrorNotice } from '../feedback/SaveErrorNotice';
import { Screen } from './Screen';

interface EditorScreenProps {
  title: string;
  command: { isPending: boolean; error: unknown };
  onSave: () => unknown;
  children: ReactNode;
}

export function EditorScreen({ title, command, onSave, children }: EditorScreenProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <SaveErrorNotice error={command.error} />
      <Button
        label={t('ui.actions.save')}
        requiresConnection
        busy={command.isPending}
        onPress={onSave}
      />
    </>
  );

  return (
    <Screen title={title} gap="lg" footer={footer}>
      {children}
    </Screen>
  );
}
