// The walk, the wait and the transfer warning between two stops of the timeline.
import Armchair from 'lucide-react-native/icons/armchair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_TIGHT_TRANSFER_MIN,
  type FootSegment,
} from '../../helpers/timeline';
import { useFormatters } from '../../hooks/common/useFormatters';
import { spacing } from '../../theme';
import { Column, IconNote, modeIcons } from '../common';
import { TimelineRow } from './TimelineRow';

export function FootRow({ segment }: { segment: FootSegment }) {
  const { t } = useTranslation();
  const { formatDuration, formatDistance } = useFormatters();
  const { walks, walkMin, waitMin, transferMin, staysOnBoard } = segment;
  const isTight = transferMin !== null && transferMin <= MAX_TIGHT_TRANSFER_MIN;
  const walkText = [
    t('routeDetail.walk', { duration: formatDuration(walkMin) }),
    formatDistance(walks.reduce((sum, walk) => sum + walk.distanceMeters, 0)),
    ...(walks.some(walk => walk.isEstimated)
      ? [t('routeDetail.estimated')]
      : []),
  ].join(' · ');

  return (
    <TimelineRow line="dotted">
      <Column style={styles.notes}>
        {staysOnBoard && (
          <IconNote icon={Armchair} text={t('routeDetail.stayOnBoard')} />
        )}
        {walks.length > 0 && <IconNote icon={modeIcons.walk} text={walkText} />}
        {waitMin > 0 && !isTight && (
          <IconNote
            icon={Hourglass}
            text={t('routeDetail.wait', { duration: formatDuration(waitMin) })}
          />
        )}
        {isTight && (
          <IconNote
            icon={TriangleAlert}
            color={transferMin < 0 ? 'error' : 'warning'}
            text={
              transferMin < 0
                ? t('routeDetail.missedTransfer')
                : t('routeDetail.tightTransfer', { minutes: transferMin })
            }
          />
        )}
      </Column>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ notes: { paddingVertical: spacing.lg } });
