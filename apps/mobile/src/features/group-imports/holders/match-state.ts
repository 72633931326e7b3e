import type { Subscriber } from '../../subscribers/queries';

export function getMatchState({ matchCandidate }: Subscriber) {
  if (matchCandidate === null) return 'noAccount';
  if (matchCandidate.kycState !== 'Verified') return 'unverified';
  return matchCandidate.isDismissed ? 'dismissed' : 'waiting';
}
