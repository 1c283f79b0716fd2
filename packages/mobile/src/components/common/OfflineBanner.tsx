// Shows "Offline, updated hh:mm", or "Offline" when nothing has been loaded.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { Instant } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Banner } from './Banner';

export function OfflineBanner({ updatedAt }: { updatedAt?: Instant }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const message =
    updatedAt === undefined
      ? t('common.offline')
      : t('common.offlineUpdated', { time: formatTime(updatedAt) });
  return <Banner icon={CloudOff} message={message} />;
}
