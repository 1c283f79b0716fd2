// English texts of the Sign-in screen.
export const signIn = {
  promise: 'The best way to work and back, in Linz and Upper Austria.',
  email: 'Work e-mail',
  emailPlaceholder: 'name@company.at',
  emailInvalid: 'Enter your work e-mail address, like name@company.at.',
  continue: 'Continue with company login',
  privacy:
    'You log in on your company’s own page. Pendlo never sees your password.',
  sessionEnded: 'Your session has ended. Please sign in again.',
  errors: {
    unknown_domain:
      'Your company doesn’t use Pendlo yet. Check the address, or ask your IT team.',
    sign_in_cancelled: 'The company login was cancelled.',
    sign_in_expired: 'The login has expired. Please try again.',
    sign_in_rejected:
      'Your company’s login couldn’t confirm your account. Try again, or ask your IT team.',
    wrong_company:
      'You logged in with an account of another company. Use your work account.',
    account_deactivated:
      'This account has been deactivated. Your IT team can help.',
    provider_unavailable:
      'Your company’s login page isn’t responding. Please try again shortly.',
  },
};
