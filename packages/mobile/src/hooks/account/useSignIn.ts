// Runs the company sign-in: opens the system browser and redeems the code that returns by deep link.
import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceAdapters } from '../../adapters';
import { getErrorCode } from '../../helpers/apiError';
import { parseQuery } from '../../helpers/queryString';
import { SECOND_MS } from '../../helpers/time';
import { createProfileCacheAction } from '../../services/profileApi';
import { sessionApi } from '../../services/sessionApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signedIn } from '../../store/sessionSlice';
import { useIsInForeground } from '../common/useConnection';

type SignInStatus =
  | { step: 'idle' | 'pending' | 'browserOpening' | 'browserOpen' }
  | { step: 'failed'; errorCode: string };

const CALLBACK_PATH = 'auth/callback';
const INVITATION_PATH = 'sign-in';
/** Survives the app being closed while the browser is open. */
const EMAIL_STORAGE_KEY = 'signInEmail';
/** The app returns to the foreground shortly before its deep link arrives. */
const DEEP_LINK_TIMEOUT_MS = SECOND_MS;

/** Calls `suggestEmail` with the address of an invitation link or an interrupted sign-in. */
export function useSignIn(suggestEmail: (email: string) => void) {
  const dispatch = useAppDispatch();
  const { linking, tokenStorage, cacheStorage } = useDeviceAdapters();
  const isInForeground = useIsInForeground();
  const signOutReason = useAppSelector(state => state.session.signOutReason);
  const [createSignInRequest] = sessionApi.useCreateSignInRequestMutation();
  const [createSession] = sessionApi.useCreateSessionMutation();
  const [status, setStatus] = useState<SignInStatus>({ step: 'idle' });

  const reportFailure = (error: unknown): void =>
    setStatus({ step: 'failed', errorCode: getErrorCode(error) });

  const openCompanyLogin = async (email: string): Promise<void> => {
    setStatus({ step: 'pending' });
    const { authorizationUrl, verifier } = await createSignInRequest({
      email,
      redirectUri: linking.urlPrefix + CALLBACK_PATH,
    }).unwrap();
    await tokenStorage.setItem('signInVerifier', verifier);
    await cacheStorage.setItem(EMAIL_STORAGE_KEY, email);
    setStatus({ step: 'browserOpening' });
    await linking.openUrl(authorizationUrl);
  };

  const completeSignIn = async (query: URLSearchParams): Promise<void> => {
    const verifier = await tokenStorage.getItem('signInVerifier');
    // Without a verifier the link is stale: the launch URL is reported again after a sign-out.
    if (verifier === null) {
      return;
    }
    setStatus({ step: 'pending' });
    suggestEmail((await cacheStorage.getItem(EMAIL_STORAGE_KEY)) ?? '');
    const code = query.get('code');
    if (!code) {
      setStatus({ step: 'failed', errorCode: query.get('error') ?? '' });
      return;
    }
    const { token, user } = await createSession({ code, verifier }).unwrap();
    await tokenStorage.removeItem('signInVerifier');
    await cacheStorage.removeItem(EMAIL_STORAGE_KEY);
    dispatch(signedIn(token));
    dispatch(createProfileCacheAction(user));
  };

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url?.startsWith(linking.urlPrefix + CALLBACK_PATH)) {
      completeSignIn(parseQuery(url)).catch(reportFailure);
    } else if (url?.startsWith(linking.urlPrefix + INVITATION_PATH)) {
      suggestEmail(parseQuery(url).get('email') ?? '');
    }
  });

  useEffect(() => {
    void linking.getInitialUrl().then(url => handleUrl(url));
    return linking.subscribeToUrls(url => handleUrl(url));
  }, [linking]);

  // Closing the browser sends no deep link: the app only returns to the foreground.
  if (status.step === 'browserOpening' && !isInForeground) {
    setStatus({ step: 'browserOpen' });
  }
  const hasLeftBrowser = status.step === 'browserOpen' && isInForeground;
  useEffect(() => {
    if (!hasLeftBrowser) {
      return;
    }
    const timer = setTimeout(
      () => setStatus({ step: 'failed', errorCode: 'sign_in_cancelled' }),
      DEEP_LINK_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [hasLeftBrowser]);

  return {
    startSignIn: (email: string) =>
      openCompanyLogin(email).catch(reportFailure),
    clearError: () => status.step === 'failed' && setStatus({ step: 'idle' }),
    isPending: status.step === 'pending',
    error:
      status.step === 'failed'
        ? { code: status.errorCode, fields: [] }
        : undefined,
    hasSessionEnded: signOutReason === 'sessionEnded' && status.step === 'idle',
  };
}
