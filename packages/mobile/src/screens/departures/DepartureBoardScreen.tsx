// A station's live departures, with its filter and favourite state.
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ProfileButton, Screen } from '../../components/common';
import { BoardTimeSheet } from '../../components/departures/BoardTimeSheet';
import { DepartureFilterBar } from '../../components/departures/DepartureFilterBar';
import { DepartureList } from '../../components/departures/DepartureList';
import { splitStationName } from '../../helpers/stationName';
import { useDepartureBoard } from '../../hooks/useDepartureBoard';
import { useStationPreferences } from '../../hooks/useStationPreferences';
import type { StationReference } from '../../store/departuresSlice';
import type { DeparturesScreenProps } from './types';

function StationBoard({
  stopId,
  stopName = '',
  onBack,
}: StationReference & { onBack: () => void }) {
  const { t } = useTranslation();
  const [time, setTime] = useState<string>();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const boardState = useDepartureBoard(stopId, time);
  const { isFavorite, toggleFavorite, filter, setFilter, saveError } =
    useStationPreferences(stopId);
  const { name, city } = splitStationName(
    boardState.board?.stop.name ?? stopName
  );

  return (
    <Screen
      scroll={false}
      title={name}
      subtitle={city}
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
          <ProfileButton />
        </>
      }
    >
      <DepartureFilterBar
        departures={boardState.board?.departures ?? []}
        filter={filter}
        onFilterChange={setFilter}
        time={time}
        onTimePress={() => setIsTimeSheetOpen(true)}
      />
      <DepartureList
        // A new start time scrolls back to the top.
        key={time}
        {...boardState}
        filter={filter}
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
