import type { EntityName } from '../entities';
import type { Problem } from '../problems';

/** On every reply of our server, in milliseconds. It sets the device's clock right, and tells us from a captive portal. */
export const SERVER_TIME_HEADER = 'sunrafter-time';

export const syncLimits = {
  batchChanges: 1000,
  bodyBytes: 4 * 1024 * 1024,
  pageRecords: 5000,
  waitSeconds: 55,
} as const;

export type Fields = Record<string, unknown>;

export const operations = ['create', 'update', 'delete'] as const;

/** What someone wants done to one record. */
export interface Intent {
  entity: EntityName;
  recordId: string;
  op: (typeof operations)[number];
  payload: Fields;
}

export interface Change extends Intent {
  id: string;
  updatedAt: string;
  /** The cursor up to which the author had seen the company's records. */
  seen?: string;
  /** Names the queue it came from. A device has always seen its own earlier changes. */
  device?: string;
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'superseded' | 'refused';
  /** A pull that has caught up to this sequence number includes the change. */
  seq?: number;
  error?: Problem;
}

export interface PushReply {
  epoch: string;
  results: ChangeResult[];
}

/** Records as rows under one list of field names, which is half the size of a list of objects. */
export interface RowSet {
  fields: string[];
  rows: unknown[][];
}

export interface PullPage {
  cursor: string;
  more: boolean;
  /** The page starts from the beginning, so records held from earlier cursors are void. */
  reset: boolean;
  /** The company's latest sequence number. */
  head: number;
  time: number;
  companyId: string;
  records: Partial<Record<EntityName, RowSet>>;
  deleted: [EntityName, string][];
}

/** A place in one role's view of one company's history. A restored backup starts a new epoch. */
export interface Cursor {
  epoch: string;
  role: string;
  seq: number;
}

export const formatCursor = ({ epoch, role, seq }: Cursor): string => `${epoch}.${role}.${seq}`;

export function parseCursor(text: unknown): Cursor | undefined {
  const [, epoch, role, seq] = (typeof text === 'string' && /^(\w{1,32})\.([a-z]{1,16})\.(\d{1,15})$/.exec(text)) || [];
  return epoch && role ? { epoch, role, seq: Number(seq) } : undefined;
}
