// The offer form's rules. Their limits come from the generated API schema.
import { z } from 'zod';
import { isDepartureAllowed } from '../../helpers/offerForm';
import type { NamedPoint } from '../../services/generated';
import { zNewOfferRequest } from '../../services/generated/zod.gen';
import { getServerTime } from '../../services/serverClock';
import { createTextSchema } from '../common/formSchemas';
import { encodeFormMessage } from '../common/useFormMessage';

const { shape } = zNewOfferRequest;
export const MIN_SEAT_COUNT = shape.seatsTotal.minValue!;
export const MAX_SEAT_COUNT = shape.seatsTotal.maxValue!;
export const MAX_NOTE_LENGTH = shape.note.unwrap().maxLength!;
const MAX_CAR_TEXT_LENGTH = shape.carText.unwrap().maxLength!;

export function createOfferSchema(savedDepartAt: string | undefined) {
  const createPlaceSchema = (field: 'origin' | 'destination') =>
    z
      .custom<NamedPoint | null>()
      .refine(
        place => place !== null,
        encodeFormMessage(`offerForm.required.${field}`)
      );

  return z
    .object({
      origin: createPlaceSchema('origin'),
      destination: createPlaceSchema('destination'),
      departAt: z.string(),
      seatsTotal: shape.seatsTotal,
      flexMin: shape.flexMin.unwrap(),
      maxDetourMin: shape.maxDetourMin.unwrap(),
      carText: createTextSchema(MAX_CAR_TEXT_LENGTH),
      note: createTextSchema(MAX_NOTE_LENGTH),
      companyOnly: z.boolean(),
      isWeekly: z.boolean(),
      weekdays: z.array(z.number()),
      hasReturn: z.boolean(),
      returnAt: z.string(),
      skipsHolidays: z.boolean(),
    })
    .refine(
      ({ isWeekly, departAt }) =>
        isWeekly ||
        departAt === savedDepartAt ||
        isDepartureAllowed(departAt, getServerTime()),
      {
        path: ['departAt'],
        error: encodeFormMessage('rides.errors.departure_too_soon'),
      }
    )
    .refine(({ isWeekly, weekdays }) => !isWeekly || weekdays.length > 0, {
      path: ['weekdays'],
      error: encodeFormMessage('offerForm.required.weekdays'),
    });
}
