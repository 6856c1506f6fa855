import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '@customTypes/preferences';

type Choices = Omit<Preferences, 'updatedAt'>;

export const DEFAULT_CHOICES: Choices = {
  themeMode: 'system',
  colorTheme: 'classic',
  streamSourceId: null,
};

const initialState: Preferences = {
  ...DEFAULT_CHOICES,
  updatedAt: new Date(0).toISOString(),
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChosen: {
      prepare: (choices: Partial<Choices>) => ({
        payload: { ...choices, updatedAt: new Date().toISOString() },
      }),
      reducer: (state, action: PayloadAction<Partial<Preferences>>) => ({
        ...state,
        ...action.payload,
      }),
    },
  },
});

export const { preferencesChosen } = preferencesSlice.actions;
