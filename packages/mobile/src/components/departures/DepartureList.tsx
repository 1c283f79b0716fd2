// The board's banners and rows, with its loading, empty and error states.
import Funnel from 'lucide-react-native/icons/funnel';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { isApiError } from '../../helpers/apiError';
import {
  EMPTY_FILTER,
  type DepartureFilter,
} from '../../helpers/departureFilter';
import { getNextPageTime } from '../../helpers/departureRows';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { useDepartureBoard } from '../../hooks/stations/useDepartureBoard';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  ErrorState,
  OfflineBanner,
  Text,
  useRefreshControl,
} from '../common';
import { DepartureListItem } from './DepartureListItem';
import { DepartureSkeleton } from './DepartureSkeleton';
import { DisruptionBanner } from './DisruptionBanner';

interface DepartureListProps extends ReturnType<typeof useDepartureBoard> {
  /** The failure of the last attempt to save the favourite. */
  saveError: unknown;
  onFilterChange: (filter: DepartureFilter) => void;
  onTimeChange: (time: string) => void;
  onChooseStation: () => void;
}

function BoardBanners({
  board,
  error,
  isOffline,
  saveError,
}: DepartureListProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!board) {
    return null;
  }
  return (
    <Column style={styles.banners}>
      {isOffline && <OfflineBanner updatedAt={board.generatedAt} />}
      {!isOffline && (
        <ErrorBanner
          tone="neutral"
          title={t('departures.refreshFailed', {
            time: formatTime(board.generatedAt),
          })}
          error={error}
        />
      )}
      <ErrorBanner title={t('departures.favoriteFailed')} error={saveError} />
      <DisruptionBanner alerts={board.alerts} />
      {board.notices.map(({ operatorName }) => (
        <Banner
          key={operatorName}
          message={t('departures.uncoveredOperator', { operatorName })}
        />
      ))}
    </Column>
  );
}

function BoardPlaceholder({
  board,
  isFiltered,
  error,
  refetch,
  onFilterChange,
  onChooseStation,
}: DepartureListProps) {
  const { t } = useTranslation();
  const chooseStationAction = {
    label: t('departures.otherStation'),
    onPress: onChooseStation,
  };
  if (!board && isApiError(error) && error.status === 404) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('departures.stationGone')}
        action={chooseStationAction}
      />
    );
  }
  if (!board) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <DepartureSkeleton />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon={Funnel}
      title={t('departures.noMatches')}
      action={{
        label: t('departures.showAll'),
        onPress: () => onFilterChange(EMPTY_FILTER),
      }}
    />
  ) : (
    <EmptyState
      icon={Moon}
      title={t('departures.noDepartures')}
      message={t('departures.noDeparturesHint')}
      action={chooseStationAction}
    />
  );
}

function BoardFooter({ board, isOffline, onTimeChange }: DepartureListProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!board || isOffline) {
    return null;
  }
  const nextPageTime = getNextPageTime(board.departures);
  return (
    <Column gap="md" style={styles.footer}>
      {nextPageTime !== undefined && (
        <Button
          compact
          variant="secondary"
          label={t('departures.later')}
          onPress={() => onTimeChange(nextPageTime)}
        />
      )}
      <Text variant="secondary" centered>
        {t('departures.updated', { time: formatTime(board.generatedAt) })}
      </Text>
    </Column>
  );
}

export function DepartureList(props: DepartureListProps) {
  const { rows, refetch } = props;
  const refreshControl = useRefreshControl(refetch);
  return (
    <FlatList
      data={rows}
      keyExtractor={({ departure }) => departure.id}
      renderItem={({ item }) => <DepartureListItem row={item} />}
      initialNumToRender={12}
      ListHeaderComponent={<BoardBanners {...props} />}
      ListEmptyComponent={<BoardPlaceholder {...props} />}
      ListFooterComponent={<BoardFooter {...props} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  banners: { paddingTop: spacing.xs },
  footer: { paddingTop: spacing.lg },
});
