// The virtualized list of the Rides tab, with its loading, error, empty and paging states.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { PagedList } from '../../hooks/common/usePagedList';
import { spacing } from '../../theme';
import {
  Button,
  Card,
  Column,
  ErrorState,
  SkeletonGroup,
  Text,
  useRefreshControl,
} from '../common';
import { RideOfflineBanner } from './RideOfflineBanner';
import { RideSkeleton } from './RideSkeleton';

interface RideSection<Item> {
  title?: string;
  list: Pick<PagedList<Item>, 'items' | 'error' | 'refetch'> &
    Partial<PagedList<Item>>;
  empty: ReactNode;
}

interface RideListProps<Item> extends RideSection<Item> {
  renderItem: (item: Item) => ReactElement | null;
  getKey: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Past rides, which follow on request. `list` is undefined until `onShow` was called. */
  past?: { list: PagedList<Item> | undefined; onShow: () => void };
  /** Defaults to reloading `list`. */
  onRefresh?: () => Promise<unknown>;
}

function SectionStatus<Item>({
  list: { items, error, refetch, loadMore, isLoadingMore },
  empty,
}: RideSection<Item>) {
  const { t } = useTranslation();
  if (!items) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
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
    return (
      <Column gap="lg" style={styles.item}>
        {empty}
      </Column>
    );
  }
  return (
    loadMore && (
      <Button
        variant="plain"
        label={t('rides.showMore')}
        loading={isLoadingMore}
        onPress={loadMore}
      />
    )
  );
}

export function RideList<Item>({
  renderItem,
  getKey,
  header,
  footer,
  past,
  onRefresh,
  ...mainSection
}: RideListProps<Item>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(
    onRefresh ?? mainSection.list.refetch
  );
  const sections: RideSection<Item>[] = [mainSection];
  if (past?.list) {
    sections.push({
      title: t('rides.past'),
      list: past.list,
      empty: <Text color="secondaryText">{t('rides.noPast')}</Text>,
    });
  }
  return (
    <SectionList
      sections={sections.map(section => ({
        ...section,
        data: section.list.items ?? [],
      }))}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      renderSectionHeader={({ section: { title } }) =>
        title ? (
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
        ) : null
      }
      renderSectionFooter={({ section: { list, empty } }) => (
        <SectionStatus list={list} empty={empty} />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <Column gap="lg" style={(!!header || isOffline) && styles.item}>
          <RideOfflineBanner />
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="lg">
          {footer}
          {past && !past.list && mainSection.list.items && (
            <Button
              compact
              variant="plain"
              label={t('rides.showPast')}
              onPress={past.onShow}
            />
          )}
        </Column>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  item: { paddingBottom: spacing.md },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
