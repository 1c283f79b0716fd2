// The display name's text field, in onboarding and in Profile.
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../common';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('profile.name.label')}
      hint={t('profile.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
