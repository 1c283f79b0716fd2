// The row that selects the device's position, and explains when there is none.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeviceAdapters } from '../../adapters';
import { createCurrentLocation, type Waypoint } from '../../helpers/waypoint';
import { useDeviceLocation } from '../../hooks/common/useDeviceLocation';
import { Banner, ListRow } from '../common';
import { waypointIcons } from './waypointIcons';

export function CurrentLocationRow({
  onSelect,
}: {
  onSelect: (waypoint: Waypoint) => void;
}) {
  const { t } = useTranslation();

  const { linking } = useDeviceAdapters();
  const { permission, position, requestLocation } = useDeviceLocation();
  const [status, setStatus] = useState<'idle' | 'locating' | 'failed'>('idle');

  const selectCurrentLocation = async (): Promise<void> => {
    setStatus('locating');
    const location = await requestLocation();
    setStatus(location.position ? 'idle' : 'failed');
    if (location.position) {
      onSelect(createCurrentLocation(location.position, t));
    }
  };

  const hasFailed = status === 'failed' && !position;
  if (hasFailed && permission === 'denied') {
    return (
      <Banner
        message={t('placeSearch.locationDenied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void linking.openAppSettings(),
        }}
      />
    );
  }
  return (
    <ListRow
      icon={waypointIcons.currentLocation}
      iconTone="primary"
      title={t('placeSearch.currentLocation')}
      subtitle={hasFailed ? t('placeSearch.locationUnavailable') : undefined}
      trailing={status === 'locating' && <ActivityIndicator />}
      divider={false}
      onPress={() => void selectCurrentLocation()}
    />
  );
}
