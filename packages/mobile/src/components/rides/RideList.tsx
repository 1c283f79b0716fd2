// The frame and the loading, error and paging states that the lists of the Rides tab share.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import type { PagedList } from '../../hooks/useRideLists';
import { radii, spacing } from '../../theme';
import {
  Button,
  Card,
  Column,
  ErrorState,
  Row,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../common';
import { RideOfflineBanner } from './RideOfflineBanner';

export function RideListFrame({
  onRefresh,
  children,
}: {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />
      }
    >
      <RideOfflineBanner />
      {children}
    </ScrollView>
  );
}

export function RideSkeleton() {
  return (
    <Column gap="lg">
      <Row gap="md">
        <Skeleton width={40} height={40} radius={radii.full} />
        <Column fill>
          <Skeleton width="50%" height={14} />
          <Skeleton width="30%" height={10} />
        </Column>
      </Row>
      <Skeleton width="80%" />
      <Skeleton width="65%" />
    </Column>
  );
}

interface RideCardsProps<Item> {
  list: Pick<PagedList<Item>, 'items' | 'error' | 'reload'> &
    Partial<PagedList<Item>>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
}

export function RideCards<Item>({
  list: { items, error, reload, loadMore, isLoadingMore },
  renderItem,
  empty,
}: RideCardsProps<Item>) {
  const { t } = useTranslation();
  if (!items) {
    return error ? (
      <ErrorState error={error} onRetry={() => void reload()} />
    ) : (
      <SkeletonGroup>
        <Card>
          <RideSkeleton />
        </Card>
        <Card>
          <RideSkeleton />
        </Card>
      </SkeletonGroup>
    );
  }
  if (items.length === 0) {
    return empty;
  }
  return (
    <Column gap="md">
      {items.map(renderItem)}
      {loadMore && (
        <Button
          variant="plain"
          label={t('rides.showMore')}
          loading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </Column>
  );
}

export function NoPastRides() {
  const { t } = useTranslation();
  return <Text color="secondaryText">{t('rides.noPast')}</Text>;
}

/** Mounts `children`, and so loads them, only on request. */
export function PastRides({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return isShown ? (
    <Section title={t('rides.past')} gap="md">
      {children}
    </Section>
  ) : (
    <Button
      compact
      variant="plain"
      label={t('rides.showPast')}
      onPress={() => setIsShown(true)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
