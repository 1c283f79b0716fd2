// A stop of the timeline: its time, the scheduled time beside a changed one, name and platform.
import { useTranslation } from 'react-i18next';
import { formatPlatform } from '../../helpers/platform';
import { getLegColor } from '../../helpers/routeLegs';
import { formatClockTime, getMinutesBetween } from '../../helpers/time';
import type { TimelineStop } from '../../helpers/timeline';
import { useTheme, type ColorName } from '../../theme';
import { Text } from '../common';
import {
  MAX_STOP_FONT_SCALE,
  TimelineRow,
  type LineStyle,
} from './TimelineRow';

interface StopRowProps {
  stop: TimelineStop;
  lineAbove?: LineStyle;
  lineBelow?: LineStyle;
  isLive: boolean;
}

function StopTime({
  stop: { time, scheduledTime = time, leg },
  isLive,
}: StopRowProps) {
  const isCancelled = leg?.transit?.isCancelled;
  const changeMin = getMinutesBetween(scheduledTime, time);
  const liveColor: ColorName = isLive && changeMin > 0 ? 'warning' : 'text';
  return (
    <>
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}
        tabular
        color={isCancelled ? 'error' : liveColor}
        struckThrough={isCancelled}
      >
        {formatClockTime(time)}
      </Text>
      {changeMin !== 0 && (
        <Text
          variant="secondary"
          tabular
          struckThrough
          maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}
        >
          {formatClockTime(scheduledTime)}
        </Text>
      )}
    </>
  );
}

export function StopRow(props: StopRowProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { name, detail, platform, leg } = props.stop;

  return (
    <TimelineRow
      time={<StopTime {...props} />}
      lineAbove={props.lineAbove}
      line={props.lineBelow}
      dot={{ color: leg ? getLegColor(leg, theme) : theme.colors.text }}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}>
        {name}
      </Text>
      {!!(platform || detail) && (
        <Text variant="secondary" maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}>
          {!!platform && (
            <Text
              variant="secondary"
              color="text"
              maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}
            >
              {formatPlatform(platform, leg?.transit?.vehicleKind, t)}
            </Text>
          )}
          {!!platform && !!detail && ' · '}
          {detail}
        </Text>
      )}
    </TimelineRow>
  );
}
