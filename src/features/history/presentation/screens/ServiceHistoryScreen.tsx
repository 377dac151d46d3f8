import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { PlateBadge } from '@/components/ui/PlateBadge';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { EmptySection } from '@/src/features/maintenance/presentation/components/EmptySection';
import { odometerText } from '@/src/features/maintenance/presentation/wording';
import { vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import { dotted } from '@/src/shared/dotted';

import { useHistoryOutlineQuery } from '../../application/historyApi';
import { DEFAULT_PARTS, HISTORY_PARTS } from '../../domain/History';

const LOOKS = {
  receipts: { icon: 'paperclip', tone: 'blue' },
  costs: { icon: 'cash', tone: 'green' },
  notes: { icon: 'text', tone: 'purple' },
} as const;

export function ServiceHistoryScreen({ route, navigation }: ScreenProps<'ServiceHistory'>) {
  const { vehicleId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const query = useHistoryOutlineQuery(vehicleId);
  const [parts, setParts] = useState(DEFAULT_PARTS);
  const preview = () => navigation.navigate('ServiceHistoryPreview', { vehicleId, parts });

  return (
    <Screen
      header={<BarHeader title={t('history.title')} />}
      footer={!!query.data?.serviceCount && <Button label={t('history.preview')} onPress={preview} />}
    >
      <QueryView query={query}>
        {({ vehicle, mileage, serviceCount }) =>
          serviceCount === 0 ? (
            <EmptySection vehicleId={vehicleId} section="service" />
          ) : (
            <>
              <ListCard
                {...vehicleLook(vehicle)}
                title={vehicleTitle(vehicle)}
                subtitle={dotted(
                  t('history.services', { count: serviceCount }),
                  odometerText(localizer, mileage, vehicle.unit),
                )}
                trailing={<PlateBadge plate={vehicle.plate} />}
              />
              <RowGroup title={t('history.include')}>
                {HISTORY_PARTS.map((part) => (
                  <ToggleRow
                    key={part}
                    {...LOOKS[part]}
                    title={t(`history.parts.${part}.title`)}
                    subtitle={t(`history.parts.${part}.about`)}
                    value={parts[part]}
                    onChange={(included) => setParts({ ...parts, [part]: included })}
                  />
                ))}
              </RowGroup>
              <Banner message={t('history.noPapers')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
