import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { Refusal } from '@sunrafter/shared/problems';
import { syncLimits, type PushReply } from '@sunrafter/shared/sync/wire';
import { epochOf, type SyncState } from '../store/syncSlice';
import type { SyncContext } from './context';
import { isUpload, isWaiting, toWire, type PendingChange } from './pendingChange';

const BATCH_CHARS = 400_000;

/** After a failure only a few changes are tried, since each try is written down for each of them. */
const PROBE_CHANGES = 25;

function waitingIn(state: SyncState): PendingChange[] {
  const epoch = epochOf(state);
  return state.queue.filter((change) => isWaiting(change, epoch));
}

function nextBatch(state: SyncState): PendingChange[] {
  const waiting = waitingIn(state);
  const uploading = new Set(waiting.filter(isUpload).map(({ recordId }) => recordId));
  const batch = waiting
    .filter(({ recordId }) => !uploading.has(recordId))
    .slice(0, state.status.isOffline ? PROBE_CHANGES : syncLimits.batchChanges);
  let chars = 0;
  return batch.filter(({ payload }, index) => (chars += JSON.stringify(payload).length) <= BATCH_CHARS || index === 0);
}

/** An upload waits for the changes made before it, since it may belong to a record that one of them creates. */
function nextUpload(state: SyncState): PendingChange | undefined {
  const [first] = waitingIn(state);
  return first && isUpload(first) && epochOf(state) ? first : undefined;
}

/** Sends changes and notes what became of them. A failure leaves them queued, with one more attempt to their name. */
async function attempt(
  { queue }: SyncContext,
  changes: PendingChange[],
  send: () => Promise<PendingChange[]>,
): Promise<void> {
  const settled = await send().catch(async (error: unknown) => {
    await queue.update(changes.map((change) => ({ ...change, attempts: change.attempts + 1 })));
    throw error;
  });
  await queue.update(settled);
}

/** Sends the next batch of changes. Returns false if none was waiting. */
export async function pushBatch(context: SyncContext): Promise<boolean> {
  const { api, signal, state, setStatus } = context;
  const batch = nextBatch(state());
  if (!batch.length) return false;

  await attempt(context, batch, async () => {
    const params = { epoch: epochOf(state()) };
    const { body } = await api.call<PushReply>({
      method: 'post',
      url: '/sync',
      params,
      data: batch.map(toWire),
      signal,
    });
    const errors = new Map(body.results.map(({ id, error }) => [id, error]));
    // This includes uploads with an `ack` from before a restore, which would otherwise be sent again.
    const orphans = state().queue.filter(({ needs }) => needs && errors.get(needs));
    const at = api.http.now();
    return [
      ...orphans.map((upload) => ({ ...upload, ack: undefined, error: errors.get(upload.needs!) })),
      ...batch.map((change, index) => {
        const { error, seq } = body.results[index]!;
        return { ...change, error, ack: error ? undefined : { epoch: body.epoch, seq: seq!, at } };
      }),
    ];
  });
  setStatus({ isOffline: false });
  return true;
}

/** Whether the server has judged this very file, as opposed to being busy, restored or cut off mid-way. */
const isVerdict = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  [400, 403, 404, 409, 413].includes(error.status) &&
  !['new_epoch', 'malformed'].includes(error.code);

async function formFor({ files, deviceId }: SyncContext, { recordId, payload }: PendingChange): Promise<FormData> {
  const { name, mime, projectId, requestId, customerId, quoteId } = payload as FileRecord;
  const form = new FormData();
  for (const [field, value] of Object.entries({
    id: recordId,
    device: deviceId,
    name,
    projectId,
    requestId,
    customerId,
    quoteId,
  })) {
    if (value) form.append(field, value);
  }
  for (const variant of ['thumbnail', 'file'] as const) {
    const part = await files.formPart({ id: recordId, mime }, variant);
    if (part) form.append(variant, part);
    else if (variant === 'file') throw new Refusal('file_missing');
  }
  return form;
}

/** Sends the next file. Returns false if none was ready. */
export async function pushUpload(context: SyncContext): Promise<boolean> {
  const { api, signal, state, setStatus } = context;
  const upload = nextUpload(state());
  if (!upload) return false;

  await attempt(context, [upload], async () => {
    const epoch = epochOf(state())!;
    const onUploadProgress = (progress: number): void => setStatus({ upload: { fileId: upload.recordId, progress } });
    const taken = (seq: number): PendingChange[] => [{ ...upload, ack: { epoch, seq, at: api.http.now() } }];
    try {
      const data = await formFor(context, upload);
      const { body } = await api.call<FileRecord>({
        method: 'post',
        url: '/files',
        params: { epoch },
        data,
        signal,
        onUploadProgress,
      });
      return taken(body.version);
    } catch (error) {
      if (!isVerdict(error)) throw error;
      // Nobody else knew this id, so a file that was deleted had landed by an earlier try.
      return error.code === 'stays_deleted' ? taken(0) : [{ ...upload, ack: undefined, error: error.toProblem() }];
    } finally {
      setStatus({ upload: undefined });
    }
  });
  return true;
}
