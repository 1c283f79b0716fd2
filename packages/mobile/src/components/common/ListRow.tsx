// A flat row with a hairline divider: icon, title, subtitle, value and accessory.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { createStyles, spacing, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  iconTone?: Tone;
  /** Replaces `icon`, for example with an avatar or a line badge. */
  leading?: ReactNode;
  /** Text or an element beside the title. With large text it moves below the title. */
  value?: ReactNode;
  /** A mark at the end of the tappable area. */
  accessory?: ReactNode;
  /** Rendered beside the tappable area, so it may be a control of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  divider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  destructive,
  iconTone = destructive ? 'error' : 'neutral',
  leading,
  value,
  accessory,
  trailing,
  chevron,
  divider = true,
  testID,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  // With large text, a value beside the title would break its words.
  const isLargeText = useIsLargeText();
  const valueElement =
    typeof value === 'string' ? (
      <Text
        color="secondaryText"
        numberOfLines={2}
        style={!isLargeText && styles.value}
      >
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={iconTone} />)}
      <Column gap="none" fill style={styles.texts}>
        <Text
          variant="listItem"
          color={destructive ? 'error' : 'text'}
          style={styles.text}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" style={styles.text}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueElement}
      </Column>
      {!isLargeText && valueElement}
      {accessory}
      {chevron && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, divider && styles.divider]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
