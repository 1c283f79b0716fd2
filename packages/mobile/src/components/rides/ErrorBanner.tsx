// The cause of a failed action, or nothing.
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Banner } from '../common';

export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Banner tone="error" message={getErrorMessage(error)} />
  ) : null;
}
