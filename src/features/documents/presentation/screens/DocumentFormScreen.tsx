import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useDocumentFormStartQuery } from '../../application/documentsApi';
import { DocumentForm } from '../components/DocumentForm';

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { t } = useLocalizer();
  const query = useDocumentFormStartQuery(route.params);
  // A tapped reminder can point this screen at another document, which must get a form of its own.
  if (query.currentData) return <DocumentForm key={JSON.stringify(route.params)} {...query.currentData} />;
  return (
    <Screen header={<BarHeader title={t('documents.form.loadingTitle')} />}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
