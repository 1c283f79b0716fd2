// The signed-in user of the tests, and their saved places.
import type { Place, User } from '../../src/services/generated';

const USER_ID = '11111111-1111-4111-8111-111111111111';
const COMPANY_ID = '22222222-2222-4222-8222-222222222222';

export const HOME_PLACE: Place = {
  id: '33333333-3333-4333-8333-333333333333',
  userId: USER_ID,
  label: 'Home',
  address: 'Dornacher Straße 9, 4040 Linz',
  lat: 48.3312,
  lon: 14.3121,
};

export const WORK_PLACE: Place = {
  id: '44444444-4444-4444-8444-444444444444',
  userId: USER_ID,
  label: 'Work',
  address: 'Stahlstraße 21, 4020 Linz',
  lat: 48.2781,
  lon: 14.3234,
};

export const TEST_USER: User = {
  id: USER_ID,
  authSubject: 'anna@stahl.example',
  displayName: 'Anna Berger',
  email: 'anna@stahl.example',
  companyId: COMPANY_ID,
  company: { id: COMPANY_ID, name: 'Stahl AG', emailDomain: 'stahl.example' },
  homePlaceId: HOME_PLACE.id,
  workPlaceId: WORK_PLACE.id,
  defaultModes: ['walk', 'transit'],
  language: 'en',
  rideEmailsEnabled: true,
  rideNotificationsEnabled: true,
  chatNotificationsEnabled: true,
  isOnboarded: true,
  createdAt: '2026-09-01T08:00:00+02:00',
};
