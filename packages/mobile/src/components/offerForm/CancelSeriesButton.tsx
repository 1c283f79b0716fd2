// Cancels a whole weekly series, after a confirmation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useCancelSeries } from '../../hooks/rides/useRide';
import { Button, ConfirmDialog } from '../common';

export function CancelSeriesButton({
  seriesId,
  onCancelled,
}: {
  seriesId: string;
  onCancelled: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [cancelSeries, { isLoading, error }] = useCancelSeries();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmCancellation = async (): Promise<void> => {
    if (!(await cancelSeries(seriesId)).error) {
      setIsConfirming(false);
      onCancelled();
    }
  };
  return (
    <>
      <Button
        variant="destructive"
        label={t('rideDetail.manage.cancelSeries')}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('rideDetail.manage.cancelSeriesTitle')}
        message={t('rideDetail.manage.cancelMessage')}
        confirmLabel={t('rideDetail.manage.cancelSeries')}
        cancelLabel={t('rideDetail.manage.keep')}
        loading={isLoading}
        error={error}
        onConfirm={() => void confirmCancellation()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
