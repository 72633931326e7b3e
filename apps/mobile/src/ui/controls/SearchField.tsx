import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAXIMUM_SEARCH_LENGTH = 60;

interface SearchFieldProps {
  /** Also the placeholder, which cannot wrap: keep it short. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAXIMUM_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        value !== '' && (
          <View style={{ marginRight: -SPACING.md }}>
            <IconButton
              icon={X}
              color="textMuted"
              label={t('ui.actions.clear')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
