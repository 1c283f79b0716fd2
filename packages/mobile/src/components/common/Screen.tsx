// The frame of a screen without a map: safe areas, header, scrolling and keyboard avoidance.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedInput } from '../../hooks/common/useScrollToFocusedInput';
import { createStyles, MAX_HEADING_FONT_SCALE, spacing } from '../../theme';
import { BackButton } from './BackButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  /** Large on a tab, compact beside a back button. */
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Stays below the header. */
  toolbar?: ReactNode;
  /** Stays at the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen without padding, for example a FlatList. */
  scroll?: boolean;
  children: ReactNode;
}

const SCROLL_THROTTLE_MS = 100;

export function Screen({
  title,
  subtitle,
  onBack,
  headerRight,
  toolbar,
  footer,
  scroll = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const scrollsUnderInset = scroll && !footer;
  const [isScrolled, setIsScrolled] = useState(false);
  const focusProps = useScrollToFocusedInput();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingBottom: scrollsUnderInset ? 0 : bottomInset,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(!!title || onBack) && (
          <Row gap="xs" style={[styles.header, onBack && styles.compactHeader]}>
            {onBack && <BackButton onPress={onBack} />}
            <Column gap="none" fill>
              {!!title && (
                <Text
                  variant={onBack ? 'title' : 'display'}
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
                >
                  {title}
                </Text>
              )}
              {!!subtitle && (
                <Text
                  variant="secondary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              )}
            </Column>
            {headerRight}
          </Row>
        )}
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {scroll ? (
          <ScrollView
            {...focusProps}
            style={[styles.scrollView, isScrolled && styles.scrolledView]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              scrollsUnderInset && { paddingBottom: spacing.lg + bottomInset },
            ]}
            onScroll={({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > 0)
            }
            scrollEventThrottle={SCROLL_THROTTLE_MS}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <Column style={styles.footer}>{footer}</Column>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  scrollView: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: 'transparent',
  },
  scrolledView: { borderTopColor: colors.border },
  compactHeader: { paddingLeft: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
