import BookOpen from 'lucide-react-native/icons/book-open';
import Building2 from 'lucide-react-native/icons/building-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gavel from 'lucide-react-native/icons/gavel';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, Stack } from '../../ui';
import { openFilteredList } from '../branches/use-branch-filter';

const LINK_GROUPS = [
  [
    { titleKey: 'subscribers.title', icon: Users, tone: 'info', page: 'subscribers' },
    { titleKey: 'groups.title', icon: Ticket, tone: 'primary', page: 'groups' },
    { titleKey: 'plans.title', icon: Layers, tone: 'primary', page: 'plans' },
    { titleKey: 'operatorAuctions.title', icon: Gavel, tone: 'warning', page: 'auctions' },
    {
      titleKey: 'operatorHome.manage.groupImport',
      icon: FileSpreadsheet,
      tone: 'primary',
      page: 'group-import',
    },
  ],
  [
    { titleKey: 'records.title', icon: BookOpen, tone: 'info', page: 'records' },
    { titleKey: 'records.audit.title', icon: ScrollText, tone: 'warning', page: 'audit-log' },
  ],
  [
    { titleKey: 'company.title', icon: Building2, tone: 'neutral', page: 'company' },
    { titleKey: 'branches.title', icon: MapPin, tone: 'neutral', page: 'branches' },
    { titleKey: 'operators.title', icon: ShieldCheck, tone: 'neutral', page: 'operators' },
  ],
] as const;

/** `children` are set-up reminders, shown above the links. */
export function ManageSection({
  branchId,
  children,
}: PropsWithChildren<{ branchId: string | null }>) {
  const { t } = useTranslation();

  return (
    <Section title={t('operatorHome.manage.title')}>
      <Stack gap="md">
        {children}
        {LINK_GROUPS.map((links) => (
          <RowGroup key={links[0].page}>
            {links.map(({ titleKey, icon, tone, page }) => (
              <ListRow
                key={page}
                icon={icon}
                tone={tone}
                title={t(titleKey)}
                onPress={() => openFilteredList(`/operator/${page}`, branchId)}
              />
            ))}
          </RowGroup>
        ))}
      </Stack>
    </Section>
  );
}
