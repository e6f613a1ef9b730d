import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui';
import { useFieldErrorTranslator } from '@/hooks/use-field-error';

export type IdentifierFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

/** A field for an address, a username, a code or a password: left to right and never corrected. */
export function IdentifierField<Values extends FieldValues, Output>(
  props: IdentifierFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      direction="ltr"
      autoCapitalize="none"
      autoCorrect={false}
      translateError={useFieldErrorTranslator()}
      {...props}
    />
  );
}
