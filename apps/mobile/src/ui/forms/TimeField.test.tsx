import { createI18n } from '@chit/locales';
import { renderComponent } from '@chit/test/native/render-component.tsx';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';

import { TimeField } from './TimeField';

function StartTimeField({ time }) {
  const { control } = useForm({ defaultValues: { time } });
  return <TimeField control={control} name="time" label="Time" />;
}

test.each([
  ['6:30 pm', 'en', 'pm'],
  ['6:30 am', 'ta', 'காலை'],
  ['6:30 pm', 'ta', 'மாலை'],
  ['9:00 pm', 'ta', 'இரவு'],
  ['', 'ta', 'மாலை'],
])('labels the selected part of the day of "%s" in %s as %s', async (time, language, expected) => {
  await renderComponent(
    <I18nextProvider i18n={createI18n(language)}>
      <StartTimeField time={time} />
    </I18nextProvider>,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expected);
});
