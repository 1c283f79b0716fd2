// English texts of the onboarding steps.
export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  skip: 'Skip for now',
  name: {
    title: 'Welcome to Pendlo',
    message: 'What should people call you when you share a ride?',
    signedInAs: 'Signed in as {{email}}',
    switchAccount: 'Use another account',
  },
  places: {
    title: 'Your commute',
    message: 'Save home and work, and your daily trip is one tap away.',
    privacy: 'Other people don’t see your saved places.',
  },
  modes: {
    title: 'How do you travel?',
    message: 'Searches start with these. You can change them for any trip.',
  },
  location: {
    title: 'Start where you are',
    message:
      'Your location saves you the typing. Without it, trips start from home or an address.',
    trips: 'Plan from your current position',
    stations: 'See stations and departures nearby',
    privacy: 'Passengers see it only while you share a drive',
    allow: 'Use my location',
    deny: 'Not now',
  },
};
