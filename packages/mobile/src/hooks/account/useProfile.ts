// What the Profile screen reads and changes.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { profileApi } from '../../services/profileApi';
import { regionApi } from '../../services/regionApi';
import { displayNameSchema } from '../common/formSchemas';

export function useProfile() {
  const { data: user, error, refetch } = profileApi.useGetProfileQuery();
  const [updatePreferences, { error: saveError }] =
    profileApi.useUpdatePreferencesMutation();
  return { user, error, refetch, updatePreferences, saveError };
}

export function usePlaces() {
  const { data: places, error, refetch } = profileApi.useListPlacesQuery();
  return { places, error, refetch };
}

export function useDataCredits() {
  const { data: region, error, refetch } = regionApi.useGetRegionQuery();
  return { region, error, refetch };
}

export function useDisplayNameForm(displayName: string, onSaved: () => void) {
  const [updateProfile, { isLoading, error }] =
    profileApi.useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
    defaultValues: { displayName },
  });
  const submitForm = form.handleSubmit(async values => {
    const result = await updateProfile(values);
    if (!result.error) {
      onSaved();
    }
  });
  return {
    control: form.control,
    submitForm: () => void submitForm(),
    isSaving: isLoading,
    saveError: error,
  };
}
