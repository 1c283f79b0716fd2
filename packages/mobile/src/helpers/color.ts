// WCAG contrast calculation for colours that come from timetable feeds.
import { lineTextColors } from '../theme';

function getLuminance(hexColor: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

/** Returns the contrast ratio, 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string
): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white if it reaches a contrast of 4.5 on `backgroundColor`, otherwise black. */
export function getReadableTextColor(backgroundColor: string): string {
  const { white, black } = lineTextColors;
  return getContrastRatio(backgroundColor, white) >= 4.5 ? white : black;
}
