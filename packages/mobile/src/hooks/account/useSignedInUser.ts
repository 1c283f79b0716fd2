// The profile for the root navigator, which also exists while nobody is signed in.
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../../locales';
import type { User } from '../../services/generated';
import { profileApi } from '../../services/profileApi';
import { useIsOffline } from '../common/useConnection';

/** Also tells the server the app's language, in which it writes the user's e-mails. */
export function useSignedInUser(isSignedIn: boolean): User | undefined {
  const language = resolveLanguage(useTranslation().i18n.language);
  const isOffline = useIsOffline();
  const { currentData: user } = profileApi.useGetProfileQuery(
    isSignedIn ? undefined : skipToken
  );
  const [updatePreferences] = profileApi.useUpdatePreferencesMutation();

  const saveLanguage = useEffectEvent(() => {
    if (user && user.language !== language) {
      void updatePreferences({ language });
    }
  });
  useEffect(() => {
    if (!isOffline) {
      saveLanguage();
    }
  }, [user?.id, language, isOffline]);

  return user;
}
