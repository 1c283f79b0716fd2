// Onboarding: name, home and work, default modes, then the location permission.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  ErrorBanner,
  Screen,
  Text,
} from '../../components/common';
import {
  LocationStep,
  ModesStep,
  NameStep,
  PlacesStep,
} from '../../components/onboarding/OnboardingSteps';
import { StepProgress } from '../../components/onboarding/StepProgress';
import {
  ONBOARDING_STEPS,
  useOnboarding,
} from '../../hooks/account/useOnboarding';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import type { User } from '../../services/generated';

export function OnboardingScreen({ user }: { user: User }) {
  const { t } = useTranslation();
  const {
    form,
    step,
    stepIndex,
    goBack,
    goForward,
    finishOnboarding,
    isSaving,
    saveError,
  } = useOnboarding(user);
  const { control } = form;
  const [home, work, modes] = useWatch({
    control,
    name: ['home', 'work', 'defaultModes'],
  });
  const isSkipping = step === 'places' && !home && !work;
  useHardwareBack(goBack);

  const footer =
    step === 'location' ? (
      <>
        <ErrorBanner error={saveError} />
        <Button
          label={t('onboarding.location.allow')}
          loading={isSaving}
          onPress={() => void finishOnboarding({ requestsLocation: true })}
        />
        <Button
          variant="plain"
          label={t('onboarding.location.deny')}
          disabled={isSaving}
          onPress={() => void finishOnboarding({ requestsLocation: false })}
        />
      </>
    ) : modes.length === 0 ? (
      <Button
        disabled
        label={t('profile.modes.required')}
        onPress={() => void goForward()}
      />
    ) : (
      <Button
        label={t(isSkipping ? 'onboarding.skip' : 'onboarding.continue')}
        variant={isSkipping ? 'secondary' : 'primary'}
        onPress={() => void goForward()}
      />
    );

  return (
    // The key resets the scroll position for each step.
    <Screen key={step} footer={footer}>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={ONBOARDING_STEPS.length}
        onBack={goBack}
      />
      <Column>
        <Text variant="display" role="heading">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="secondaryText">{t(`onboarding.${step}.message`)}</Text>
      </Column>
      {step === 'name' && (
        <NameStep
          control={control}
          email={user.email}
          onSubmit={() => void goForward()}
        />
      )}
      {step === 'places' && <PlacesStep control={control} />}
      {step === 'modes' && <ModesStep control={control} />}
      {step === 'location' && <LocationStep />}
    </Screen>
  );
}
