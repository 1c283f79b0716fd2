// Field rules that several forms share. Their limits come from the generated API schemas.
import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  zPatchedUserUpdateRequest,
  zPlace,
} from '../../services/generated/zod.gen';

const { displayName } = zPatchedUserUpdateRequest.shape;

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function createNameSchema(t: TFunction, limit: number) {
  return z
    .string()
    .trim()
    .min(1, t('profile.name.required'))
    .refine(
      name => countCharacters(name) <= limit,
      t('common.textTooLong', { limit })
    );
}

export function createDisplayNameSchema(t: TFunction) {
  return createNameSchema(t, displayName.unwrap().maxLength!);
}

export function createPlaceLabelSchema(t: TFunction) {
  return createNameSchema(t, zPlace.shape.label.maxLength!);
}
