import type { Language } from '@chit/domain';
import { LANGUAGE_NAMES } from '@chit/locales';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Button, LanguagePicker, Sheet, Stack } from '../../ui';

/** A compact button with an icon has little padding, because it usually shares a row. */
const MINIMUM_WIDTH_DP = 112;

export function LanguageButton() {
  const { t } = useTranslation();
  const { language, setLanguage } = useAppLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(selectedLanguage: Language) {
    setLanguage(selectedLanguage);
    setIsOpen(false);
  }

  return (
    <>
      <Stack style={{ minWidth: MINIMUM_WIDTH_DP }}>
        <Button
          variant="secondary"
          compact
          icon={Languages}
          label={LANGUAGE_NAMES[language]}
          accessibilityLabel={`${t('auth.language')}: ${LANGUAGE_NAMES[language]}`}
          onPress={() => setIsOpen(true)}
        />
      </Stack>
      <Sheet visible={isOpen} title={t('auth.language')} onClose={() => setIsOpen(false)}>
        <LanguagePicker value={language} onChange={selectLanguage} />
      </Sheet>
    </>
  );
}
