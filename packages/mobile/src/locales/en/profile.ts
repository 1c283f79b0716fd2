// English texts of Profile and the saved places.
export const profile = {
  name: {
    label: 'Display name',
    edit: 'Edit name',
    hint: 'Shown with your company to the people you ride with.',
    required: 'Enter a name.',
  },
  places: {
    title: 'Saved places',
    add: 'Add a place',
    addAddress: 'Add address',
    changeAddress: 'Change address',
    label: 'Name',
    labelPlaceholder: 'Gym, kindergarten, second site',
    remove: 'Remove place',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'You can add it again at any time.',
  },
  modes: {
    title: 'Default modes',
    required: 'Choose at least one',
    walk: 'For short distances',
    transit: 'Tram, bus and train, with live times',
    bike: 'Door to door on your own bike',
    car: 'Your own car',
    ride: 'With colleagues who drive your way',
  },
  preferences: 'Preferences',
  notSaved: 'Your change wasn’t saved',
  theme: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
  },
  notifications: {
    title: 'Notifications',
    rides: 'Ride updates',
    ridesHint: 'Requests, answers and changes',
    chat: 'Chat messages',
    emails: 'Ride updates by e-mail',
    emailsHint: 'Also when the app is closed',
    blocked: 'Notifications for Pendlo are turned off on this phone.',
  },
  about: 'Help and information',
  credits: {
    title: 'Data credits',
    timetables: 'Timetables',
    validity: '{{start}} to {{end}}',
  },
  account: 'Account',
  company: 'Company',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your recent trips and reminders are removed from this phone. Your places and rides stay in your account.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes your places, offers, bookings and messages for good. Your passengers are told, and your support requests are anonymised.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  errors: {
    too_many_places: 'You have no room for more places. Remove one first.',
    service_unavailable: 'Pendlo is busy right now. Please try again shortly.',
  },
};
