// The user's tickets, newest first, with loading, empty and error states.
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSupportTickets } from '../../hooks/useSupport';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  ErrorState,
  SkeletonRows,
} from '../common';
import { TicketCard } from './TicketCard';

export function TicketList({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {
    tickets,
    error,
    refetch,
    isFetching,
    loadOlderTickets,
    isLoadingOlderTickets,
  } = useSupportTickets();
  if (error && !tickets?.length) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!tickets || (tickets.length === 0 && isFetching)) {
    return <SkeletonRows rowCount={3} />;
  }
  if (tickets.length === 0) {
    return (
      <EmptyState
        icon={Inbox}
        title={t('support.emptyTitle')}
        message={t('support.emptyMessage')}
        action={{ label: t('support.emptyAction'), onPress: onCreate }}
      />
    );
  }
  return (
    <Column gap="md">
      {error && (
        <Banner tone="warning" message={getErrorMessage(error)}>
          <Button
            compact
            variant="plain"
            label={t('common.retry')}
            onPress={refetch}
          />
        </Banner>
      )}
      {tickets.map(ticket => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {loadOlderTickets && (
        <Button
          variant="plain"
          label={t('support.showOlder')}
          loading={isLoadingOlderTickets}
          onPress={loadOlderTickets}
        />
      )}
    </Column>
  );
}
