import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Illustration, Stack, SummaryCard, Text, useTitleVariant } from '../../ui';

/** In a shorter window, the large illustration would push the phone field out of view. */
const TALL_WINDOW_HEIGHT_DP = 820;

export function WelcomeCard() {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT_DP;
  const titleVariant = useTitleVariant();

  return (
    <SummaryCard>
      <Stack gap="xs" paddingY={isTall ? 'xl' : 'none'}>
        <Stack paddingY={isTall ? 'xl' : 'xs'}>
          <Illustration name="coinCircle" size={isTall ? 'lg' : 'sm'} />
        </Stack>
        <Text variant={titleVariant} align="center">
          {t('auth.signIn.headline')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('auth.signIn.tagline')}
        </Text>
      </Stack>
    </SummaryCard>
  );
}
