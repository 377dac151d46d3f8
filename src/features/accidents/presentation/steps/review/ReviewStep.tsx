import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';

import { ToggleField } from '@/components/form/ToggleField';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { countPeople } from '../../../domain/Party';
import { useObserved } from '../../hooks/useObserved';
import type { DraftProps } from '../../props';
import { ReviewSummary } from './ReviewSummary';

export function ReviewStep({ draft, sharedAt }: DraftProps & { sharedAt: string | null }) {
  const { t, format } = useLocalizer();
  const { control } = draft.form;
  const photos = useObserved(draft.photos).length;
  const [occurredAt, lat, people] = useWatch({ control, name: ['occurredAt', 'lat', 'witnesses'] });
  const witnesses = countPeople(people);
  const none = t('accidents.review.none');

  return (
    <>
      {!occurredAt && (
        <Banner
          variant="error"
          message={t('accidents.review.needsTime')}
          action={{ label: t('accidents.review.setTime'), onPress: () => draft.goTo('scene') }}
        />
      )}
      {!!sharedAt && (
        <Banner
          variant="success"
          icon="share-variant"
          message={t('accidents.review.lastShared', { time: format.dateTime(parseISO(sharedAt)) })}
        />
      )}
      <ReviewSummary draft={draft} />
      <RowGroup title={t('accidents.review.include')}>
        <ToggleField
          control={control}
          name="includePhotos"
          label={t('accidents.review.photos')}
          hint={photos ? t('accidents.photos.counted', { count: photos }) : none}
        />
        <ToggleField
          control={control}
          name="includeWitnesses"
          label={t('accidents.witnesses.heading')}
          hint={witnesses ? t('accidents.person.counted', { count: witnesses }) : none}
        />
        <ToggleField
          control={control}
          name="includeGps"
          label={t('accidents.review.gps')}
          hint={lat === null ? none : t('accidents.review.leftOut')}
        />
        <ToggleField
          control={control}
          name="includeMyIdentity"
          label={t('accidents.review.identity')}
          hint={t('accidents.review.leftOut')}
        />
      </RowGroup>
      <Banner message={t('accidents.review.disclaimer')} />
    </>
  );
}
