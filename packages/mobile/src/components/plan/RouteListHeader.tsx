// The banners above a search's results, and its loading, empty and error states.
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorCode, isApiError } from '../../helpers/apiError';
import { ALL_MODES, type RouteSearch } from '../../helpers/routeSearch';
import { useIsOffline } from '../../hooks/common/useConnection';
import type { RouteResults } from '../../hooks/plan/useRouteResults';
import { spacing } from '../../theme';
import {
  Banner,
  Card,
  Column,
  EmptyState,
  ErrorBanner,
  ErrorState,
  OfflineBanner,
  SkeletonGroup,
} from '../common';
import type { Endpoint } from './EndpointDot';
import { RouteSkeleton } from './RouteSkeleton';

interface RouteListHeaderProps {
  search: RouteSearch;
  results: RouteResults;
  /** The default start is still being determined. */
  isLocating: boolean;
  onEdit: (field: Endpoint | 'time') => void;
  onWidenFilter: () => void;
}

function LoadingRoutes() {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <RouteSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function NoRoutes({ search, onEdit, onWidenFilter }: RouteListHeaderProps) {
  const { t } = useTranslation();
  const canWiden = search.modes?.length !== ALL_MODES.length;
  return (
    <EmptyState
      icon={RouteOff}
      title={t('plan.noRoutes')}
      message={t(canWiden ? 'plan.noRoutesHint' : 'plan.noRoutesAtAllHint')}
      action={
        canWiden
          ? { label: t('plan.widenFilter'), onPress: onWidenFilter }
          : { label: t('plan.changeTime'), onPress: () => onEdit('time') }
      }
    />
  );
}

function SearchFailure({
  results: { error, refetch },
  onEdit,
}: RouteListHeaderProps) {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'outside_service_area') {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  const endpoint =
    isApiError(error) && error.fields[0]?.field === 'from' ? 'from' : 'to';
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('common.errors.outside_service_area')}
      message={t('plan.outsideHint')}
      action={{
        label: t(`plan.change.${endpoint}`),
        onPress: () => onEdit(endpoint),
      }}
    />
  );
}

export function RouteListHeader(props: RouteListHeaderProps) {
  const { search, results, isLocating, onEdit } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { from, to } = search;
  const { plan, routes, error } = results;

  if (!from || !to) {
    const endpoint = to ? 'from' : 'to';
    return to && isLocating ? (
      <LoadingRoutes />
    ) : (
      <EmptyState
        icon={MapPin}
        title={t(`plan.choose.${endpoint}`)}
        message={t('plan.chooseHint')}
        action={{
          label: t('plan.searchAddress'),
          onPress: () => onEdit(endpoint),
        }}
      />
    );
  }
  if (search.modes?.length === 0) {
    return <NoRoutes {...props} />;
  }
  if (!plan) {
    return error ? <SearchFailure {...props} /> : <LoadingRoutes />;
  }

  const { notices, receivedAt } = plan;
  const operators = notices.map(notice => notice.operatorName).join(', ');
  const hasBanner = isOffline || !!error || notices.length > 0;
  return (
    <Column style={hasBanner && styles.banners}>
      {isOffline && <OfflineBanner updatedAt={receivedAt} />}
      {!isOffline && <ErrorBanner error={error} onRetry={results.refetch} />}
      {notices.length > 0 && (
        <Banner
          tone="warning"
          message={t('plan.coverageNotice', { operators })}
        />
      )}
      {routes.length === 0 && <NoRoutes {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({ banners: { paddingBottom: spacing.sm } });
