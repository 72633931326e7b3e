import { Skeleton } from '../../ui';
import { HeldTicketCard, useChits } from '../chits';

/** Shows no error of its own: the payment list under it leads to the same payments. */
export function HeldTickets() {
  const { data, isLoading } = useChits();
  if (isLoading) return <Skeleton shapes={['ticket']} />;

  return data?.heldTickets.map((ticket) => <HeldTicketCard key={ticket.id} ticket={ticket} />);
}
