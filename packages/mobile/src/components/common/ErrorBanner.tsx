// The cause of a failed request. It renders nothing without an error.
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import type { Tone } from '../../theme';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  title?: string;
  tone?: Tone;
  onRetry?: () => void;
}

export function ErrorBanner({
  error,
  title,
  tone = 'error',
  onRetry,
}: ErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    !!error && (
      <Banner
        tone={tone}
        title={title}
        message={getErrorMessage(error)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    )
  );
}
