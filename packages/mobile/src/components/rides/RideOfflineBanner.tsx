// Tells, while the app is offline, why the ride actions are disabled.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useConnection';
import { Banner } from '../common';

export function RideOfflineBanner() {
  const { t } = useTranslation();
  return (
    useIsOffline() && <Banner icon={CloudOff} message={t('rides.offline')} />
  );
}
