// The same driver's return trip and next ride, each one tap away.
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { useFollowUps, useRequestFollowUp } from '../../hooks/rides/useRide';
import type { FollowUp } from '../../services/generated';
import { Button, ErrorBanner, ListRow, Section } from '../common';
import { AvailabilityBadge } from '../rides/StatusBadges';

const ICONS = { returnTrip: Undo2, nextRide: Repeat };

function FollowUpRow({
  bookingId,
  followUp: { kind, offerId, pickupAt, availability },
}: {
  bookingId: string;
  followUp: FollowUp;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const isOffline = useIsOffline();
  const isCompact = useIsCompactLayout();
  const [requestFollowUp, request] = useRequestFollowUp();
  const isBookable = availability === 'bookable';
  return (
    <>
      <ListRow
        testID={`follow-up-${kind}`}
        icon={isCompact ? undefined : ICONS[kind]}
        title={t(`rideDetail.followUps.${kind}`)}
        subtitle={formatDayAndTime(pickupAt)}
        divider={false}
        value={<AvailabilityBadge availability={availability} />}
        onPress={
          isBookable
            ? undefined
            : () => navigation.navigate('RideDetail', { offerId })
        }
        trailing={
          isBookable && (
            <Button
              compact
              variant="secondary"
              label={t('rideDetail.followUps.request')}
              loading={request.isLoading || request.isSuccess}
              disabled={isOffline}
              onPress={() => void requestFollowUp({ bookingId, kind })}
            />
          )
        }
      />
      <ErrorBanner error={request.error} />
    </>
  );
}

export function FollowUps({
  bookingId,
  driverName,
}: {
  bookingId: string;
  driverName: string;
}) {
  const { t } = useTranslation();
  const followUps = useFollowUps(bookingId);
  if (followUps.length === 0) {
    return null;
  }
  return (
    <Section title={t('rideDetail.followUps.title', { name: driverName })}>
      {followUps.map(followUp => (
        <FollowUpRow
          key={`${followUp.offerId}:${followUp.availability}`}
          bookingId={bookingId}
          followUp={followUp}
        />
      ))}
    </Section>
  );
}
