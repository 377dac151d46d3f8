import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createFormControl, useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';

/**
 * A screen's one form. It outlives a lock, and a value set while the screen is unmounted is there on return.
 * `initial` is read once, so load the record before mounting the form.
 */
export function useScreenForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  initial: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = standardSchemaResolver<Input, unknown, Output>(schema);
  const { formControl } = useKept('form', () =>
    createFormControl<Input, unknown, Output>({ resolver, defaultValues: initial as DefaultValues<Input> }),
  );
  return useForm<Input, unknown, Output>({ formControl, resolver });
}
