// The root stack: Sign-in, Onboarding, or the tabs and the screens that open above them.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/account/useSession';
import { useSignedInUser } from '../hooks/account/useSignedInUser';
import { RideSocketProvider } from '../hooks/rides/useRideSocket';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { RouteDetailScreen } from '../screens/plan/RouteDetailScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SavedPlaceScreen } from '../screens/profile/SavedPlaceScreen';
import { SupportScreen } from '../screens/profile/SupportScreen';
import { ChatScreen } from '../screens/rides/ChatScreen';
import { OfferRideScreen } from '../screens/rides/OfferRideScreen';
import { RideDetailScreen } from '../screens/rides/RideDetailScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { isRestored, isSignedIn } = useSession();
  const user = useSignedInUser(isSignedIn);
  if (!isRestored) {
    return null;
  }
  // The tabs do not wait for the profile: sign-in delivers it, and it is cached from then on.
  const needsOnboarding = user?.isOnboarded === false;
  return (
    <RideSocketProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
        {isSignedIn && needsOnboarding && (
          <Stack.Screen name="Onboarding">
            {() => <OnboardingScreen user={user} />}
          </Stack.Screen>
        )}
        {isSignedIn && !needsOnboarding && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
            <Stack.Screen
              name="RideDetail"
              component={RideDetailScreen}
              getId={({ params }) => params.offerId}
            />
            <Stack.Screen name="OfferRide" component={OfferRideScreen} />
            <Stack.Screen
              name="Chat"
              component={ChatScreen}
              getId={({ params }) => params.bookingId}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
          </>
        )}
      </Stack.Navigator>
    </RideSocketProvider>
  );
}
