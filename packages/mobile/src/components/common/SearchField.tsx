// A search input with a clear button, and its look-alike button that opens a search.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  MAX_HEADING_FONT_SCALE,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="secondaryText" />
      <TextInput
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        returnKeyType="search"
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color="secondaryText"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable role="button" onPress={onPress} style={styles.field}>
      <Icon icon={Search} />
      <Text
        variant="headline"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.secondaryBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    fontSize: typography.listItem.fontSize,
  },
}));
