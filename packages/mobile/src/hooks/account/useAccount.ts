// Signing out and deleting the account.
import { profileApi } from '../../services/profileApi';
import { sessionApi } from '../../services/sessionApi';
import { useAppDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const [endSession, { isLoading }] = sessionApi.useEndSessionMutation();
  return {
    isSigningOut: isLoading,
    /** Also succeeds offline: the token is deleted from the phone in any case. */
    async signOut(): Promise<void> {
      await endSession();
      dispatch(signedOut());
    },
  };
}

export function useAccountDeletion() {
  const dispatch = useAppDispatch();
  const [requestDeletion, { isLoading, error, reset }] =
    profileApi.useDeleteAccountMutation();
  return {
    isDeleting: isLoading,
    error,
    clearError: reset,
    async deleteAccount(): Promise<void> {
      const result = await requestDeletion();
      if (!result.error) {
        dispatch(signedOut());
      }
    },
  };
}
