import { ConsentStep } from './ConsentStep';
import { DetailsStep } from './DetailsStep';
import type { KycDraft } from './kyc-draft';
import { PhotoStep } from './PhotoStep';

interface KycFlowProps {
  draft: KycDraft;
  onChange: (draft: KycDraft) => void;
}

/** Shows the draft's step, or an earlier one whose photo the system has since deleted. */
export function KycFlow({ draft, onChange }: KycFlowProps) {
  const { step, details, document, selfie } = draft;
  const updateDraft = (changes: Partial<KycDraft>) => onChange({ ...draft, ...changes });

  if (step === 'details') {
    return (
      <DetailsStep
        details={details}
        onChange={(typedDetails) => updateDraft({ details: typedDetails })}
        onContinue={(validDetails) => updateDraft({ details: validDetails, step: 'document' })}
      />
    );
  }

  if (step === 'document' || document === null) {
    return (
      <PhotoStep
        key="document"
        subject="document"
        needsMasking={details.idType === 'Aadhaar'}
        photo={document}
        onCapture={(photo) => updateDraft({ document: photo, step: 'document' })}
        onBack={() => updateDraft({ step: 'details' })}
        onContinue={() => updateDraft({ step: 'selfie' })}
      />
    );
  }

  if (step === 'selfie' || selfie === null) {
    return (
      <PhotoStep
        key="selfie"
        subject="selfie"
        photo={selfie}
        onCapture={(photo) => updateDraft({ selfie: photo, step: 'selfie' })}
        onBack={() => updateDraft({ step: 'document' })}
        onContinue={() => updateDraft({ step: 'consent' })}
      />
    );
  }

  return (
    <ConsentStep
      details={details}
      photos={{ document, selfie }}
      onBack={() => updateDraft({ step: 'selfie' })}
    />
  );
}
