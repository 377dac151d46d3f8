import { WhenLoaded } from '@/components/ui/WhenLoaded';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useDocumentFormStartQuery } from '../../application/documentsApi';
import { DocumentForm } from '../components/DocumentForm';

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const query = useDocumentFormStartQuery(route.params);
  // A tapped reminder can point this screen at another document, which must get a form of its own.
  return (
    <WhenLoaded title="documents.form.loadingTitle" query={{ ...query, data: query.currentData }}>
      {(start) => <DocumentForm key={JSON.stringify(route.params)} {...start} />}
    </WhenLoaded>
  );
}
