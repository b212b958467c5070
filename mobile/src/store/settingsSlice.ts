import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { languages } from '@sunrafter/shared/text/languages';
import { unitSystems } from '@sunrafter/shared/text/units';
import { choice, object } from '@sunrafter/shared/validation/fields';
import type { InferType } from 'yup';

export const appearances = ['dark', 'light'] as const;

export const settingsSchema = object({
  language: choice(languages).default('en'),
  units: choice(unitSystems).default('metric'),
  appearance: choice(appearances).default('dark'),
});

export type Settings = InferType<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.getDefault() as Settings,
  reducers: { settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = settingsSlice.actions;
