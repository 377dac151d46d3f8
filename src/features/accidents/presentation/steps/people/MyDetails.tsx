import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Fold } from '@/components/ui/Fold';
import { ListCard } from '@/components/ui/ListCard';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { isBlank } from '../../../domain/Party';
import { TextFields } from '../../components/TextFields';
import type { DraftProps } from '../../props';

const FIELDS = ['myName', 'myPhone', 'myEmail', 'myAddress', 'myLicenseNo'] as const;

export function MyDetails({ draft }: DraftProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const [cardIsEmpty, setCardIsEmpty] = useState(false);

  function showCard() {
    const { myName, myPhone, ownPlate, ownInsurer, ownPolicyNo } = draft.form.getValues();
    const card = { name: myName, phone: myPhone, plate: ownPlate, insurer: ownInsurer, policyNo: ownPolicyNo };
    const empty = Object.values(card).every(isBlank);
    setCardIsEmpty(empty);
    if (!empty) navigation.navigate('ExchangeCard', card);
  }

  return (
    <>
      <ListCard
        icon="card-account-details"
        tone="blue"
        title={t('accidents.exchange.show')}
        subtitle={t('accidents.exchange.holds')}
        onPress={showCard}
      />
      <Fold label={t('accidents.me.details')} open={cardIsEmpty}>
        {cardIsEmpty && <Banner message={t('accidents.exchange.empty')} />}
        <TextFields control={draft.form.control} names={FIELDS} />
      </Fold>
    </>
  );
}
