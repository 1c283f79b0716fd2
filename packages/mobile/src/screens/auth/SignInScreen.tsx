// Sign-in: the work e-mail address selects the company's login page.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CommuteIllustration } from '../../components/auth/CommuteIllustration';
import { PendloMark } from '../../components/auth/PendloMark';
import {
  Banner,
  Button,
  Column,
  Screen,
  Text,
  TextField,
} from '../../components/common';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { spacing } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isBrandSmall = useIsLargeText() || isKeyboardVisible;
  return (
    <Screen>
      {/* The brand shrinks while typing, so that the field and its button stay above the keyboard. */}
      <Column gap="xxl" style={styles.brand}>
        <Column gap="md" style={styles.name}>
          <PendloMark size={isBrandSmall ? 48 : 84} />
          <Text variant="display" role="heading">
            Pendlo
          </Text>
          {!isKeyboardVisible && (
            <Text color="secondaryText" centered>
              {t('signIn.promise')}
            </Text>
          )}
        </Column>
        {!isBrandSmall && <CommuteIllustration />}
      </Column>
      <Column gap="lg" style={styles.form}>
        {form.hasSessionEnded && <Banner message={t('signIn.sessionEnded')} />}
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          value={form.email}
          onChangeText={form.changeEmail}
          onSubmitEditing={form.submitForm}
          error={form.errorMessage}
          inputMode="email"
          enterKeyHint="go"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          label={t(form.canRetry ? 'common.retry' : 'signIn.continue')}
          loading={form.isPending}
          onPress={form.submitForm}
        />
        <Text variant="secondary" centered>
          {t('signIn.privacy')}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
  },
  name: { maxWidth: 280, alignItems: 'center' },
  form: { paddingHorizontal: spacing.sm },
});
