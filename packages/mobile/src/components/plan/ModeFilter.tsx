// One toggle per travel mode, each with that mode's best time.
import { useTranslation } from 'react-i18next';
import { ALL_MODES, toggleMode } from '../../helpers/routeSearch';
import { useFormatters } from '../../hooks/useFormatters';
import type { BestDurations, Mode } from '../../services/generated';
import { createStyles, radii } from '../../theme';
import { Icon, modeIcons, Row, Text, Touchable } from '../common';

interface ModeFilterProps {
  modes: Mode[];
  bestDurations?: BestDurations;
  onChange: (modes: Mode[]) => void;
}

/** "1 h 45 min" is too wide for a fifth of a small screen, so it becomes "1:45 h". */
function formatShortDuration(minutes: number): string {
  return minutes < 100
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')} h`;
}

export function ModeFilter({
  modes,
  bestDurations,
  onChange,
}: ModeFilterProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const placeholder = bestDurations ? '–' : '…';
  return (
    <Row gap="none" style={styles.row}>
      {ALL_MODES.map(mode => {
        const isSelected = modes.includes(mode);
        const color = isSelected ? 'primary' : 'secondaryText';
        const minutes = bestDurations?.[mode];
        const duration =
          typeof minutes === 'number' ? formatDuration(minutes) : undefined;
        const description = bestDurations
          ? `, ${duration ?? t('plan.noRouteForMode')}`
          : '';
        return (
          <Touchable
            key={mode}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`common.modes.${mode}`) + description}
            accessibilityHint={t('plan.modeHint')}
            onPress={() => onChange(toggleMode(modes, mode))}
            onLongPress={() => onChange([mode])}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon icon={modeIcons[mode]} color={color} />
            <Text
              variant="caption"
              color={color}
              tabular
              centered
              maxFontSizeMultiplier={1.4}
              style={styles.duration}
            >
              {typeof minutes === 'number'
                ? formatShortDuration(minutes)
                : placeholder}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'stretch', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.primarySurface,
    backgroundColor: colors.primarySurface,
  },
  duration: { fontSize: 12, lineHeight: 16 },
}));
