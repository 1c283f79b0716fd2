// The screens and their parameters.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RideTarget } from '../helpers/rides';
import type { PlannedTrip, RouteSearch } from '../helpers/routeSearch';
import type { Waypoint } from '../helpers/waypoint';
import type { OfferFormSource } from '../hooks/rides/useOfferForm';

/** Values that replace those of the current search. */
export type PlanPreset = Partial<RouteSearch>;

export interface OfferPrefill {
  origin: Waypoint;
  destination: Waypoint;
  departAt: string;
}

export type RidesSection = 'find' | 'bookings' | 'offers';

export type TabParamList = {
  Plan: PlanPreset | undefined;
  Map: undefined;
  Departures: { stopId: string; stopName?: string } | undefined;
  Rides: { section: RidesSection } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RouteDetail: PlannedTrip;
  Profile: undefined;
  SavedPlace: { placeId?: string; role?: 'home' | 'work' };
  Support: undefined;
  RideDetail: RideTarget;
  OfferRide: OfferFormSource | undefined;
  Chat: { bookingId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  // React Navigation reads the default type of useNavigation from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
