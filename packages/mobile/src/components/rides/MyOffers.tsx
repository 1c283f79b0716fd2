// "My offers": unanswered requests first, then the driver's weekly series and offers.
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getShortName } from '../../helpers/rides';
import { formatWeekdays } from '../../helpers/weekdays';
import { useIsOffline } from '../../hooks/common/useConnection';
import {
  useBookingList,
  useOfferList,
  useSeriesList,
} from '../../hooks/rides/useRideLists';
import type { OfferSeries } from '../../services/generated';
import { Button, EmptyState, ListRow, Section } from '../common';
import { OfferCard } from './OfferCard';
import { RequestCard } from './RequestCard';
import { RideList } from './RideList';

function SeriesRow({ series }: { series: OfferSeries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departTime: time, returnTime } = series;
  const weekdays = formatWeekdays(series.weekdays, t('common.locale'));
  return (
    <ListRow
      icon={Repeat}
      iconTone="primary"
      title={
        returnTime
          ? t('rides.series.scheduleWithReturn', { weekdays, time, returnTime })
          : t('rides.series.schedule', { weekdays, time })
      }
      subtitle={`${getShortName(series.meetingPointName)} → ${getShortName(series.destinationName)}`}
      chevron
      divider={false}
      onPress={() => navigation.navigate('OfferRide', { seriesId: series.id })}
    />
  );
}

export function MyOffers({ onOfferRide }: { onOfferRide: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const offers = useOfferList('upcoming');
  const [showsPast, setShowsPast] = useState(false);
  const pastOffers = useOfferList('past', showsPast);
  const allSeries = useSeriesList();
  const bookings = useBookingList('driver', 'upcoming');
  const requests =
    bookings.items?.filter(({ state }) => state === 'requested') ?? [];
  const hasHeader = requests.length + allSeries.length > 0;

  const header = (
    <>
      {requests.length > 0 && (
        <Section title={t('rides.requests.title')} gap="md">
          {requests.map(booking => (
            <RequestCard
              key={booking.id}
              booking={booking}
              offer={booking.offer}
            />
          ))}
        </Section>
      )}
      {allSeries.length > 0 && (
        <Section title={t('rides.series.title')}>
          {allSeries.map(series => (
            <SeriesRow key={series.id} series={series} />
          ))}
        </Section>
      )}
    </>
  );

  return (
    <RideList
      header={hasHeader && header}
      title={hasHeader ? t('rides.upcoming') : undefined}
      list={offers}
      past={{
        list: showsPast ? pastOffers : undefined,
        onShow: () => setShowsPast(true),
      }}
      getKey={({ id }) => id}
      renderItem={offer => <OfferCard offer={offer} />}
      empty={
        <>
          <EmptyState
            icon={CarFront}
            title={t('rides.noOffers.title')}
            message={t('rides.noOffers.message')}
          />
          <Button
            label={t('rides.offerRide')}
            disabled={isOffline}
            onPress={onOfferRide}
          />
        </>
      }
      onRefresh={() => Promise.all([offers.refetch(), bookings.refetch()])}
    />
  );
}
