import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  InstalmentStateChip,
  ListRow,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
  TicketBadge,
} from '../../../ui';
import { getStoredFilePath, openDocument } from '../../documents';
import type { Surety } from '../queries';
import { GuarantorRow } from './GuarantorRow';

interface SuretyDetailsProps {
  surety: Surety;
  remainingLiabilityPaise: number;
}

export function SuretyDetails({ surety, remainingLiabilityPaise }: SuretyDetailsProps) {
  const { t } = useTranslation();
  const { description, pledgedTicket } = surety;

  return (
    <Section
      title={t('prizes.review.title')}
      description={t('prizes.review.liability', { remainingLiabilityPaise })}
      trailing={<Chip tone="primary" label={t(`ui.suretyType.${surety.type}`)} />}
    >
      <RowGroup>
        {description !== null && (
          <Stack padding="lg">
            <Text>{description}</Text>
          </Stack>
        )}
        {surety.guarantors.map((guarantor) => (
          <GuarantorRow key={guarantor.phone} {...guarantor} />
        ))}
        {pledgedTicket && (
          <ListRow
            leading={<TicketBadge ticketNumber={pledgedTicket.ticketNumber} />}
            title={t('chits.groupTicket', pledgedTicket)}
            subtitle={t('prizes.surety.ticketValue', pledgedTicket)}
            onPress={() => router.push(`/operator/memberships/${pledgedTicket.membershipId}`)}
          >
            {pledgedTicket.isOverdue && (
              <Row>
                <InstalmentStateChip state="Overdue" />
              </Row>
            )}
          </ListRow>
        )}
        {surety.documents.map(({ fileId, contentType }, index) => {
          const title = t('prizes.surety.document', { number: index + 1 });
          return (
            <ListRow
              key={fileId}
              icon={contentType === 'application/pdf' ? FileText : FileImage}
              tone="info"
              title={title}
              onPress={() => openDocument({ path: getStoredFilePath(fileId), title })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
