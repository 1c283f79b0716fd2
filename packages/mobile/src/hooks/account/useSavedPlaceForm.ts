// The form that adds, changes or removes one saved place.
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toPlaceLocation, type PlaceLocation } from '../../helpers/savedPlace';
import type { Waypoint } from '../../helpers/waypoint';
import type { Place, PlaceRole } from '../../services/generated';
import { profileApi } from '../../services/profileApi';
import { placeLabelSchema } from '../common/formSchemas';

export function useSavedPlaceForm(
  place: Place | undefined,
  role: PlaceRole | undefined
) {
  const { t } = useTranslation();
  const [createPlace, creation] = profileApi.useCreatePlaceMutation();
  const [updatePlace, update] = profileApi.useUpdatePlaceMutation();
  const [deletePlace, removal] = profileApi.useDeletePlaceMutation();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        label: placeLabelSchema,
        location: z.custom<PlaceLocation | null>(),
      })
    ),
    defaultValues: {
      label: role ? t(`common.${role}`) : (place?.label ?? ''),
      location: place
        ? { address: place.address, lat: place.lat, lon: place.lon }
        : null,
    },
  });
  const label = useController({ control: form.control, name: 'label' });
  const { field: location } = useController({
    control: form.control,
    name: 'location',
  });
  const isFinished =
    creation.isSuccess || update.isSuccess || removal.isSuccess;

  const savePlace = form.handleSubmit(values => {
    const body = { ...values.location!, label: values.label };
    return place
      ? updatePlace({ ...body, id: place.id })
      : createPlace({ ...body, role });
  });

  return {
    control: form.control,
    location: location.value,
    selectLocation(waypoint: Waypoint): void {
      location.onChange(toPlaceLocation(waypoint));
      if (label.field.value === '') {
        label.field.onChange(waypoint.name);
      }
    },
    savePlace: () => void savePlace(),
    removePlace: () => void (place && deletePlace(place.id)),
    isSaving: creation.isLoading || update.isLoading,
    saveError: creation.error ?? update.error,
    removal,
    isFinished,
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
  };
}
