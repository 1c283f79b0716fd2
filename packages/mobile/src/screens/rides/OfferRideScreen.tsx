// Offer ride: publishes an offer or a weekly series, or edits one.
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  DiscardChangesDialog,
  ErrorState,
  FormTextField,
  Screen,
  Section,
} from '../../components/common';
import { CancelSeriesButton } from '../../components/offerForm/CancelSeriesButton';
import {
  MinutesField,
  SeatStepper,
  SwitchField,
} from '../../components/offerForm/FormControls';
import { OfferFormSkeleton } from '../../components/offerForm/OfferFormSkeleton';
import { RouteFields } from '../../components/offerForm/RouteFields';
import {
  ScheduleFields,
  type OfferFormMode,
} from '../../components/offerForm/ScheduleFields';
import { RideOfflineBanner } from '../../components/rides/RideOfflineBanner';
import type { OfferFormValues } from '../../helpers/offerForm';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useIsOffline } from '../../hooks/common/useConnection';
import { MAX_NOTE_LENGTH } from '../../hooks/rides/offerFormSchema';
import {
  useInitialOfferValues,
  useOfferForm,
  type OfferFormSource,
} from '../../hooks/rides/useOfferForm';
import type { RootScreenProps } from '../../navigation/types';

interface OfferFormProps {
  navigation: RootScreenProps<'OfferRide'>['navigation'];
  source: OfferFormSource;
  initialValues: OfferFormValues;
}

function getMode({ offerId, seriesId }: OfferFormSource): OfferFormMode {
  if (offerId) {
    return 'offer';
  }
  return seriesId ? 'series' : 'create';
}

function OfferForm({ navigation, source, initialValues }: OfferFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const company = useCurrentUser()?.company;
  const { control, ...form } = useOfferForm(source, initialValues);
  const [isSeriesCancelled, setIsSeriesCancelled] = useState(false);
  const isFinished = form.isSaved || isSeriesCancelled;
  const mode = getMode(source);

  // A change of a series can delete the day from which the form was opened.
  const leaveForm = useEffectEvent(() =>
    mode === 'offer'
      ? navigation.goBack()
      : navigation.popTo('Tabs', {
          screen: 'Rides',
          params: { section: 'offers' },
        })
  );
  useEffect(() => {
    if (isFinished) {
      leaveForm();
    }
  }, [isFinished]);

  return (
    <Screen
      title={t(`offerForm.titles.${mode}`)}
      onBack={navigation.goBack}
      footer={
        <>
          <RideOfflineBanner />
          {!!form.errorMessage && !isOffline && (
            <Banner tone="error" message={form.errorMessage} />
          )}
          <Button
            label={t(mode === 'create' ? 'offerForm.publish' : 'common.save')}
            loading={form.isSaving}
            disabled={isOffline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <RouteFields control={control} />
      <ScheduleFields control={control} mode={mode} />
      <Section title={t('offerForm.passengers')} gap="md">
        <SeatStepper control={control} />
        <MinutesField
          control={control}
          name="maxDetourMin"
          zeroLabel={t('offerForm.noDetour')}
        />
        {company && (
          <SwitchField
            control={control}
            name="companyOnly"
            title={t('offerForm.companyOnly')}
            subtitle={t('offerForm.companyOnlyHint', { company: company.name })}
          />
        )}
      </Section>
      <Section title={t('offerForm.details')} gap="lg">
        <FormTextField
          control={control}
          name="carText"
          label={t('offerForm.carText')}
          placeholder={t('offerForm.carTextPlaceholder')}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('offerForm.note')}
          placeholder={t('offerForm.notePlaceholder')}
          counterLimit={MAX_NOTE_LENGTH}
          multiline
        />
      </Section>
      {source.seriesId && (
        <CancelSeriesButton
          seriesId={source.seriesId}
          onCancelled={() => setIsSeriesCancelled(true)}
        />
      )}
      <DiscardChangesDialog
        hasUnsavedChanges={form.hasUnsavedChanges && !isFinished}
      />
    </Screen>
  );
}

export function OfferRideScreen({
  navigation,
  route: { params: source = {} },
}: RootScreenProps<'OfferRide'>) {
  const { t } = useTranslation();
  const { values, error, refetch } = useInitialOfferValues(source);
  if (values) {
    return (
      <OfferForm
        navigation={navigation}
        source={source}
        initialValues={values}
      />
    );
  }
  return (
    <Screen
      title={t(`offerForm.titles.${getMode(source)}`)}
      onBack={navigation.goBack}
    >
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <OfferFormSkeleton />
      )}
    </Screen>
  );
}
