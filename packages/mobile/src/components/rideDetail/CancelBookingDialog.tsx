// Confirms the withdrawal of a request or the cancellation of a booking, in either role.
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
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
  const getErrorMessage = useErrorMessage();
  const [cancelBooking, { isLoading, error }] = useCancelBooking();
  const texts = booking.state === 'requested' ? 'withdraw' : 'cancelBooking';
  const confirmCancellation = async (): Promise<void> => {
    if (!(await cancelBooking(booking.id)).error) {
      onClose();
    }
  };
  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`rideDetail.${texts}.title`)}
      message={t(`rideDetail.${texts}.message`, { name: counterpartName })}
      confirmLabel={t(`rideDetail.${texts}.action`)}
      cancelLabel={t(`rideDetail.${texts}.keep`)}
      loading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void confirmCancellation()}
      onCancel={onClose}
    />
  );
}
