// What a screen shows in place of content: an icon, one sentence and the next action.
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { spacing } from '../../theme';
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
  // In a sheet, the padding and then the icon are omitted, so that the action stays in view.
  const isInSheet = useContext(IsInSheetContext);
  const isCompact = useIsCompactLayout();
  return (
    <Column
      gap={isInSheet ? 'md' : 'lg'}
      style={[styles.container, !isInSheet && styles.padded]}
    >
      {!(isInSheet && isCompact) && (
        <IconCircle icon={icon} size={isInSheet ? 48 : 56} />
      )}
      <Column gap="xs">
        <Text variant="headline" centered>
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" centered>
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
