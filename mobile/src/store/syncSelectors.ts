import { createSelector } from '@reduxjs/toolkit';
import { ensure } from '@sunrafter/shared/memoize';
import { isWaiting, type PendingChange } from '../sync/pendingChange';
import type { AppState } from './createStore';
import { epochOf } from './syncSlice';

const selectQueue = ({ sync }: AppState): readonly PendingChange[] => sync.queue;

export const selectWaiting = createSelector([selectQueue, ({ sync }: AppState) => epochOf(sync)], (queue, epoch) =>
  queue.filter((change) => isWaiting(change, epoch)),
);

export const selectRefused = createSelector([selectQueue], (queue) => queue.filter(({ error }) => error));

/** The refused and then the waiting changes of each record, by its id. */
export const selectUnsettled = createSelector([selectRefused, selectWaiting], (refused, waiting) => {
  const byRecord = new Map<string, PendingChange[]>();
  for (const change of [...refused, ...waiting]) ensure(byRecord, change.recordId, () => []).push(change);
  return byRecord;
});

/** How many refused or replaced changes wait for the user. */
export const selectAttentionCount = (state: AppState): number =>
  selectRefused(state).length + state.sync.view.table('replacedEdit').size;
