// Tells why a connection no longer works, and offers the next one.
import { useTranslation } from 'react-i18next';
import type { PlannedTrip } from '../../helpers/routeSearch';
import type { ConnectionStatus } from '../../services/generated';
import { RouteSummary } from '../plan/RouteSummary';
import { Banner, Button, Card, Text } from '../common';

interface BrokenConnectionBannerProps {
  cause: Exclude<ConnectionStatus, 'feasible'>;
  alternative?: PlannedTrip;
  onOpenAlternative: (trip: PlannedTrip) => void;
  onShowAllRoutes: () => void;
}

export function BrokenConnectionBanner({
  cause,
  alternative,
  onOpenAlternative,
  onShowAllRoutes,
}: BrokenConnectionBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      title={t('routeDetail.broken.title')}
      message={t(`routeDetail.broken.${cause}`)}
    >
      {alternative ? (
        <Card
          testID="alternative-route"
          onPress={() => onOpenAlternative(alternative)}
        >
          <Text variant="section" color="primary">
            {t('routeDetail.broken.alternative')}
          </Text>
          <RouteSummary
            route={alternative.route}
            receivedAt={alternative.receivedAt}
          />
        </Card>
      ) : (
        <Button
          compact
          label={t('routeDetail.broken.noAlternative')}
          onPress={onShowAllRoutes}
        />
      )}
    </Banner>
  );
}
