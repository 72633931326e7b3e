import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Button, Card, Chip, Divider, Icon, IconTile, Row, Stack, Text } from '../../../ui';
import { useOpenLink } from '../../support/use-open-link';
import type { Branch } from '../queries';

const MAXIMUM_FRACTIONAL_KILOMETERS = 10;

export type LocatedBranch = Branch & { distanceKilometers?: number };

interface BranchLocationCardProps {
  branch: LocatedBranch;
  isNearest: boolean;
}

function formatKilometers(kilometers: number): string {
  return kilometers.toFixed(kilometers < MAXIMUM_FRACTIONAL_KILOMETERS ? 1 : 0);
}

/** Opens Google Maps where it is installed, and otherwise the browser. */
function buildDirectionsUrl({ latitude, longitude }: LocatedBranch): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${latitude}%2C${longitude}`;
}

export function BranchLocationCard({ branch, isNearest }: BranchLocationCardProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <Card>
      <Row wrap justify="between">
        <Row gap="md">
          <IconTile icon={Store} tone={isNearest ? 'accent' : 'primary'} />
          <Stack>
            <Text role="heading" variant="heading">
              {branch.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {branch.city}
            </Text>
          </Stack>
        </Row>
        {branch.distanceKilometers !== undefined && (
          <Chip
            tone={isNearest ? 'success' : 'neutral'}
            label={t(isNearest ? 'support.branches.nearest' : 'support.branches.distance', {
              kilometers: formatKilometers(branch.distanceKilometers),
            })}
          />
        )}
      </Row>
      <Divider dashed />
      <Stack gap="sm">
        <BranchFact icon={MapPin} text={`${branch.address}, ${branch.city}`} />
        <BranchFact icon={Clock} text={branch.hours} />
      </Stack>
      <Button
        variant={isNearest ? 'primary' : 'secondary'}
        compact
        icon={Navigation}
        label={t('support.branches.directions')}
        onPress={() => openLink(buildDirectionsUrl(branch), t('support.branches.noMapApp'))}
      />
    </Card>
  );
}

function BranchFact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap="md">
      <Icon icon={icon} color="primary" />
      <Stack flex>
        <Text>{text}</Text>
      </Stack>
    </Row>
  );
}
