import { toBusinessDate } from '@chit/domain';
import { describeAlert, formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Chip, ListRow, Row, Text } from '../../ui';
import { ALERT_APPEARANCES } from './alert-appearances';
import type { Alert } from './queries';

interface AlertRowProps {
  alert: Alert;
  /** The current business date. */
  today: string;
  onPress: () => void;
}

export function AlertRow({ alert, today, onPress }: AlertRowProps) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { createdAt } = alert;
  const { title, body } = describeAlert(t, alert);
  const { icon, tone } = ALERT_APPEARANCES[alert.kind];
  const isUnread = alert.readAt === null;

  return (
    <ListRow
      icon={icon}
      tone={isUnread ? tone : 'neutral'}
      title={title}
      subtitle={body}
      chevron={false}
      onPress={onPress}
    >
      <Row wrap justify="between">
        <Text variant="label" color="textMuted">
          {toBusinessDate(new Date(createdAt)) === today
            ? t('alerts.todayAt', { createdAt })
            : formatDate(createdAt, language, 'dateTime')}
        </Text>
        {isUnread && <Chip tone="primary" label={t('alerts.unread')} />}
      </Row>
    </ListRow>
  );
}
