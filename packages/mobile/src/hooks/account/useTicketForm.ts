// The support form. A failed request keeps the input, and its retry creates no second ticket.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDeviceAdapters, type PickedImage } from '../../adapters';
import { isApiError } from '../../helpers/apiError';
import { createIdempotencyKey } from '../../helpers/idempotencyKey';
import { zNewTicketRequest } from '../../services/generated/zod.gen';
import { supportApi } from '../../services/supportApi';
import { countCharacters, createTextSchema } from '../common/formSchemas';
import { getErrorKey } from '../common/useErrorMessage';
import { encodeFormMessage } from '../common/useFormMessage';

const { category: categorySchema, text: textSchema } = zNewTicketRequest.shape;
export const TICKET_CATEGORIES = categorySchema.options;
export const MAX_TICKET_LENGTH = textSchema.maxLength!;
const MIN_TICKET_LENGTH = textSchema.minLength!;
const MAX_SCREENSHOT_BYTES = 10 * 1024 * 1024;

const schema = z.object({
  category: categorySchema,
  text: createTextSchema(MAX_TICKET_LENGTH).refine(
    text => countCharacters(text) >= MIN_TICKET_LENGTH,
    encodeFormMessage('support.textTooShort', MIN_TICKET_LENGTH)
  ),
  screenshot: z.custom<PickedImage | null>(),
});

export function useTicketForm(onSent: () => void) {
  const { t } = useTranslation();

  const { imagePicker } = useDeviceAdapters();
  const [createTicket, { isLoading, error, originalArgs }] =
    supportApi.useCreateSupportTicketMutation();
  const failedTicket = error && originalArgs;
  const [pickerErrorKey, setPickerErrorKey] = useState<ParseKeys>();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { category: 'question', text: '', screenshot: null },
  });
  const [text, screenshot] = useWatch({
    control: form.control,
    name: ['text', 'screenshot'],
  });

  const setScreenshot = (image: PickedImage | null): void => {
    const isTooLarge = image !== null && image.sizeBytes > MAX_SCREENSHOT_BYTES;
    form.setValue('screenshot', isTooLarge ? null : image);
    setPickerErrorKey(
      isTooLarge ? 'support.errors.payload_too_large' : undefined
    );
  };

  const sendTicket = form.handleSubmit(async values => {
    // The failed request may have arrived. Edited input is a new ticket, or the edit would be lost.
    const isRetry =
      failedTicket?.text === values.text &&
      failedTicket.category === values.category &&
      failedTicket.screenshot?.uri === values.screenshot?.uri;
    const idempotencyKey = isRetry
      ? failedTicket.idempotencyKey
      : createIdempotencyKey();
    const result = await createTicket({
      ...values,
      screenshot,
      idempotencyKey,
    });
    if (!result.error) {
      form.reset();
      setPickerErrorKey(undefined);
      onSent();
    }
  });

  const isScreenshotRefused =
    isScreenshotError(error) &&
    failedTicket?.screenshot?.uri === screenshot?.uri;
  const screenshotErrorKey = isScreenshotRefused
    ? getErrorKey(error)
    : pickerErrorKey;

  return {
    control: form.control,
    screenshot,
    screenshotError: screenshotErrorKey && t(screenshotErrorKey),
    pickScreenshot: () =>
      void imagePicker
        .pickImage()
        .then(setScreenshot, () =>
          setPickerErrorKey('support.screenshot.pickerFailed')
        ),
    removeScreenshot: () => setScreenshot(null),
    sendTicket: () => void sendTicket(),
    isSending: isLoading,
    sendError: isScreenshotError(error) ? undefined : error,
    hasInput: text.trim() !== '' || screenshot !== null,
  };
}

function isScreenshotError(error: unknown): boolean {
  return (
    isApiError(error) &&
    error.fields.some(({ field }) => field === 'screenshot')
  );
}

export type TicketFormState = ReturnType<typeof useTicketForm>;
