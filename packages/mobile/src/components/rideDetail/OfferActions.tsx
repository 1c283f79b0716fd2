// Edits or cancels an offer, after asking whether one day or the whole series is meant.
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useCancelOffer, useCancelSeries } from '../../hooks/rides/useRide';
import type { RideOffer } from '../../services/generated';
import {
  Button,
  Column,
  ErrorBanner,
  ListRow,
  ModalSheet,
  Text,
} from '../common';

interface SheetProps {
  offer: RideOffer;
  onClose: () => void;
}

function EditScopeSheet({
  offer,
  seriesId,
  onClose,
}: SheetProps & { seriesId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const openForm = (
    params: { offerId: string } | { seriesId: string }
  ): void => {
    onClose();
    navigation.navigate('OfferRide', params);
  };
  return (
    <ModalSheet visible title={t('rideDetail.manage.edit')} onClose={onClose}>
      <Column gap="none">
        <ListRow
          icon={Calendar}
          title={t('rideDetail.manage.day')}
          subtitle={formatDayAndTime(offer.departAt)}
          chevron
          onPress={() => openForm({ offerId: offer.id })}
        />
        <ListRow
          icon={Repeat}
          title={t('rideDetail.manage.series')}
          subtitle={t('rideDetail.manage.seriesHint')}
          chevron
          divider={false}
          onPress={() => openForm({ seriesId })}
        />
      </Column>
    </ModalSheet>
  );
}

function CancelSheet({ offer: { id, seriesId }, onClose }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [cancelOffer, offerRequest] = useCancelOffer();
  const [cancelSeries, seriesRequest] = useCancelSeries();
  const closeOnSuccess = ({ error }: { error?: unknown }): void => {
    if (!error) {
      onClose();
      navigation.goBack();
    }
  };
  return (
    <ModalSheet
      visible
      title={t('rideDetail.manage.cancelTitle')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('rideDetail.manage.cancelMessage')}</Text>
      <ErrorBanner error={offerRequest.error ?? seriesRequest.error} />
      <Column>
        <Button
          variant="destructive"
          testID="confirm-button"
          label={t(`rideDetail.manage.${seriesId ? 'cancelDay' : 'cancel'}`)}
          loading={offerRequest.isLoading}
          onPress={() => void cancelOffer(id).then(closeOnSuccess)}
        />
        {seriesId && (
          <Button
            variant="destructive"
            label={t('rideDetail.manage.cancelSeries')}
            loading={seriesRequest.isLoading}
            onPress={() => void cancelSeries(seriesId).then(closeOnSuccess)}
          />
        )}
        <Button
          variant="plain"
          label={t('rideDetail.manage.keep')}
          onPress={onClose}
        />
      </Column>
    </ModalSheet>
  );
}

export function OfferActions({ offer }: { offer: RideOffer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'edit' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: offerId, seriesId, state } = offer;
  return (
    <>
      {(state === 'open' || state === 'full') && (
        <Column>
          <Button
            compact
            variant="secondary"
            icon={Pencil}
            label={t('rideDetail.manage.edit')}
            disabled={isOffline}
            onPress={() =>
              seriesId
                ? setOpenSheet('edit')
                : navigation.navigate('OfferRide', { offerId })
            }
          />
          <Button
            compact
            variant="destructive"
            label={t('rideDetail.manage.cancel')}
            disabled={isOffline}
            onPress={() => setOpenSheet('cancel')}
          />
        </Column>
      )}
      {openSheet === 'edit' && seriesId && (
        <EditScopeSheet
          offer={offer}
          seriesId={seriesId}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && (
        <CancelSheet offer={offer} onClose={closeSheet} />
      )}
    </>
  );
}
