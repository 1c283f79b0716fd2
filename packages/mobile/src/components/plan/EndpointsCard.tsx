// The floating card with the editable start and destination.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RouteSearch } from '../../helpers/routeSearch';
import { getWaypointName } from '../../helpers/waypoint';
import {
  createStyles,
  MAX_HEADING_FONT_SCALE,
  floatingShadow,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { Column, Divider, IconButton, Text, Touchable } from '../common';
import { EndpointDot, type Endpoint } from './EndpointDot';

interface EndpointsCardProps {
  search: RouteSearch;
  onEdit: (endpoint: Endpoint) => void;
  onSwap: () => void;
  onClose: () => void;
}

export function EndpointsCard({
  search,
  onEdit,
  onSwap,
  onClose,
}: EndpointsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderEndpoint = (endpoint: Endpoint) => {
    const waypoint = search[endpoint];
    const name = waypoint
      ? getWaypointName(waypoint, t)
      : t(`plan.choose.${endpoint}`);
    return (
      <Touchable
        role="button"
        aria-label={`${t(`plan.${endpoint}`)}: ${name}`}
        onPress={() => onEdit(endpoint)}
        style={styles.endpoint}
      >
        <EndpointDot endpoint={endpoint} />
        <Text
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          style={styles.name}
        >
          <Text
            variant="bodyStrong"
            color={waypoint ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {name}
          </Text>
          {!!waypoint?.address && (
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            >{` · ${waypoint.address}`}</Text>
          )}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label={t('plan.closeSearch')}
        onPress={onClose}
      />
      <Column gap="none" fill>
        {renderEndpoint('from')}
        <View style={styles.divider}>
          <Divider />
        </View>
        {renderEndpoint('to')}
      </Column>
      <IconButton
        icon={ArrowUpDown}
        label={t('plan.swap')}
        color="primary"
        disabled={!search.from || !search.to}
        onPress={onSwap}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
  endpoint: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  divider: { marginLeft: 26 },
}));
