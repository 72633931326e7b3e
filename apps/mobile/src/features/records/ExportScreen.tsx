import { EXPORT_TYPES } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { ExportForm } from './ExportForm';

export function ExportScreen() {
  const parameters = useLocalSearchParams<{
    exportType: string;
    groupId?: string;
    groupCode?: string;
  }>();
  const { groupId: id, groupCode: code } = parameters;
  const exportType = EXPORT_TYPES.find((type) => type === parameters.exportType);
  if (exportType === undefined) return <NotFoundScreen />;

  return (
    <ExportForm exportType={exportType} initialGroup={id && code ? { id, code } : undefined} />
  );
}
