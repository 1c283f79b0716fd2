// One toggle per travel mode, each with that mode's best time.
import { useTranslation } from 'react-i18next';
import { ALL_MODES, toggleMode } from '../../helpers/routeSearch';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { BestDurations, Mode } from '../../services/generated';
import { createStyles, MAX_HEADING_FONT_SCALE, radii } from '../../theme';
import { Icon, modeIcons, Row, Text, Touchable } from '../common';

interface ModeFilterProps {
  modes: Mode[];
  bestDurations?: BestDurations;
  hasFailed: boolean;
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
  hasFailed,
  onChange,
}: ModeFilterProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();

  const describeBestTime = (
    mode: Mode
  ): { text: string; spokenText?: string } => {
    const minutes = bestDurations?.[mode];
    if (typeof minutes === 'number') {
      return {
        text: formatShortDuration(minutes),
        spokenText: formatDuration(minutes),
      };
    }
    // The server searches for rides only while they are selected.
    if (mode === 'ride' && !modes.includes(mode)) {
      return { text: t('plan.rideMode') };
    }
    return bestDurations
      ? { text: '–', spokenText: t('plan.noRouteForMode') }
      : { text: hasFailed ? '–' : '…' };
  };

  return (
    <Row gap="none" style={styles.row}>
      {ALL_MODES.map(mode => {
        const isSelected = modes.includes(mode);
        const color = isSelected ? 'primary' : 'secondaryText';
        const name = t(`common.modes.${mode}`);
        const { text, spokenText } = describeBestTime(mode);
        return (
          <Touchable
            key={mode}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={spokenText ? `${name}, ${spokenText}` : name}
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
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              adjustsFontSizeToFit
              style={styles.duration}
            >
              {text}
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
    flexGrow: 1,
    flexBasis: 0,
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
