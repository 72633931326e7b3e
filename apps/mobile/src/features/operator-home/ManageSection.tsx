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
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { openFilteredList } from '../branches/use-branch-filter';

const LINK_GROUPS = [
  [
    { titleKey: 'subscribers.title', icon: Users, page: 'subscribers' },
    { titleKey: 'groups.title', icon: Ticket, page: 'groups' },
    { titleKey: 'plans.title', icon: Layers, page: 'plans' },
    { titleKey: 'operatorAuctions.title', icon: Gavel, page: 'auctions' },
    { titleKey: 'operatorHome.manage.groupImport', icon: FileSpreadsheet, page: 'group-import' },
  ],
  [
    { titleKey: 'records.title', icon: BookOpen, page: 'records' },
    { titleKey: 'records.audit.title', icon: ScrollText, page: 'audit-log' },
  ],
  [
    { titleKey: 'company.title', icon: Building2, page: 'company' },
    { titleKey: 'branches.title', icon: MapPin, page: 'branches' },
    { titleKey: 'operators.title', icon: ShieldCheck, page: 'operators' },
  ],
] as const;

export function ManageSection({ branchId }: { branchId: string | null }) {
  const { t } = useTranslation();

  return (
    <Section title={t('operatorHome.manage.title')}>
      {LINK_GROUPS.map((links) => (
        <RowGroup key={links[0].page}>
          {links.map(({ titleKey, icon, page }) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(titleKey)}
              onPress={() => openFilteredList(`/operator/${page}`, branchId)}
            />
          ))}
        </RowGroup>
      ))}
    </Section>
  );
}
