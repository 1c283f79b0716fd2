// Asks for confirmation of an action, and shows its progress and failure.
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { ModalSheet } from './ModalSheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet visible={visible} title={title} onClose={onCancel}>
      <Text color="secondaryText">{message}</Text>
      <ErrorBanner error={error} />
      <Column>
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={onConfirm}
          testID="confirm-button"
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={onCancel}
        />
      </Column>
    </ModalSheet>
  );
}
