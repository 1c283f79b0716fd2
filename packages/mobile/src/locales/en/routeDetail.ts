// English texts of Route detail.
export const routeDetail = {
  walk: 'Walk {{duration}}',
  estimated: 'estimated',
  wait: 'Wait {{duration}}',
  tightTransfer: 'Only {{minutes}} min to change',
  missedTransfer: 'Not enough time to change',
  stayOnBoard: 'Stay on board',
  ownVehicle: { bike: 'Cycle {{duration}}', car: 'Drive {{duration}}' },
  parking: 'Includes {{minutes}} min to park',
  stops_one: '{{count}} stop',
  stops_other: '{{count}} stops',
  offerRide: 'Offer this as a ride',
  ride: {
    offline: 'Booking needs a connection.',
    open: 'Open your ride',
  },
  broken: {
    title: 'This connection no longer works',
    tripCancelled: 'A trip on this route was cancelled.',
    transferMissed: 'A delay leaves too little time to change.',
    alternative: 'Next connection',
    noAlternative: 'Back to all routes',
  },
  reminder: {
    add: 'Remind me to leave',
    added: 'Reminder set for {{time}}',
    denied: 'Allow notifications for Pendlo to get reminders.',
    failed: 'The reminder could not be set. Please try again.',
    inexact:
      'This reminder may come late. Allow “Alarms & reminders” for Pendlo to get it on time.',
    brokenBody:
      'Your {{departure}} trip to {{destination}} has changed. Tap to see your options.',
    channel: 'Departure reminders',
    title: 'Leave in {{minutes}} min',
    body: 'Leave at {{departure}} to reach {{destination}} at {{arrival}}.',
    delayedBody:
      'At {{checkedAt}} your connection was {{delayMin}} min late. Leave at {{departure}} in case it catches up, or tap for live times.',
  },
};
