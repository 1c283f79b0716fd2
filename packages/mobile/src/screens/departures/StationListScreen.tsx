// Chooses a station by search, or from the favourite, recent and nearby ones.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ProfileButton, Screen, SearchField } from '../../components/common';
import { StationSearchResults } from '../../components/stations/StationSearchResults';
import { StationSuggestions } from '../../components/stations/StationSuggestions';
import { MIN_QUERY_LENGTH } from '../../hooks/plan/usePlaceSearch';
import { useOpenStation } from '../../hooks/stations/useOpenStation';
import type { Stop } from '../../services/generated';
import { spacing } from '../../theme';
import type { DeparturesScreenProps } from './types';

export function StationListScreen({
  navigation,
}: DeparturesScreenProps<'StationList'>) {
  const { t } = useTranslation();
  const { openStation, setOpenStation } = useOpenStation();
  const [text, setText] = useState('');
  const query = text.trim();

  // The stored station drives navigation, so a restart and the Map tab open the board the same way.
  useEffect(() => {
    if (openStation) {
      navigation.navigate('DepartureBoard', openStation);
    }
  }, [openStation, navigation]);

  const selectStation = ({ id, name }: Stop): void => {
    Keyboard.dismiss();
    setText('');
    setOpenStation({ stopId: id, stopName: name });
  };

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Departures')}
      headerRight={<ProfileButton />}
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('departures.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {query.length >= MIN_QUERY_LENGTH ? (
        <StationSearchResults query={query} onSelect={selectStation} />
      ) : (
        <StationSuggestions onSelect={selectStation} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
