import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { fieldsDroppedBy, type DocumentInput } from '../../domain/documentForm';
import { typeLabel } from '../../domain/labels';
import type { DocumentType } from '../../domain/VaultDocument';
import { DOCUMENT_LOOKS } from '../documentLook';
import { DocumentHeading } from './DocumentHeading';

interface TypeFieldProps {
  form: UseFormReturn<DocumentInput>;
  types: DocumentType[];
  vehicle: Vehicle;
}

/** Says what a new document is and whose, and lets the driver change the former. */
export function TypeField({ form, types, vehicle }: TypeFieldProps) {
  const { t } = useLocalizer();
  const [choosing, setChoosing] = useState(false);
  const [chosen, images] = useWatch({ control: form.control, name: ['type', 'images'] });
  // A license's front and back do not fit the other kinds' slots, nor the reverse.
  const offered = types.filter((type) => images.length === 0 || (type === 'license') === (chosen === 'license'));

  function choose(type: DocumentType) {
    fieldsDroppedBy(type).forEach((name) => form.setValue(name, '', { shouldDirty: true }));
    form.setValue('type', type);
    setChoosing(false);
  }

  return (
    <>
      <DocumentHeading
        type={chosen}
        vehicle={vehicle}
        title={t(typeLabel(chosen))}
        label={t('documents.form.type', { type: t(typeLabel(chosen)) })}
        trailing={offered.length > 1 && <Icon name="chevron-down" />}
        onPress={offered.length > 1 ? () => setChoosing(true) : undefined}
      />
      <Sheet visible={choosing} title={t('documents.whichKind')} onClose={() => setChoosing(false)}>
        {offered.map((type) => (
          <SheetOption
            key={type}
            {...DOCUMENT_LOOKS[type]}
            title={t(typeLabel(type))}
            selected={type === chosen}
            onPress={() => choose(type)}
          />
        ))}
      </Sheet>
    </>
  );
}
