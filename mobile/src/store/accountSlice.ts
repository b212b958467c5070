import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingChange } from '../sync/pendingChange';

/** A sign-in that the server ended, with the work that was still on the device. */
export interface Ending {
  reason: 'expired' | 'removed';
  memberId: string;
  email: string;
  unsent: PendingChange[];
}

export type AccountState =
  | { phase: 'starting' }
  | { phase: 'storageFailed' }
  | { phase: 'signedOut'; ending?: Ending }
  | { phase: 'signedIn'; memberId: string };

export const accountSlice = createSlice({
  name: 'account',
  initialState: { phase: 'starting' } as AccountState,
  reducers: { accountChanged: (_state, { payload }: PayloadAction<AccountState>) => payload },
});

export const { accountChanged } = accountSlice.actions;
