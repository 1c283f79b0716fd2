// The offer form for a new offer, one existing offer or a whole series.
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDeviceAdapters, type LatLon } from '../../adapters';
import { isApiError } from '../../helpers/apiError';
import { formatPoint } from '../../helpers/geo';
import {
  buildOfferRequest,
  buildSeriesRequest,
  clampDeparture,
  convertDefaults,
  convertOffer,
  convertSeries,
  type OfferFormValues,
  type ValidOfferFormValues,
} from '../../helpers/offerForm';
import { formatIsoDate } from '../../helpers/time';
import type { CommuteDirection } from '../../services/generated';
import { offersApi } from '../../services/offersApi';
import { getServerTime } from '../../services/serverClock';
import { getErrorKey } from '../common/useErrorMessage';
import { encodeFormMessage, useFormMessage } from '../common/useFormMessage';
import { useRequestId } from '../common/useRequestId';
import { createOfferSchema } from './offerFormSchema';

export interface OfferFormSource {
  /** Edits one offer. */
  offerId?: string;
  /** Edits a whole series. */
  seriesId?: string;
  direction?: CommuteDirection;
  prefill?: { origin: LatLon; destination: LatLon; departAt: string };
}

/** The form field at which a rejected request field is shown. */
const FORM_FIELDS: Partial<Record<string, keyof OfferFormValues>> = {
  originLat: 'origin',
  destLat: 'destination',
  departAt: 'departAt',
  startsOn: 'departAt',
  returnTime: 'returnAt',
  carText: 'carText',
  note: 'note',
};

/** Loads the values with which the form opens. */
export function useInitialOfferValues(source: OfferFormSource) {
  const { offerId, seriesId, direction, prefill } = source;
  const offer = offersApi.useGetOfferQuery(offerId ?? skipToken);
  const series = offersApi.useGetOfferSeriesQuery(seriesId ?? skipToken);
  const defaults = offersApi.useGetOfferDefaultsQuery(
    offerId || seriesId
      ? skipToken
      : {
          direction,
          from: prefill && formatPoint(prefill.origin),
          to: prefill && formatPoint(prefill.destination),
        }
  );
  const { error, refetch } = offerId ? offer : seriesId ? series : defaults;
  const values =
    (offer.data && convertOffer(offer.data)) ??
    (series.data && convertSeries(series.data)) ??
    (defaults.data &&
      convertDefaults({
        ...defaults.data,
        departAt: clampDeparture(
          prefill?.departAt ?? defaults.data.departAt,
          getServerTime()
        ),
      }));
  return { values, error, refetch };
}

function useSaveOffer({ offerId, seriesId }: OfferFormSource) {
  const addRequestId = useRequestId();
  const [createOffer] = offersApi.useCreateOfferMutation();
  const [updateOffer] = offersApi.useUpdateOfferMutation();
  const [createSeries] = offersApi.useCreateOfferSeriesMutation();
  const [updateSeries] = offersApi.useUpdateOfferSeriesMutation();

  return function saveOffer(values: ValidOfferFormValues) {
    if (offerId) {
      return updateOffer({ offerId, body: buildOfferRequest(values) });
    }
    if (seriesId) {
      return updateSeries({ seriesId, body: buildSeriesRequest(values) });
    }
    if (values.isWeekly) {
      const startsOn = formatIsoDate(values.departAt);
      return createSeries(
        addRequestId({ ...buildSeriesRequest(values), startsOn })
      );
    }
    return createOffer(addRequestId(buildOfferRequest(values)));
  };
}

export type OfferFormState = ReturnType<typeof useOfferForm>;

export function useOfferForm(
  source: OfferFormSource,
  initialValues: OfferFormValues
) {
  const { notifications } = useDeviceAdapters();
  const saveOffer = useSaveOffer(source);
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<OfferFormValues, unknown, ValidOfferFormValues>({
    resolver: zodResolver(
      createOfferSchema(source.offerId && initialValues.departAt)
    ),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting, errors } = form.formState;

  const submitForm = form.handleSubmit(async values => {
    const { error } = await saveOffer(values);
    if (error) {
      const [rejected] = isApiError(error) ? error.fields : [];
      form.setError(FORM_FIELDS[rejected?.field ?? ''] ?? 'root', {
        message: encodeFormMessage(getErrorKey(error)),
      });
    } else {
      void notifications.requestPermission();
      setIsSaved(true);
    }
  });

  const [firstError] = Object.values(errors);
  const errorMessage = useFormMessage(firstError?.message);
  return {
    control: form.control,
    submitForm: () => void submitForm(),
    isSaving: isSubmitting || isSaved,
    isSaved,
    hasUnsavedChanges: isDirty && !isSaved,
    /** Repeats the first error beside the button, because its field may be scrolled out of view. */
    errorMessage,
  };
}
