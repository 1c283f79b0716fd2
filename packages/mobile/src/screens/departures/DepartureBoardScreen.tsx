// A station's live departures, with its filter and favourite state.
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ProfileButton, Screen } from '../../components/common';
import { BoardTimeSheet } from '../../components/departures/BoardTimeSheet';
import { DepartureFilterBar } from '../../components/departures/DepartureFilterBar';
import { DepartureList } from '../../components/departures/DepartureList';
import { describeFilter } from '../../helpers/departureFilter';
import { splitStationName } from '../../helpers/stationName';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { useDepartureBoard } from '../../hooks/stations/useDepartureBoard';
import { useStationPreferences } from '../../hooks/stations/useStationPreferences';
import type { StationReference } from '../../store/departuresSlice';
import type { DeparturesScreenProps } from './types';

function StationBoard({
  stopId,
  stopName = '',
  onBack,
}: StationReference & { onBack: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [time, setTime] = useState<string>();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const { isFavorite, toggleFavorite, filter, setFilter, saveError } =
    useStationPreferences(stopId);
  const boardState = useDepartureBoard(stopId, filter, time);
  const { name, city } = splitStationName(boardState.stop?.name ?? stopName);

  return (
    <Screen
      scroll={false}
      title={name}
      subtitle={[city, describeFilter(filter, t)].filter(Boolean).join(' · ')}
      onBack={onBack}
      headerRight={
        <>
          <IconButton
            icon={Star}
            filled={isFavorite}
            color={isFavorite ? 'primary' : 'text'}
            label={t(
              isFavorite
                ? 'departures.removeFavorite'
                : 'departures.addFavorite'
            )}
            disabled={boardState.isOffline}
            onPress={toggleFavorite}
          />
          {!isCompact && <ProfileButton />}
        </>
      }
    >
      <DepartureFilterBar
        availableLines={boardState.availableLines}
        filter={filter}
        onFilterChange={setFilter}
        time={time}
        onTimePress={() => setIsTimeSheetOpen(true)}
      />
      <DepartureList
        // A new start time scrolls back to the top.
        key={time}
        {...boardState}
        saveError={saveError}
        onFilterChange={setFilter}
        onTimeChange={setTime}
        onChooseStation={onBack}
      />
      {isTimeSheetOpen && (
        <BoardTimeSheet
          time={time}
          onClose={() => setIsTimeSheetOpen(false)}
          onSelect={selectedTime => {
            setTime(selectedTime);
            setIsTimeSheetOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

export function DepartureBoardScreen({
  route,
  navigation,
}: DeparturesScreenProps<'DepartureBoard'>) {
  return (
    <StationBoard
      key={route.params.stopId}
      {...route.params}
      onBack={navigation.goBack}
    />
  );
}
