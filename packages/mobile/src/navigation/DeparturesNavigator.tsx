// The Departures tab: the station list, and above it the open station's board.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useOpenStation } from '../hooks/stations/useOpenStation';
import { DepartureBoardScreen } from '../screens/departures/DepartureBoardScreen';
import { StationListScreen } from '../screens/departures/StationListScreen';
import type { DeparturesStackParamList } from '../screens/departures/types';
import type { TabScreenProps } from './types';

const Stack = createNativeStackNavigator<DeparturesStackParamList>();

export function DeparturesNavigator({
  route,
  navigation,
}: TabScreenProps<'Departures'>) {
  const { setOpenStation } = useOpenStation();
  const { stopId, stopName } = route.params ?? {};

  useEffect(() => {
    if (stopId) {
      setOpenStation({ stopId, stopName });
      // The tab bar passes a tab's parameters again on every press.
      navigation.setParams({ stopId: undefined, stopName: undefined });
    }
  }, [stopId, stopName, setOpenStation, navigation]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="StationList" component={StationListScreen} />
      <Stack.Screen
        name="DepartureBoard"
        component={DepartureBoardScreen}
        listeners={{ beforeRemove: () => setOpenStation(null) }}
      />
    </Stack.Navigator>
  );
}
