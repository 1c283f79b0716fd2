// A search field with suggestions: current location, saved and recent places, then search results.
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Waypoint } from '../../helpers/waypoint';
import { useSavedPlaces } from '../../hooks/account/useSavedPlaces';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import {
  MIN_QUERY_LENGTH,
  usePlaceSearch,
} from '../../hooks/plan/usePlaceSearch';
import { useRecentPlaces } from '../../hooks/plan/useRecentPlaces';
import { spacing } from '../../theme';
import {
  Column,
  EmptyState,
  ErrorState,
  SearchField,
  Section,
  SkeletonRows,
} from '../common';
import { CurrentLocationRow } from './CurrentLocationRow';
import { WaypointList } from './WaypointList';

export interface PlaceSearchProps {
  onSelect: (waypoint: Waypoint) => void;
  showsCurrentLocation?: boolean;
  /** False also keeps the selection out of the recent places, for choosing a place to save. */
  showsSavedPlaces?: boolean;
  /** Replaces the default suggestions, and leaves the keyboard closed so that they stay in view. */
  suggestions?: ReactNode;
}

function Suggestions({
  onSelect,
  showsCurrentLocation = true,
  showsSavedPlaces,
}: PlaceSearchProps) {
  const { t } = useTranslation();
  const { all: allSavedPlaces } = useSavedPlaces();
  const { recentPlaces } = useRecentPlaces();
  const savedPlaces = showsSavedPlaces ? allSavedPlaces : [];
  return (
    <>
      {showsCurrentLocation && <CurrentLocationRow onSelect={onSelect} />}
      {savedPlaces.length > 0 && (
        <Section title={t('placeSearch.savedPlaces')}>
          <WaypointList waypoints={savedPlaces} onSelect={onSelect} />
        </Section>
      )}
      {recentPlaces.length > 0 && (
        <Section title={t('placeSearch.recent')}>
          <WaypointList waypoints={recentPlaces} onSelect={onSelect} />
        </Section>
      )}
      {savedPlaces.length + recentPlaces.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('placeSearch.hintTitle')}
          message={t('placeSearch.hintMessage')}
        />
      )}
    </>
  );
}

interface SearchResultsProps extends Pick<PlaceSearchProps, 'onSelect'> {
  query: string;
  /** The field's text is ahead of the debounced `query`. */
  isTyping: boolean;
}

function SearchResults({ query, isTyping, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const { results, isFetching, error, refetch } = usePlaceSearch(query);
  const isSearching = isTyping || isFetching;
  if (error && !isSearching) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (results.length > 0) {
    return <WaypointList waypoints={results} onSelect={onSelect} />;
  }
  return isSearching ? (
    <SkeletonRows />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('placeSearch.noResults', { query })}
      message={t('placeSearch.noResultsHint')}
    />
  );
}

/** Fills its parent and scrolls by itself. */
export function PlaceSearch({
  onSelect,
  showsCurrentLocation,
  showsSavedPlaces = true,
  suggestions,
}: PlaceSearchProps) {
  const { t } = useTranslation();
  const { addRecentPlace } = useRecentPlaces();
  const [text, setText] = useState('');
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query);

  const selectWaypoint = (waypoint: Waypoint): void => {
    if (
      showsSavedPlaces &&
      (waypoint.kind === 'address' || waypoint.kind === 'station')
    ) {
      addRecentPlace(waypoint);
    }
    onSelect(waypoint);
  };

  return (
    <Column fill gap="none">
      <Column style={styles.field}>
        <SearchField
          autoFocus={!suggestions}
          placeholder={t('placeSearch.placeholder')}
          value={text}
          onChangeText={setText}
        />
      </Column>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {query.length >= MIN_QUERY_LENGTH ? (
          <SearchResults
            query={debouncedQuery}
            isTyping={query !== debouncedQuery}
            onSelect={selectWaypoint}
          />
        ) : (
          (suggestions ?? (
            <Suggestions
              onSelect={selectWaypoint}
              showsCurrentLocation={showsCurrentLocation}
              showsSavedPlaces={showsSavedPlaces}
            />
          ))
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
