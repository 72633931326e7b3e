import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FileUploadField } from '../../documents';
import type { SuretyControl } from './use-surety-form';

/** One upload field for each document so far, and an empty one until the limit is reached. */
export function DocumentFields({ control, hint }: { control: SuretyControl; hint: string }) {
  const { t } = useTranslation();
  const documents = useWatch({ control, name: 'documents' });
  const usedCount = documents.map(({ fileId }) => fileId !== '').lastIndexOf(true) + 1;

  return documents
    .slice(0, usedCount + 1)
    .map((_, index) => (
      <FileUploadField
        key={index}
        control={control}
        name={`documents.${index}.fileId`}
        purpose="SuretyDocument"
        label={t('prizes.surety.document', { number: index + 1 })}
        hint={index === 0 ? hint : t('prizes.surety.optional')}
      />
    ));
}
