// What a screen shows in place of content: an icon, one sentence and the next action.
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE, spacing } from '../../theme';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { IsInSheetContext } from './IsInSheetContext';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  // A sheet has little height, so the state shrinks to keep its action in view.
  const isInSheet = useContext(IsInSheetContext);
  const isCondensed = useIsCompactLayout() && isInSheet;
  const maxFontScale = isCondensed ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <Column
      gap={isInSheet ? 'md' : 'lg'}
      style={[styles.container, !isInSheet && styles.padded]}
    >
      {!isCondensed && <IconCircle icon={icon} size={isInSheet ? 48 : 56} />}
      <Column gap="xs">
        <Text variant="headline" centered maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {!!message && (
          <Text
            color="secondaryText"
            centered
            maxFontSizeMultiplier={maxFontScale}
          >
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.xs },
  padded: { paddingTop: spacing.xxl, padding: spacing.lg },
  action: { minWidth: 160, maxWidth: '100%' },
});
