// English texts of Chat.
export const chat = {
  title: 'Chat',
  placeholder: 'Write a message',
  send: 'Send',
  openRide: 'Open ride',
  you: 'You',
  phrases: {
    late: 'Running 5 min late',
    here: "I'm at the meeting point",
    onMyWay: 'On my way',
    thanks: 'Thanks!',
  },
  empty: {
    title: 'No messages yet',
    message: 'Agree on the details with {{name}} here.',
  },
  sending: 'Sending …',
  failed: 'Not sent',
  discard: 'Delete',
  blockers: {
    closed: 'This booking has ended, so its chat is closed.',
    offline: 'You’re offline. You can write again once you’re connected.',
    reconnecting: 'Reconnecting …',
  },
};
