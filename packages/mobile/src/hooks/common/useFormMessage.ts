// A form stores its messages untranslated, so that they follow a change of language.
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

const SEPARATOR = ':';

/** Encodes a translation `key` and its `limit` as a string, the only message type that zod has. */
export function encodeFormMessage(key: ParseKeys, limit?: number): string {
  return [key, limit].join(SEPARATOR);
}

/** Translates a result of `encodeFormMessage`. Any other `message` gives the general text. */
export function useFormMessage(
  message: string | undefined
): string | undefined {
  const { t } = useTranslation();
  if (message === undefined) {
    return undefined;
  }
  const [key = '', limit] = message.split(SEPARATOR);
  return t(key, { limit, defaultValue: t('common.errors.invalid_input') });
}
