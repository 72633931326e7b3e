import { EmptyState, type EmptyStateProps } from './EmptyState';

type BlockedStateProps = Omit<EmptyStateProps, 'illustration'> & { message: string };

/** Says in `message` why the user cannot continue, and offers the remedy as `action`. */
export function BlockedState(props: BlockedStateProps) {
  return <EmptyState illustration="shield" {...props} />;
}
