// One checkable row per travel mode.
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { Mode } from '../../services/generated';
import {
  Column,
  Icon,
  IconCircle,
  modeIcons,
  Row,
  Text,
  Touchable,
} from '../common';
import { createStyles, radii, spacing } from '../../theme';

const MODES: Mode[] = ['walk', 'transit', 'bike', 'car', 'ride'];

interface ModeChecklistProps {
  modes: Mode[];
  onChange: (modes: Mode[]) => void;
}

export function ModeChecklist({ modes, onChange }: ModeChecklistProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggleMode = (toggled: Mode): void =>
    onChange(MODES.filter(mode => modes.includes(mode) !== (mode === toggled)));
  return (
    <Column>
      {MODES.map(mode => {
        const isChecked = modes.includes(mode);
        return (
          <Touchable
            key={mode}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={t(`common.modes.${mode}`)}
            onPress={() => toggleMode(mode)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <Row gap="md">
              <IconCircle
                icon={modeIcons[mode]}
                tone={isChecked ? 'primary' : 'neutral'}
              />
              <Column gap="none" fill>
                <Text variant="bodyStrong">{t(`common.modes.${mode}`)}</Text>
                <Text variant="secondary">{t(`profile.modes.${mode}`)}</Text>
              </Column>
              <Icon
                icon={isChecked ? CircleCheck : Circle}
                size={22}
                color={isChecked ? 'primary' : 'strongBorder'}
              />
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary },
}));
