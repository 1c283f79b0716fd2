// Formatters for the active language.
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../../helpers/formatters';
import { getServerTime } from '../../services/serverClock';

// Constructing Intl formats is slow, so all components share one set per language.
const formattersByLocale = new Map<string, Formatters>();

function getFormatters(t: TFunction): Formatters {
  const locale = t('common.locale');
  const formatters =
    formattersByLocale.get(locale) ?? createFormatters(t, getServerTime);
  formattersByLocale.set(locale, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().t);
}
