import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, navigateBack, Notice, QueryScreen, SuccessView } from '../../../ui';
import { ContactButtons } from '../../subscribers/ContactButtons';
import { useSubscriber, type Subscriber } from '../../subscribers/queries';
import { SubscriberTickets } from '../../subscribers/SubscriberTickets';
import { HolderLinks } from './HolderLinks';
import { getMatchState } from './match-state';
import { MatchActions } from './MatchActions';
import { NameComparison } from './NameComparison';

/** Once the holder is matched, by any operator, her id resolves to the user who signs in. */
export function MatchScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useSubscriber(userId);

  function renderFooter(subscriber: Subscriber) {
    const { isImported, matchCandidate } = subscriber;
    if (!isImported) return <Button label={t('ui.actions.done')} onPress={navigateBack} />;
    if (matchCandidate?.kycState !== 'Verified') return null;
    return <MatchActions key={matchCandidate.id} holder={subscriber} candidate={matchCandidate} />;
  }

  return (
    <QueryScreen
      title={t('groupImports.match.title')}
      query={query}
      skeleton={['summary', 'notice', 'tabs', 'rows']}
      footer={renderFooter}
    >
      {(subscriber) => (
        <>
          {subscriber.isImported ? (
            <>
              <NameComparison holder={subscriber} />
              <Notice message={t(`groupImports.match.states.${getMatchState(subscriber)}`)} />
              <ContactButtons phone={subscriber.phone} />
              <HolderLinks holder={subscriber} />
            </>
          ) : (
            <SuccessView
              title={t('groupImports.match.done')}
              message={t('groupImports.match.doneMessage', { name: subscriber.name })}
            />
          )}
          <SubscriberTickets subscriber={subscriber} />
        </>
      )}
    </QueryScreen>
  );
}
