import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device';
import { Notice } from '../../../ui';
import type { Position } from './use-position';

/** Says why no distances are shown, and how to get them. */
export function PositionNotice({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { status, isLocating, requestPosition } = position;
  if (status === 'located') return null;

  const actions = {
    unknown: { label: t('support.branches.locate'), busy: isLocating, onPress: requestPosition },
    unavailable: { label: t('ui.actions.retry'), busy: isLocating, onPress: requestPosition },
    denied: { label: t('ui.actions.openSettings'), onPress: system.openSettings },
  };
  return (
    <Notice
      tone={status === 'unknown' ? 'info' : 'warning'}
      icon={status === 'unknown' ? LocateFixed : MapPinOff}
      message={t(`support.branches.position.${status}`)}
      action={actions[status]}
    />
  );
}
