// The screens inside the Departures tab.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StationReference } from '../../store/departuresSlice';

export type DeparturesStackParamList = {
  StationList: undefined;
  DepartureBoard: StationReference;
};

export type DeparturesScreenProps<Name extends keyof DeparturesStackParamList> =
  NativeStackScreenProps<DeparturesStackParamList, Name>;
