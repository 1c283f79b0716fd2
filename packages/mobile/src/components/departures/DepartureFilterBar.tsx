// The chips above the board: its start time, then vehicle kinds and lines.
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  listFilterOptions,
  toggleKind,
  toggleLine,
  type DepartureFilter,
} from '../../helpers/departureFilter';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { DepartureBoard } from '../../services/generated';
import { spacing } from '../../theme';
import { Chip, modeIcons } from '../common';

interface DepartureFilterBarProps {
  availableLines: DepartureBoard['availableLines'];
  filter: DepartureFilter;
  onFilterChange: (filter: DepartureFilter) => void;
  time?: string;
  onTimePress: () => void;
}

export function DepartureFilterBar({
  availableLines,
  filter,
  onFilterChange,
  time,
  onTimePress,
}: DepartureFilterBarProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const options = listFilterOptions(availableLines, filter);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        dropdown
        icon={Clock}
        label={
          time
            ? t('departures.fromTime', { time: formatTime(time) })
            : t('departures.now')
        }
        onPress={onTimePress}
      />
      {options.vehicleKinds.map(kind => (
        <Chip
          key={kind}
          icon={modeIcons[kind]}
          label={t(`common.modes.${kind}`)}
          selected={filter.vehicleKinds.includes(kind)}
          onPress={() => onFilterChange(toggleKind(filter, kind))}
        />
      ))}
      {options.lines.map(line => (
        <Chip
          key={line}
          label={line}
          aria-label={t('departures.lines', { count: 1, lines: line })}
          selected={filter.lines.includes(line)}
          onPress={() => onFilterChange(toggleLine(filter, line))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
