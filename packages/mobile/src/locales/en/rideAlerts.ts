// English texts of the local notifications about rides.
export const rideAlerts = {
  channels: {
    rides: 'Ride updates',
    chat: 'Chat messages',
    sharing: 'Location sharing',
  },
  booking: {
    requested: '{{name}} asks for a seat',
    confirmed: '{{name}} confirmed your seat',
    declined: '{{name}} can’t take you',
    unanswered: '{{name}} didn’t answer in time',
    cancelled: '{{name}} cancelled',
    rescheduled: '{{name}} changed your ride',
  },
  fallback: '{{time}}. See how to get there by public transport.',
  match: '{{name}} drives your way',
  reminder: {
    driver: {
      title: 'You drive at {{time}}',
      body: 'Start sharing your location, so your passengers see you coming to {{place}}.',
    },
    passenger: {
      title: '{{name}} picks you up at {{time}}',
      body: 'Meet at {{place}}. You can follow the car once sharing starts.',
    },
  },
  sharing: {
    title: 'Sharing your location',
    body: 'Your passengers can see your car.',
    lateSent: {
      title: 'Message sent',
      body: 'Your passengers know you’re running late.',
    },
    lateFailed: {
      title: 'Message not sent',
      body: 'Check your connection and try again.',
    },
    endFailed: {
      title: 'Sharing has stopped',
      body: 'The trip couldn’t be ended. Open it to try again.',
    },
  },
};
