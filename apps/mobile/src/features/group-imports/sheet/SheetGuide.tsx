import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Share2 from 'lucide-react-native/icons/share-2';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button, Illustration, ListRow, RowGroup, Stack, Text } from '../../../ui';
import { useShareDocument } from '../../documents';
import type { ImportTerms } from '../queries';

/** The headings are in English in every language, as they are in the file. */
const COLUMN_SETS = [
  { key: 'holderColumns', headings: 'Ticket No, Name, Mobile', icon: Users, tone: 'info' },
  {
    key: 'prizeColumns',
    headings: 'Prized Month, Discount, Prize Paid',
    icon: Trophy,
    tone: 'warning',
  },
  { key: 'paidColumn', headings: 'Total Paid', icon: IndianRupee, tone: 'success' },
] as const;

export function SheetGuide({ terms }: { terms: ImportTerms }) {
  const { t } = useTranslation();
  const share = useShareDocument();
  const hasForemanTicket = terms.foremanMonthNumber !== null;
  const template = {
    path: `/operator/group-imports/template?memberCount=${terms.memberCount}&hasForemanTicket=${String(hasForemanTicket)}`,
    title: t('groupImports.title'),
    fileName: 'running-group.csv',
  };

  return (
    <>
      <Stack align="center" gap="xs">
        <Illustration name="ledger" size="sm" />
        <Text role="heading" variant="heading" align="center">
          {t('groupImports.sheet.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('groupImports.sheet.message')}
        </Text>
      </Stack>
      <Button
        variant="secondary"
        icon={Share2}
        label={t('groupImports.sheet.shareTemplate')}
        requiresConnection
        busy={share.isPending}
        onPress={() => share.mutate(template)}
      />
      <RowGroup>
        {COLUMN_SETS.map(({ key, headings, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={headings}
            subtitle={t(`groupImports.sheet.${key}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
