// Translates API errors by their code.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../helpers/apiError';
import { en } from '../../locales/en';

/** Returns a function that looks an error's code up in the `errors` of every feature's locale file. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error =>
      t(
        Object.keys(en).map(
          feature => `${feature}.errors.${getErrorCode(error)}`
        ),
        { defaultValue: t('common.errors.unexpected_error') }
      ),
    [t]
  );
}
