// Confirms the withdrawal of a request or the cancellation of a booking, in either role.
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '../../hooks/rides/useRide';
import type { Booking } from '../../services/generated';
import { ConfirmDialog } from '../common';

interface CancelBookingDialogProps {
  booking: Booking;
  counterpartName: string;
  onClose: () => void;
}

export function CancelBookingDialog({
  booking,
  counterpartName,
  onClose,
}: CancelBookingDialogProps) {
  const { t } = useTranslation();
  const [cancelBooking, { isLoading, error }] = useCancelBooking();
  const textGroup =
    booking.state === 'requested' ? 'withdraw' : 'cancelBooking';
  const confirmCancellation = async (): Promise<void> => {
    if (!(await cancelBooking(booking.id)).error) {
      onClose();
    }
  };
  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`rideDetail.${textGroup}.title`)}
      message={t(`rideDetail.${textGroup}.message`, { name: counterpartName })}
      confirmLabel={t(`rideDetail.${textGroup}.action`)}
      cancelLabel={t(`rideDetail.${textGroup}.keep`)}
      loading={isLoading}
      error={error}
      onConfirm={() => void confirmCancellation()}
      onCancel={onClose}
    />
  );
}
