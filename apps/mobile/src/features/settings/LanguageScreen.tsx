import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { LanguagePicker, Screen, Text } from '../../ui';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { language, setLanguage } = useAppLanguage();

  return (
    <Screen title={t('auth.language')}>
      <LanguagePicker value={language} onChange={setLanguage} />
      <Text variant="caption" color="textMuted">
        {t('settings.languageHint')}
      </Text>
    </Screen>
  );
}
