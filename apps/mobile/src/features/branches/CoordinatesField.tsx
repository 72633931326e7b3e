import { formatCoordinates, parseCoordinates, type Coordinates } from '@chit/domain';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { Button, ButtonRow, Notice, Stack, TextField, useToast } from '../../ui';
import { useOpenLink } from '../support/use-open-link';
import type { BranchForm } from './use-branch-form';

export function CoordinatesField({ form: { control, setValue } }: { form: BranchForm }) {
  const { t } = useTranslation();
  const { clipboard, location, system } = useDevice();
  const toast = useToast();
  const openLink = useOpenLink();
  const coordinates = parseCoordinates(useWatch({ control, name: 'coordinates' }));

  function setText(text: string) {
    setValue('coordinates', text, { shouldDirty: true, shouldValidate: true });
  }

  const locatePhone = useMutation({
    mutationFn: () => location.getCoarseLocation(),
    onSuccess(result) {
      if (result.status === 'located') setText(formatCoordinates(result));
    },
    onError: toast.showError,
  });
  const locationStatus = locatePhone.data?.status;

  async function pasteCoordinates() {
    const text = await clipboard.readText();
    const pastedCoordinates = parseCoordinates(text);
    if (pastedCoordinates === null) {
      toast.showErrorMessage(t('branches.location.hint'));
      return;
    }
    locatePhone.reset();
    setText(formatCoordinates(pastedCoordinates));
  }

  function openMap({ latitude, longitude }: Coordinates) {
    return openLink(
      `https://www.google.com/maps/search/?api=1&query=${latitude}%2C${longitude}`,
      t('branches.location.mapFailed'),
    );
  }

  const settingsAction = { label: t('ui.actions.openSettings'), onPress: system.openSettings };
  return (
    <Stack gap="md">
      <TextField
        control={control}
        name="coordinates"
        label={t('branches.location.label')}
        hint={t('branches.location.hint')}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        action={{ label: t('payments.reference.paste'), onPress: pasteCoordinates }}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          compact
          icon={LocateFixed}
          label={t('branches.location.usePhone')}
          busy={locatePhone.isPending}
          onPress={() => locatePhone.mutate()}
        />
        {coordinates && (
          <Button
            variant="secondary"
            compact
            icon={MapPin}
            label={t('branches.location.check')}
            onPress={() => openMap(coordinates)}
          />
        )}
      </ButtonRow>
      {locationStatus && (
        <Notice
          tone={locationStatus === 'located' ? 'info' : 'warning'}
          message={t(`branches.location.${locationStatus}`)}
          action={locationStatus === 'denied' ? settingsAction : undefined}
        />
      )}
    </Stack>
  );
}
