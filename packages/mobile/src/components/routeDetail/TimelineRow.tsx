// The three columns of every timeline row: time, line and content.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  createStyles,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';

/** A colour for a vehicle's solid line, or `dotted` for walking and waiting. */
export type LineStyle = { color: string } | 'dotted';

interface TimelineRowProps {
  time?: ReactNode;
  /** For a stop: the line that leads to its dot. */
  lineAbove?: LineStyle;
  /** Fills the row, or for a stop leads away from its dot. */
  line?: LineStyle;
  dot?: { color: string; isMinor?: boolean };
  children: ReactNode;
}

/** Times and stop names share a line, where long names would otherwise break mid-word. */
export const MAX_STOP_FONT_SCALE = 1.5;

const TIME_COLUMN_WIDTH = 48;
const LINE_COLUMN_WIDTH = 16;
const LINE_WIDTH = 6;
const DOT_SPACING = 8;

function VerticalLine({ line }: { line?: LineStyle }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (line !== 'dotted') {
    return (
      <View style={[styles.solidLine, { backgroundColor: line?.color }]} />
    );
  }
  const x = LINE_COLUMN_WIDTH / 2;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y1={DOT_SPACING / 2}
        y2="100%"
        stroke={colors.strongBorder}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_SPACING]}
      />
    </Svg>
  );
}

export function TimelineRow({
  time,
  lineAbove,
  line,
  dot,
  children,
}: TimelineRowProps) {
  const styles = useStyles();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_STOP_FONT_SCALE
  );
  const firstLineHeight = typography.bodyStrong.lineHeight * fontScale;
  return (
    <View style={styles.row}>
      <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>
      <View aria-hidden style={styles.lineColumn}>
        {dot && (
          <View style={{ height: firstLineHeight / 2 }}>
            <VerticalLine
              line={lineAbove === 'dotted' ? undefined : lineAbove}
            />
          </View>
        )}
        <View style={styles.lowerLine}>
          <VerticalLine line={line} />
        </View>
        {dot && (
          <View style={[styles.dotBox, { height: firstLineHeight }]}>
            <View
              style={[
                styles.dot,
                dot.isMinor && styles.minorDot,
                { borderColor: dot.color },
              ]}
            />
          </View>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  lineColumn: { width: LINE_COLUMN_WIDTH },
  lowerLine: { flex: 1 },
  solidLine: { flex: 1, width: LINE_WIDTH, alignSelf: 'center' },
  dotBox: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 4,
    backgroundColor: colors.background,
  },
  minorDot: { width: 10, height: 10, borderWidth: 2 },
  content: { flex: 1, paddingLeft: spacing.xs },
}));
