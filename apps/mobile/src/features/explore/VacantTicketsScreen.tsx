import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, ListScreen, Notice } from '../../ui';
import { OfferHeading } from './OfferHeading';
import { useVacancies, type Vacancy } from './queries';
import { useJoinAction } from './use-join-action';
import { useJoinBlockers } from './use-join-blockers';
import { VacancyDetails } from './VacancyDetails';

export function VacantTicketsScreen() {
  const { t } = useTranslation();
  const vacancies = useVacancies();
  const [blocker] = useJoinBlockers();

  return (
    <ListScreen
      title={t('explore.vacancies.title')}
      subtitle={t('explore.vacancies.benefit')}
      query={vacancies}
      getItemKey={({ id }) => id}
      renderItem={(vacancy) => <VacancyCard vacancy={vacancy} />}
      header={blocker && <Notice {...blocker} />}
      empty={{
        illustration: 'coinCircle',
        title: t('explore.vacancies.emptyTitle'),
        message: t('explore.vacancies.emptyMessage'),
        action: { label: t('explore.seePlans'), onPress: () => router.dismissTo('/explore') },
      }}
    />
  );
}

function VacancyCard({ vacancy }: { vacancy: Vacancy }) {
  const { t } = useTranslation();
  const joinAction = useJoinAction(vacancy.id);

  return (
    <Card>
      <OfferHeading caption={`${vacancy.planName} · ${vacancy.branchName}`} offer={vacancy} />
      <VacancyDetails vacancy={vacancy} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('explore.vacancies.planDetails')}
          onPress={() => router.push(`/plans/${vacancy.id}`)}
        />
        <Button {...joinAction} />
      </ButtonRow>
    </Card>
  );
}
