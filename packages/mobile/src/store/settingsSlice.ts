// Device preferences, which outlast a sign-out.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../locales';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

const initialState: Settings = { theme: 'system', language: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
