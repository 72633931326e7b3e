import { formatPhoneNumber } from '@chit/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Avatar, Button, IconButton, ListRow, ListScreen, Notice } from '../../ui';
import { AddOperatorSheet } from './AddOperatorSheet';
import { useOperators, type Operator } from './queries';
import { RemoveOperatorSheet } from './RemoveOperatorSheet';

export function OperatorListScreen() {
  const { t } = useTranslation();
  const query = useOperators();
  const operators = query.data?.items;
  const [isAdding, setIsAdding] = useState(false);
  const [operatorToRemove, setOperatorToRemove] = useState<Operator | null>(null);
  const isOnlyOperator = operators?.length === 1;

  return (
    <>
      <ListScreen
        title={t('operators.title')}
        query={{ ...query, data: operators }}
        layout="joined"
        header={isOnlyOperator && <Notice message={t('operators.secondNeeded')} />}
        getItemKey={({ id }) => id}
        renderItem={(operator) => (
          <OperatorRow
            operator={operator}
            onRemove={isOnlyOperator ? undefined : () => setOperatorToRemove(operator)}
          />
        )}
        empty={{ illustration: 'search', title: t('ui.noResults.title') }}
        footer={
          <Button
            icon={UserPlus}
            label={t('operators.add.title')}
            requiresConnection
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {isAdding && <AddOperatorSheet onClose={() => setIsAdding(false)} />}
      {operatorToRemove && (
        <RemoveOperatorSheet
          operator={operatorToRemove}
          onClose={() => setOperatorToRemove(null)}
        />
      )}
    </>
  );
}

function OperatorRow({ operator, onRemove }: { operator: Operator; onRemove?: () => void }) {
  const { t } = useTranslation();
  const isOwnRow = useCurrentUser().id === operator.id;
  const { name, email } = operator;
  const phone = formatPhoneNumber(operator.phone);
  const removeButton = onRemove && (
    <IconButton
      icon={UserMinus}
      color="danger"
      label={t('operators.remove.title', { name: name ?? phone })}
      onPress={onRemove}
    />
  );

  if (name === null) {
    return (
      <ListRow
        icon={UserRound}
        tone="neutral"
        title={phone}
        subtitle={t('operators.notSignedIn')}
        subtitleColor="warning"
        trailing={removeButton}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isOwnRow ? t('operators.ownName', { name }) : name}
      subtitle={`${phone}\n${email ?? t('operators.noEmail')}`}
      trailing={removeButton}
    />
  );
}
