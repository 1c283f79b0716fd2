// Adds, renames, moves or removes one saved place.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ConfirmDialog,
  DiscardChangesDialog,
  ErrorBanner,
  FormTextField,
  ListRow,
  Screen,
} from '../../components/common';
import { PlaceSearch } from '../../components/placeSearch/PlaceSearch';
import { PlaceSearchModal } from '../../components/placeSearch/PlaceSearchModal';
import { waypointIcons } from '../../components/placeSearch/waypointIcons';
import { PlacePreview } from '../../components/profile/PlacePreview';
import { usePlaces } from '../../hooks/account/useProfile';
import { useSavedPlaceForm } from '../../hooks/account/useSavedPlaceForm';
import type { RootScreenProps } from '../../navigation/types';

const SEARCH_OPTIONS = { showsCurrentLocation: false, showsSavedPlaces: false };

export function SavedPlaceScreen({
  navigation,
  route,
}: RootScreenProps<'SavedPlace'>) {
  const { placeId, role } = route.params;
  const { t } = useTranslation();
  const { places } = usePlaces();
  // Keeps the place on screen while it is being removed.
  const [place] = useState(() => places?.find(({ id }) => id === placeId));
  const form = useSavedPlaceForm(place, role);
  const [openModal, setOpenModal] = useState<'search' | 'removal' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const title = role
    ? t(`common.${role}`)
    : (place?.label ?? t('profile.places.add'));

  useEffect(() => {
    if (form.isFinished) {
      navigation.goBack();
    }
  }, [form.isFinished, navigation]);

  if (!form.location) {
    return (
      <Screen title={title} onBack={navigation.goBack} scroll={false}>
        <PlaceSearch {...SEARCH_OPTIONS} onSelect={form.selectLocation} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner error={form.saveError} />
          <Button
            label={t('common.save')}
            loading={form.isSaving}
            onPress={form.savePlace}
          />
        </>
      }
    >
      {!role && (
        <FormTextField
          control={form.control}
          name="label"
          label={t('profile.places.label')}
          placeholder={t('profile.places.labelPlaceholder')}

          onSubmitEditing={form.savePlace}

          selectTextOnFocus
          enterKeyHint="done"
        />
      )}
      <Column>
        <PlacePreview {...{ [role ?? 'saved']: form.location }} />
        <ListRow
          icon={waypointIcons.address}
          title={form.location.address}
          subtitle={t('profile.places.changeAddress')}
          chevron
          divider={false}
          onPress={() => setOpenModal('search')}
        />
      </Column>
      {place && (
        <Button
          variant="destructive"
          label={t('profile.places.remove')}
          onPress={() => setOpenModal('removal')}
        />
      )}
      <PlaceSearchModal
        {...SEARCH_OPTIONS}
        visible={openModal === 'search'}
        title={t('profile.places.changeAddress')}
        onClose={closeModal}
        onSelect={waypoint => {
          form.selectLocation(waypoint);
          closeModal();
        }}
      />
      <ConfirmDialog
        visible={openModal === 'removal' && !form.isFinished}
        destructive
        title={t('profile.places.removeTitle', { name: title })}
        message={t('profile.places.removeMessage')}
        confirmLabel={t('profile.places.remove')}
        loading={form.removal.isLoading}
        error={form.removal.error}
        onConfirm={form.removePlace}
        onCancel={closeModal}
      />
      <DiscardChangesDialog hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
