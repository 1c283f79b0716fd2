// Signs users in without the identity provider, and creates new ones through the API.
import { randomUUID } from 'node:crypto';

import { ApiClient, devApi } from './apiClient.ts';

export interface TestPlace {
  address: string;
  lat: number;
  lon: number;
}

export interface TestUser {
  email: string;
  token: string;
  api: ApiClient;
}

export interface UserOptions {
  displayName?: string;
  domain?: 'stahl.example' | 'chemie.example';
  home?: TestPlace | null;
  work?: TestPlace | null;
  defaultModes?: string[];
  isOnboarded?: boolean;
}

// More than 2 km from the seeded rides' origins, so that a test sees only its own offers.
export const HOME: TestPlace = {
  address: 'Ruflinger Straße 18, 4060 Leonding',
  lat: 48.2796,
  lon: 14.2501,
};
export const WORK: TestPlace = {
  address: 'voestalpine-Straße 1, 4020 Linz',
  lat: 48.2752,
  lon: 14.3212,
};

/** Starts a session for `email`, such as the seeded anna@stahl.example. */
export async function signIn(email: string): Promise<TestUser> {
  const { token } = await devApi.post<{ token: string }>('/dev/sessions', {
    email,
  });
  return { email, token, api: new ApiClient(token) };
}

export async function registerUser({
  domain = 'stahl.example',
  home = HOME,
  work = WORK,
  ...profile
}: UserOptions = {}): Promise<TestUser> {
  const user = await signIn(`user-${randomUUID()}@${domain}`);
  await user.api.patch('/me', {
    displayName: 'Clara Berger',
    isOnboarded: true,
    ...profile,
  });
  if (home) {
    await user.api.post('/places', { ...home, label: 'Home', role: 'home' });
  }
  if (work) {
    await user.api.post('/places', { ...work, label: 'Work', role: 'work' });
  }
  return user;
}

/** Uses a new session, because the test may have ended the user's own. */
export async function deleteUser({ email }: TestUser): Promise<void> {
  const { api } = await signIn(email);
  await api.delete('/me');
}

/** Recreates the seeded offers, bookings and chat around the server's current time. */
export async function seedRides(): Promise<void> {
  await devApi.post('/dev/ride-seeds');
}
