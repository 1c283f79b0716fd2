// The user's tickets, newest first, with loading, empty and error states.
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSupportTickets } from '../../hooks/account/useSupport';
import { spacing } from '../../theme';
import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  ErrorState,
  SkeletonRows,
  useRefreshControl,
} from '../common';
import { TicketCard } from './TicketCard';

interface TicketListProps {
  header: ReactNode;
  onCreate: () => void;
}

export function TicketList({ header, onCreate }: TicketListProps) {
  const { t } = useTranslation();
  const {
    items: tickets,
    error,
    refetch,
    isFetching,
    loadMore,
    isLoadingMore,
  } = useSupportTickets();
  const refreshControl = useRefreshControl(refetch);
  const isStale = !!error && !!tickets?.length;

  const renderPlaceholder = () => {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return !tickets || isFetching ? (
      <SkeletonRows rowCount={3} />
    ) : (
      <EmptyState
        icon={Inbox}
        title={t('support.emptyTitle')}
        message={t('support.emptyMessage')}
        action={{ label: t('support.emptyAction'), onPress: onCreate }}
      />
    );
  };

  return (
    <FlatList
      data={tickets}
      renderItem={({ item }) => <TicketCard ticket={item} />}
      ListHeaderComponent={
        !!header || isStale ? (
          <Column gap="md">
            {header}
            {isStale && (
              <ErrorBanner tone="warning" error={error} onRetry={refetch} />
            )}
          </Column>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        loadMore && (
          <Button
            variant="plain"
            label={t('support.showOlder')}
            loading={isLoadingMore}
            onPress={loadMore}
          />
        )
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
