// A route's legs in order: walks as an icon with minutes, vehicles as coloured badges.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName } from '../../helpers/rides';
import {
  getLegKind,
  getLegMinutes,
  getSummaryLegs,
} from '../../helpers/routeLegs';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import type { Leg, Route } from '../../services/generated';
import { spacing } from '../../theme';
import { Icon, InlineIcon, LineBadge, modeIcons, Row, Text } from '../common';

interface LegBadgeProps {
  leg: Leg;
  /** For a route's only leg, whose duration the summary already shows. */
  showsDistance?: boolean;
}

export function LegBadge({ leg, showsDistance }: LegBadgeProps) {
  const { t } = useTranslation();
  const { formatDuration, formatDistance } = useFormatters();
  const kind = getLegKind(leg);
  const duration = formatDuration(getLegMinutes(leg));
  const distance = showsDistance
    ? formatDistance(leg.distanceMeters)
    : undefined;
  if (kind === 'walk') {
    return (
      <Row
        gap="none"
        accessible
        role="img"
        aria-label={t('routeDetail.walk', { duration })}
      >
        <InlineIcon icon={modeIcons.walk} size={16} color="walk" />
        <Text variant="secondary" tabular style={styles.walkMinutes}>
          {distance ?? getLegMinutes(leg)}
        </Text>
      </Row>
    );
  }
  const name =
    leg.lineName ??
    (leg.ride && getFirstName(leg.ride.driverName)) ??
    distance ??
    duration;
  return <LineBadge name={name} kind={kind} color={leg.transit?.color} />;
}

export function LegChain({ route }: { route: Route }) {
  // Without the chevrons, a chain of three vehicles fits one line of a small phone.
  const isCompact = useIsCompactLayout();
  const legs = getSummaryLegs(route);
  return (
    <Row
      wrap
      gap="none"
      style={[styles.chain, isCompact && styles.compactChain]}
    >
      {legs.map((leg, index) => (
        <Row
          key={index}
          gap="none"
          testID={`leg-${leg.mode}`}
          style={styles.leg}
        >
          <LegBadge leg={leg} showsDistance={legs.length === 1} />
          {!isCompact && index < legs.length - 1 && (
            <Icon icon={ChevronRight} size={12} color="strongBorder" />
          )}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chain: { rowGap: spacing.sm, columnGap: 2 },
  compactChain: { columnGap: 6 },
  leg: { maxWidth: '100%', minHeight: 26, gap: 2 },
  walkMinutes: { marginLeft: 2 },
});
