import { EXPORT_TYPES } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { EXPORT_ICONS } from './export-icons';

/** With a group's id and code, each export starts with that group selected. */
export function ExportLinks(groupParameters: { groupId?: string; groupCode?: string }) {
  const { t } = useTranslation();

  return (
    <Section title={t('records.exports.title')}>
      <RowGroup>
        {EXPORT_TYPES.map((exportType) => (
          <ListRow
            key={exportType}
            icon={EXPORT_ICONS[exportType]}
            title={t(`records.exports.${exportType}.title`)}
            subtitle={t(`records.exports.${exportType}.hint`)}
            onPress={() =>
              router.push({ pathname: `/operator/records/${exportType}`, params: groupParameters })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
