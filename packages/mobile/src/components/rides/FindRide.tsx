// "Find a ride": the offers that match the user's commute.
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  useMatches,
  type RideSearchState,
} from '../../hooks/rides/useRideSearch';
import { spacing } from '../../theme';
import { Chip, EmptyState, Row } from '../common';
import { SearchTimeSheet } from '../plan/SearchTimeSheet';
import { MatchCard } from './MatchCard';
import { RideList } from './RideList';
import { SubscribeButton, SubscriptionList } from './Subscriptions';

function SearchControls({ state }: { state: RideSearchState }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { time } = state;
  return (
    <Row wrap gap="none" style={styles.controls}>
      {(['toWork', 'toHome'] as const).map(direction => (
        <Chip
          key={direction}
          role="radio"
          label={t(`rides.directions.${direction}`)}
          selected={direction === state.direction}
          onPress={() => state.setDirection(direction)}
        />
      ))}
      {time && (
        <Chip
          dropdown
          testID="ride-time"
          icon={Clock}
          label={
            time.kind === 'arrive'
              ? t('rides.time.arrivePill', { time: formatTime(time.at) })
              : formatTime(time.at)
          }
          onPress={() => setIsPickingTime(true)}
        />
      )}
      {time && isPickingTime && (
        <SearchTimeSheet
          time={time}
          kindLabels={{
            depart: t('rides.time.depart'),
            arrive: t('rides.time.arrive'),
          }}
          onSubmit={selectedTime => {
            state.setTime(selectedTime);
            setIsPickingTime(false);
          }}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </Row>
  );
}

export function FindRide({ state }: { state: RideSearchState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { search, missingPlace } = state;
  const matches = useMatches(search);
  const list = search ? matches : { ...state, items: undefined };
  const hasNoSeat = matches.items?.every(
    ({ offer }) =>
      offer.availability === 'full' || offer.availability === 'closed'
  );

  if (missingPlace) {
    return (
      <EmptyState
        icon={MapPin}
        title={t('rides.missingPlace.title')}
        message={t('rides.missingPlace.message')}
        action={{
          label: t(`rides.missingPlace.${missingPlace}`),
          onPress: () =>
            navigation.navigate('SavedPlace', { role: missingPlace }),
        }}
      />
    );
  }
  return (
    <RideList
      header={<SearchControls state={state} />}
      list={list}
      getKey={({ offer }) => offer.id}
      renderItem={match =>
        search ? (
          <MatchCard match={match} from={search.from} to={search.to} />
        ) : null
      }
      empty={
        <EmptyState
          icon={CarFront}
          title={t('rides.noMatches.title')}
          message={t('rides.noMatches.message')}
        />
      }
      footer={
        <>
          {search && hasNoSeat && (
            <SubscribeButton key={search.time.at} search={search} />
          )}
          <SubscriptionList />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: spacing.sm, marginTop: -spacing.xs },
});
