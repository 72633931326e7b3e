import { RowGroup } from '../../ui';
import { SubscriberLinkRow } from '../subscribers/SubscriberLinkRow';
import type { Recipient } from './payee';

export function RecipientRow({ recipient: { userId, userName, phone } }: { recipient: Recipient }) {
  if (userId === null || phone === null) return null;

  return (
    <RowGroup>
      <SubscriberLinkRow user={{ id: userId, name: userName, phone }} />
    </RowGroup>
  );
}
