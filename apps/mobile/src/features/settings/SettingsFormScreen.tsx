import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Screen } from '../../ui';

interface SettingsFormScreenProps {
  title: string;
  command: { isPending: boolean; error: unknown };
  onSave: () => unknown;
  children: ReactNode;
}

export function SettingsFormScreen({ title, command, onSave, children }: SettingsFormScreenProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={command.error} />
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
