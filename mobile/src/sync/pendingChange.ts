import type { Problem } from '@sunrafter/shared/problems';
import type { Change, Intent } from '@sunrafter/shared/sync/wire';

/** A saved change, from the moment it is made until a week after the server took it. */
export interface PendingChange extends Change {
  /** Sorts the queue, and names the change in storage. */
  key: string;
  /** The record's name when the change was made, for describing the change once the record is gone. */
  subject: string;
  attempts: number;
  /** For an upload: the change saved with it, without which it must not be sent. */
  needs?: string;
  /** Set once the server has taken it. */
  ack?: { epoch: string; seq: number; at: number };
  /** Set once the server has refused it. It then stays, unsent, until its author settles it. */
  error?: Problem;
}

/** Uploads travel apart from other changes, so that a large photo holds nothing up. */
export const isUpload = ({ entity, op }: Intent): boolean => entity === 'fileRecord' && op === 'create';

/** Whether it has yet to be sent. What was taken before a restore is sent again. */
export const isWaiting = ({ ack, error }: PendingChange, epoch: string | undefined): boolean =>
  !error && (!ack || ack.epoch !== epoch);

/** Two tabs may give out one position, so the id keeps their keys apart. */
export const keyAfter = (previous: string | undefined, id: string): string =>
  `${String(parseInt(previous ?? '0', 10) + 1).padStart(12, '0')}-${id}`;

export const toWire = ({ id, entity, recordId, op, payload, updatedAt, seen, device }: PendingChange): Change => ({
  id,
  entity,
  recordId,
  op,
  payload,
  updatedAt,
  seen,
  device,
});
