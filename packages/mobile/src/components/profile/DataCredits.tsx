// Who publishes the region's data, and how long each timetable is valid.
import { useTranslation } from 'react-i18next';
import { useDataCredits } from '../../hooks/account/useProfile';
import {
  Column,
  ErrorState,
  ListRow,
  Section,
  SkeletonRows,
  Text,
} from '../common';

export function DataCredits() {
  const { t } = useTranslation();
  const { region, error, refetch } = useDataCredits();
  if (!region) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }
  // A date without a time is parsed as midnight UTC.
  const dateFormat = new Intl.DateTimeFormat(t('common.locale'), {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return (
    <>
      <Column>
        {region.credits.map(credit => (
          <Text key={credit} selectable>
            {credit}
          </Text>
        ))}
      </Column>
      <Section title={t('profile.credits.timetables')}>
        {region.feeds.map((feed, index) => (
          <ListRow
            key={index}
            title={feed.operatorNames.join(', ')}
            subtitle={t('profile.credits.validity', {
              start: dateFormat.format(Date.parse(feed.startDate)),
              end: dateFormat.format(Date.parse(feed.endDate)),
            })}
            divider={index < region.feeds.length - 1}
          />
        ))}
      </Section>
    </>
  );
}
