// English texts of the Support screen.
export const support = {
  title: 'Support',
  sections: { form: 'New message', tickets: 'My requests' },
  category: 'What is it about?',
  categories: {
    question: 'Question',
    suggestion: 'Suggestion',
    problem: 'Problem',
  },
  text: 'Your message',
  textPlaceholder: 'Tell us what happened, or what you’d like to know.',
  textTooShort: 'Write at least {{limit}} characters.',
  screenshot: {
    label: 'Screenshot',
    add: 'Add a screenshot',
    remove: 'Remove screenshot',
    attached: 'With screenshot',
    pickerFailed: 'Your photos couldn’t be opened. Please try again.',
  },
  send: 'Send message',
  sent: 'Thank you. We’ll reply to {{email}}.',
  hours: {
    title: 'Support hours',
    weekdays: 'Weekdays {{opensAt}}–{{closesAt}}, except public holidays',
    open: 'Available now',
    closed: 'Closed now',
    call: 'Call',
    email: 'E-mail',
    openFailed: 'No app on this phone can do that. Reach us at {{contact}}.',
  },
  reference: 'Reference {{reference}}',
  states: { open: 'Open', answered: 'Answered' },
  nextBusinessDay: 'Reply by e-mail by next business day',
  answered: 'Our reply is in your e-mail inbox',
  showOlder: 'Show older requests',
  emptyTitle: 'No requests yet',
  emptyMessage: 'Your messages to us and their status appear here.',
  emptyAction: 'Write to us',
  errors: {
    payload_too_large: 'This file is larger than 10 MB. Choose a smaller one.',
    invalid_image:
      'This file isn’t an image we can read. Choose a PNG or JPEG.',
    image_dimensions_too_large:
      'This image has too many pixels. Choose a smaller one.',
  },
};
