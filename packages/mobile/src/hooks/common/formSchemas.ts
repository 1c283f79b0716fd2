// Field rules that several forms share. Their limits come from the generated API schemas.
import { z } from 'zod';
import {
  zPatchedUserUpdateRequest,
  zPlace,
} from '../../services/generated/zod.gen';
import { encodeFormMessage } from './useFormMessage';

const { displayName } = zPatchedUserUpdateRequest.shape;

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      encodeFormMessage('common.textTooLong', maxLength)
    );
}

function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).min(
    1,
    encodeFormMessage('profile.name.required')
  );
}

export const displayNameSchema = createNameSchema(
  displayName.unwrap().maxLength!
);
export const placeLabelSchema = createNameSchema(zPlace.shape.label.maxLength!);
