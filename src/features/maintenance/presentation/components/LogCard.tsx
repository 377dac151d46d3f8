import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import type { DistanceUnit } from '@/src/shared/distance';
import { dotted } from '@/src/shared/dotted';

import type { ListedReading, LogRow } from '../../application/logApi';
import { ENTRY_LOOKS } from '../serviceLook';
import { costText, economyText, odometerText, quantityText, spoken } from '../wording';
import { Amount } from './Amount';
import { ServiceItem } from './ServiceItem';

export function LogCard({ entry, unit }: { entry: LogRow; unit: DistanceUnit }) {
  if ('serviceType' in entry) return <ServiceItem as={ListCard} service={entry} unit={unit} dayLength="short" />;
  return <ReadingCard reading={entry} unit={unit} />;
}

function ReadingCard({ reading, unit }: { reading: ListedReading; unit: DistanceUnit }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const navigation = useAppNavigation();
  const { id, vehicleId, date, stretch, note } = reading;
  const kind = reading.fuelUnit ? 'fillUp' : 'reading';
  const title = odometerText(localizer, reading.odometer, unit) ?? t(`maintenance.${kind}.name`);
  const fuel = [quantityText(localizer, reading), stretch && economyText(localizer, stretch, unit)];
  const cost = costText(localizer, reading);
  const subtitle = dotted(format.day(date, 'short'), ...fuel);
  return (
    <ListCard
      {...ENTRY_LOOKS[kind]}
      title={title}
      subtitle={subtitle}
      label={spoken(title, subtitle, cost, note)}
      trailing={cost && <Amount text={cost} />}
      onPress={() => navigation.navigate('ReadingForm', { vehicleId, readingId: id })}
    >
      {!!note && (
        <AppText variant="meta" color="secondary" numberOfLines={2}>
          {note}
        </AppText>
      )}
    </ListCard>
  );
}
