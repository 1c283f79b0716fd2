// The onboarding form: its steps, their validation, and saving after the last one.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDeviceAdapters } from '../../adapters';
import type { PlaceLocation } from '../../helpers/savedPlace';
import type { User } from '../../services/generated';
import { zMode } from '../../services/generated/zod.gen';
import { profileApi } from '../../services/profileApi';
import { displayNameSchema } from '../common/formSchemas';

export const ONBOARDING_STEPS = [
  'name',
  'places',
  'modes',
  'location',
] as const;

export function useOnboarding(user: User) {
  const { t } = useTranslation();
  const { location } = useDeviceAdapters();
  const [createPlace] = profileApi.useCreatePlaceMutation();
  const [updateProfile] = profileApi.useUpdateProfileMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const [saveError, setSaveError] = useState<unknown>();
  const schema = z.object({
    displayName: displayNameSchema,
    home: z.custom<PlaceLocation | null>(),
    work: z.custom<PlaceLocation | null>(),
    defaultModes: z.array(zMode),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      displayName: user.displayName,
      home: null,
      work: null,
      defaultModes: user.defaultModes,
    },
  });
  const step = ONBOARDING_STEPS[stepIndex]!;

  // A retry repeats every request: a place with a role replaces the former one.
  const saveProfile = async ({
    home,
    work,
    ...profile
  }: z.output<typeof schema>): Promise<void> => {
    if (home) {
      await createPlace({
        ...home,
        role: 'home',
        label: t('common.home'),
      }).unwrap();
    }
    if (work) {
      await createPlace({
        ...work,
        role: 'work',
        label: t('common.work'),
      }).unwrap();
    }
    await updateProfile({ ...profile, isOnboarded: true }).unwrap();
  };

  return {
    form,
    step,
    stepIndex,
    saveError,
    isSaving: form.formState.isSubmitting,
    goBack: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
    async goForward(): Promise<void> {
      if (await form.trigger('displayName')) {
        setStepIndex(stepIndex + 1);
      }
    },
    finishOnboarding: ({ requestsLocation }: { requestsLocation: boolean }) =>
      form.handleSubmit(async values => {
        setSaveError(undefined);
        if (requestsLocation) {
          // Any outcome continues: the app works without the permission.
          await location.requestPermission().catch(() => undefined);
        }
        await saveProfile(values).catch(setSaveError);
      })(),
  };
}

export type OnboardingForm = ReturnType<typeof useOnboarding>['form'];
