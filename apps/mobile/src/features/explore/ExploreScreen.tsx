import {
  MAXIMUM_CHIT_VALUE_PAISE,
  MINIMUM_CHIT_VALUE_PAISE,
  PLAN_TAGS,
  type PlanTag,
} from '@chit/domain';
import { formatLakhs } from '@chit/locales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { FilterTabs, ListScreen, RangeSlider, useDebouncedValue } from '../../ui';
import { OfferCard } from './OfferCard';
import { useOffers, type ValueRange } from './queries';
import { VacancyBanner } from './VacancyBanner';

const FULL_RANGE: ValueRange = [MINIMUM_CHIT_VALUE_PAISE, MAXIMUM_CHIT_VALUE_PAISE];
/** Most plans are small, so the stops are closer together at the low end. */
const VALUE_STOPS_PAISE = [
  MINIMUM_CHIT_VALUE_PAISE,
  3_00_000_00,
  5_00_000_00,
  10_00_000_00,
  15_00_000_00,
  25_00_000_00,
  50_00_000_00,
  MAXIMUM_CHIT_VALUE_PAISE,
];

export function ExploreScreen() {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const [tag, setTag] = useState<PlanTag>('Popular');
  const [range, setRange] = useState(FULL_RANGE);
  const offers = useOffers(tag, useDebouncedValue(range));
  const isFullRange = FULL_RANGE.every((valuePaise) => range.includes(valuePaise));

  return (
    <ListScreen
      large
      title={t('ui.tabs.explore')}
      query={offers}
      getItemKey={({ id }) => id}
      renderItem={(offer) => <OfferCard offer={offer} />}
      header={
        <>
          <FilterTabs
            options={PLAN_TAGS.map((value) => ({ value, label: t(`ui.planTag.${value}`) }))}
            value={tag}
            onChange={setTag}
          />
          <RangeSlider
            label={t('plans.terms.chitValue')}
            stops={VALUE_STOPS_PAISE}
            range={range}
            onChange={setRange}
            formatValue={(valuePaise) => formatLakhs(valuePaise, language)}
          />
          <VacancyBanner />
        </>
      }
      empty={{
        illustration: 'search',
        title: t('explore.empty.title'),
        message: t('explore.empty.message'),
        action: isFullRange
          ? undefined
          : { label: t('explore.empty.showAllValues'), onPress: () => setRange(FULL_RANGE) },
      }}
    />
  );
}
