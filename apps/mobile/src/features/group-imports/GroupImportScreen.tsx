import { useState } from 'react';

import { ImportSuccess, type ImportedGroup } from './ImportSuccess';
import { PreviewStep } from './preview/PreviewStep';
import type { ImportTerms } from './queries';
import { SheetStep } from './sheet/SheetStep';
import { useSheetCheck } from './sheet/use-sheet-check';
import { TermsStep } from './terms/TermsStep';
import { useTermsForm } from './terms/use-terms-form';

/** Holds the state of all steps, so that going back loses neither the terms nor the sheet. */
export function GroupImportScreen() {
  const form = useTermsForm();
  const sheetCheck = useSheetCheck();
  const [terms, setTerms] = useState<ImportTerms | null>(null);
  const [importedGroup, setImportedGroup] = useState<ImportedGroup | null>(null);
  const { preview } = sheetCheck;

  function acceptTerms(newTerms: ImportTerms) {
    setTerms(newTerms);
    sheetCheck.repeatCheck(newTerms);
  }

  if (importedGroup !== null) return <ImportSuccess group={importedGroup} />;
  if (terms === null) return <TermsStep form={form} onSubmit={acceptTerms} />;
  if (preview.isSuccess && preview.data.group !== null) {
    return (
      <PreviewStep
        input={preview.variables.body}
        group={preview.data.group}
        onBack={preview.reset}
        onImported={setImportedGroup}
      />
    );
  }
  return <SheetStep terms={terms} sheetCheck={sheetCheck} onBack={() => setTerms(null)} />;
}
