import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod/v3';

const typedByFlow = new WeakMap<object, FieldValues>();

/** What is typed lasts as long as its flow, since a visit to a password manager easily outlasts the lock's minute. */
export function useFlowForm<Values extends FieldValues>(
  flow: object,
  schema: z.ZodType<Values, z.ZodTypeDef, Values>,
  initial: NoInfer<Values>,
) {
  const form = useForm<Values, unknown, Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: (typedByFlow.get(flow) ?? initial) as DefaultValues<Values>,
  });
  useEffect(() => () => void typedByFlow.set(flow, form.getValues()), [flow, form]);
  return form;
}
