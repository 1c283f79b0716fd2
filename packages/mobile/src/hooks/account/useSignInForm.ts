// The work e-mail field of the Sign-in screen.
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { isNetworkError } from '../../helpers/apiError';
import { useErrorMessage } from '../common/useErrorMessage';
import { encodeFormMessage, useFormMessage } from '../common/useFormMessage';
import { useSignIn } from './useSignIn';

const schema = z.object({
  email: z
    .string()
    .transform(text => text.replace(/\s/g, '').toLowerCase())
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: encodeFormMessage('signIn.emailInvalid'),
      })
    ),
});

export function useSignInForm() {
  const getErrorMessage = useErrorMessage();

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'email',
  });
  const validationMessage = useFormMessage(fieldState.error?.message);
  const { startSignIn, clearError, error, ...status } = useSignIn(email =>
    form.setValue('email', email)
  );

  return {
    ...status,
    email: field.value,
    changeEmail(email: string): void {
      field.onChange(email);
      clearError();
    },
    submitForm: () =>
      void form.handleSubmit(({ email }) => startSignIn(email))(),
    errorMessage: validationMessage ?? (error && getErrorMessage(error)),
    canRetry: isNetworkError(error),
  };
}
