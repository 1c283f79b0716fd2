// The signed-in user's profile.
import type { User } from '../../services/generated';
import { profileApi } from '../../services/profileApi';

/** Returns undefined until the profile has loaded. */
export function useCurrentUser(): User | undefined {
  return profileApi.useGetProfileQuery().data;
}
