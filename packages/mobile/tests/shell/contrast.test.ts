// Text keeps a contrast of 4.5 on the surfaces it is used on.
import {
  getContrastRatio,
  getReadableTextColor,
} from '../../src/helpers/color';
import {
  darkTheme,
  lightTheme,
  toneColors,
  type ColorName,
} from '../../src/theme';

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'primary',
  'success',
  'warning',
  'error',
];
const SURFACES: ColorName[] = ['background', 'secondaryBackground', 'card'];
const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap(color =>
    SURFACES.map((surface): [ColorName, ColorName] => [color, surface])
  ),
  ...Object.values(toneColors).map(
    ({ foreground, surface }): [ColorName, ColorName] => [foreground, surface]
  ),
  ['onPrimary', 'primary'],
];

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('has no unreadable pair in the %s theme', (_name, { colors }) => {
  const unreadablePairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5
  );

  expect(unreadablePairs).toEqual([]);
});

it.each(['#FFDD00', '#E30613', '#777777', '#00A0E0'])(
  'finds a readable text colour on %s',
  lineColor => {
    expect(
      getContrastRatio(getReadableTextColor(lineColor), lineColor)
    ).toBeGreaterThanOrEqual(4.5);
  }
);
