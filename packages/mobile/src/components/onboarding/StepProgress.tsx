// The header of the onboarding steps: a back button and a segmented progress bar.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { BackButton, Row } from '../common';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack?: () => void;
}

export function StepProgress({
  stepIndex,
  stepCount,
  onBack,
}: StepProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        {onBack && <BackButton onPress={onBack} />}
      </View>
      <Row
        fill
        gap="xs"
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', {
          step: stepIndex + 1,
          stepCount,
        })}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </Row>
      <View style={styles.side} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { marginHorizontal: -spacing.md },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
}));
