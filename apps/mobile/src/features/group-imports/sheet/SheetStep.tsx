import { usePreventRemove } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device';
import { Button, Screen, useToast } from '../../../ui';
import type { ImportTerms } from '../queries';
import { CheckStatus } from './CheckStatus';
import { ProblemList } from './ProblemList';
import { SheetGuide } from './SheetGuide';
import type { SheetCheck } from './use-sheet-check';

interface SheetStepProps {
  terms: ImportTerms;
  sheetCheck: SheetCheck;
  onBack: () => void;
}

export function SheetStep({ terms, sheetCheck, onBack }: SheetStepProps) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const toast = useToast();
  const problems = sheetCheck.preview.data?.problems;
  usePreventRemove(true, onBack);

  function pickSheet() {
    files.pickFile('spreadsheet').then((file) => {
      if (file !== null) sheetCheck.checkFile(terms, file);
    }, toast.showError);
  }

  return (
    <Screen
      title={t('groupImports.title')}
      subtitle={t('groupImports.steps.sheet')}
      onBack={onBack}
      footer={
        <Button
          icon={FileUp}
          label={t(
            sheetCheck.upload.isIdle
              ? 'groupImports.sheet.choose'
              : 'groupImports.sheet.chooseAgain',
          )}
          requiresConnection
          busy={sheetCheck.isPending}
          onPress={pickSheet}
        />
      }
    >
      <CheckStatus
        sheetCheck={sheetCheck}
        onRetry={() => sheetCheck.repeatCheck(terms)}
        onEditTerms={onBack}
      />
      {problems ? (
        <ProblemList problems={problems} terms={terms} onEditTerms={onBack} />
      ) : (
        <SheetGuide terms={terms} />
      )}
    </Screen>
  );
}
