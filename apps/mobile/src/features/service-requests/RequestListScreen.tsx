import { SERVICE_REQUEST_TYPES } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage, useCurrentUser } from '../../session';
import { Chip, ListRow, ListScreen, Row, RowGroup, Text } from '../../ui';
import { describeSubject, isAwaitingRecipient } from './describe-request';
import { useRequests, type RequestSummary } from './queries';
import { REQUEST_TYPES } from './request-types';
import { RequestStateChip } from './RequestStateChip';

export function RequestListScreen() {
  const { t } = useTranslation();
  const query = useRequests();

  return (
    <ListScreen
      title={t('serviceRequests.title')}
      query={query}
      layout="joined"
      header={
        <>
          <RowGroup>
            {SERVICE_REQUEST_TYPES.map((type) => (
              <ListRow
                key={type}
                icon={REQUEST_TYPES[type].icon}
                title={t(`ui.serviceRequestType.${type}`)}
                subtitle={t(`serviceRequests.hints.${type}`)}
                onPress={() => router.push(REQUEST_TYPES[type].formPath)}
              />
            ))}
          </RowGroup>
          <Text role="heading" variant="heading">
            {t('serviceRequests.yourRequests')}
          </Text>
        </>
      }
      getItemKey={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} />}
      empty={{
        illustration: 'inbox',
        title: t('serviceRequests.empty.title'),
        message: t('serviceRequests.empty.message'),
      }}
    />
  );
}

function RequestRow({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const isRecipient = useCurrentUser().id !== request.userId;

  return (
    <ListRow
      icon={REQUEST_TYPES[request.type].icon}
      tone={request.closedAt === null ? 'warning' : 'neutral'}
      title={
        isRecipient
          ? t('serviceRequests.offerFrom', request)
          : t(`ui.serviceRequestType.${request.type}`)
      }
      subtitle={describeSubject(t, request)}
      onPress={() => router.push(`/service-requests/${request.id}`)}
    >
      <Row wrap>
        {isRecipient && isAwaitingRecipient(request) ? (
          <Chip tone="accent" label={t('serviceRequests.answerNeeded')} />
        ) : (
          <RequestStateChip request={request} />
        )}
        <Text variant="caption" color="textMuted">
          {formatDate(request.closedAt ?? request.createdAt, language)}
        </Text>
      </Row>
    </ListRow>
  );
}
