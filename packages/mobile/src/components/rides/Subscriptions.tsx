// "Tell me when a ride appears", and the list of the searches that it has saved.
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  useDeleteSubscription,
  useSearchSubscription,
  useSubscriptions,
  type RideSearch,
} from '../../hooks/rides/useRideSearch';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  IconButton,
  ListRow,
  Section,
} from '../common';

export function SubscribeButton({ search }: { search: RideSearch }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isSubscribed, subscribeToSearch, isLoading, error } =
    useSearchSubscription(search);
  if (isSubscribed) {
    return (
      <Banner
        tone="success"
        icon={BellRing}
        message={t('rides.subscriptions.created')}
      />
    );
  }
  return (
    <Column>
      <ErrorBanner error={error} />
      <Button
        icon={Bell}
        label={t('rides.subscriptions.create')}
        loading={isLoading}
        disabled={isOffline}
        onPress={subscribeToSearch}
      />
    </Column>
  );
}

export function SubscriptionList() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOffline = useIsOffline();
  const subscriptions = useSubscriptions();
  const [deleteSubscription, deletion] = useDeleteSubscription();
  if (subscriptions.length === 0) {
    return null;
  }
  return (
    <Section title={t('rides.subscriptions.title')}>
      {subscriptions.map(({ id, start, end, time, timeKind }, index) => {
        const formattedTime = formatDayAndTime(time);
        return (
          <ListRow
            key={id}
            icon={Bell}
            title={
              timeKind === 'arrive'
                ? t('rides.time.arrivePill', { time: formattedTime })
                : formattedTime
            }
            subtitle={`${start.name} → ${end.name}`}
            divider={index < subscriptions.length - 1}
            trailing={
              <IconButton
                icon={X}
                color="secondaryText"
                label={t('rides.subscriptions.remove', { time: formattedTime })}
                disabled={isOffline || deletion.isLoading}
                onPress={() => void deleteSubscription(id)}
              />
            }
          />
        );
      })}
      <ErrorBanner error={deletion.error} />
    </Section>
  );
}
