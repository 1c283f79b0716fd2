// What a screen shows in place of content: an icon, one sentence and the next action.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isNetworkError } from '../../helpers/apiError';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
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
  // In a sheet, the padding and then the icon give way, so that the action stays in view.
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

/** Shows the cause of a failed request and a Retry button. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.xs },
  padded: { paddingTop: spacing.xxl, padding: spacing.lg },
  action: { minWidth: 160, maxWidth: '100%' },
});
