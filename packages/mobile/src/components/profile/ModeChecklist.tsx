// One checkable row per travel mode.
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALL_MODES, toggleMode } from '../../helpers/routeSearch';
import type { Mode } from '../../services/generated';
import { createStyles, radii, spacing } from '../../theme';
import { Card, Icon, ListRow, modeIcons } from '../common';

interface ModeChecklistProps {
  modes: Mode[];
  onChange: (modes: Mode[]) => void;
}

export function ModeChecklist({ modes, onChange }: ModeChecklistProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {ALL_MODES.map((mode, index) => {
        const isChecked = modes.includes(mode);
        return (
          <ListRow
            key={mode}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={t(`common.modes.${mode}`)}
            icon={modeIcons[mode]}
            iconTone={isChecked ? 'primary' : 'neutral'}
            title={t(`common.modes.${mode}`)}
            subtitle={t(`profile.modes.${mode}`)}
            accessory={
              <View style={[styles.checkbox, isChecked && styles.checked]}>
                {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
              </View>
            }
            divider={index < ALL_MODES.length - 1}
            onPress={() => onChange(toggleMode(modes, mode))}
          />
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
