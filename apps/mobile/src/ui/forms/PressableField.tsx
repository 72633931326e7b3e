import type { ReactNode } from 'react';
import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form';

import { FieldLayout, type FieldProps } from './FieldLayout';
import { FocusTarget } from './FocusTarget';

type ControlProps<Values extends FieldValues> = Pick<
  ControllerRenderProps<Values>,
  'value' | 'onChange'
> & { invalid: boolean };

interface PressableFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  label?: string;
  children: (controlProps: ControlProps<Values>) => ReactNode;
}

/** Connects a control that has no text input to its form, with a label, a hint and an error. */
export function PressableField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  children,
}: PressableFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name });

  return (
    <FocusTarget ref={ref}>
      <FieldLayout label={label} hint={hint} error={error?.message}>
        {children({ value, onChange, invalid })}
      </FieldLayout>
    </FocusTarget>
  );
}
