// The frame of a screen without a map: safe areas, header, scrolling and keyboard avoidance.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  /** Large on a tab, compact beside a back button. */
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Stays at the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the screen without padding, for example a FlatList. */
  scroll?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  headerRight,
  footer,
  scroll = true,
  refresh,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(!!title || onBack) && (
          <Row gap="xs" style={[styles.header, onBack && styles.compactHeader]}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                label={t('common.back')}
                onPress={onBack}
              />
            )}
            <Column gap="none" fill>
              {!!title && (
                <Text
                  variant={onBack ? 'title' : 'display'}
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Text>
              )}
              {!!subtitle && (
                <Text variant="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {headerRight}
          </Row>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              refresh && (
                <RefreshControl
                  refreshing={refresh.isRefreshing}
                  onRefresh={refresh.onRefresh}
                />
              )
            }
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
