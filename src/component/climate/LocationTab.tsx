import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { resolveDevicePosition } from '../../api/climate/resolveLocation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useServices } from '../common/useServices';
import { ClimateCard } from './ClimateCard';
import { type LocationCallbacks, useLocationRequest } from './useLocationRequest';

export function LocationTab(callbacks: LocationCallbacks): ReactElement {
  const { t } = useLocalizer();
  const services = useServices();
  const { isRunning, run } = useLocationRequest(callbacks);
  return (
    <ScrollContent>
      <Card>
        <Text role="heading" variant="heading">
          {t('climate.location.title')}
        </Text>
        <Text color="secondaryText">{t('climate.location.message')}</Text>
        <Button
          label={t(isRunning ? 'climate.location.locating' : 'climate.location.action')}
          icon={LocateFixed}
          isBusy={isRunning}
          onPress={() => run(() => resolveDevicePosition(services))}
        />
      </Card>
      <ClimateCard />
    </ScrollContent>
  );
}
