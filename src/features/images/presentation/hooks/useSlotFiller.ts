import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createSlotFiller, type SlotField, type SlotFiller } from '../../application/SlotFiller';
import { useUnsavedImages } from './useUnsavedImages';

/** Outlives a lock, as the form does. */
export function useSlotFiller<Values extends FieldValues, Output>(
  { getValues, setValue, getFieldState, trigger }: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>,
  { max, printCopy }: Pick<SlotField, 'max' | 'printCopy'>,
): SlotFiller {
  const services = useServices();
  const unsaved = useUnsavedImages();
  const field: SlotField = {
    max,
    printCopy,
    get: () => getValues(name),
    set(images) {
      setValue(name, images as FieldPathValue<Values, typeof name>, { shouldDirty: true });
      // An image can answer another field's error: a license needs a number or its front.
      const invalid = (Object.keys(getValues()) as FieldPath<Values>[]).filter((key) => getFieldState(key).invalid);
      if (invalid.length > 0) void trigger(invalid);
    },
  };
  return useKept(`slots ${name} ${max}`, () => createSlotFiller(services, field, unsaved));
}
