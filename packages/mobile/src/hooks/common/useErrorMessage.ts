// Translates API errors by their code.
import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../helpers/apiError';
import { en } from '../../locales/en';

/** Looks the code of `error` up in the `errors` of every feature's locale file. */
export function getErrorKey(error: unknown): ParseKeys {
  const code = getErrorCode(error);
  const [feature] =
    Object.entries(en).find(
      ([, texts]) => 'errors' in texts && code in texts.errors
    ) ?? [];
  return feature
    ? (`${feature}.errors.${code}` as ParseKeys)
    : 'common.errors.unexpected_error';
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => t(getErrorKey(error)), [t]);
}
