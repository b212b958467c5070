import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { MAX_FILE_BYTES, type FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { quoteNumber } from '@sunrafter/shared/entities/quote';
import { Refusal } from '@sunrafter/shared/problems';
import { diffFields } from '@sunrafter/shared/sync/diff';
import { Overlay } from '@sunrafter/shared/sync/Overlay';
import { formatCursor, parseCursor, type Fields, type Intent } from '@sunrafter/shared/sync/wire';
import { number } from 'yup';
import type { SyncContext } from './context';
import { isUpload, keyAfter, type PendingChange } from './pendingChange';
import { applyLocally, isUnconfirmed } from './replay';
import { StorageFull } from './Shelf';
import { subjectOf } from './subject';

/** A file that the user picked, took or made, wherever the platform has put it. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** A small JPEG of it. */
  thumbnailUri?: string;
}

export interface Edit extends Intent {
  /** How far the user had seen when they began, if that is less than the device holds by now. */
  seenSeq?: number;
  file?: LocalFile;
}

export type FileOwner = Partial<Pick<FileRecord, 'projectId' | 'requestId' | 'customerId' | 'quoteId'>>;

/** How screens change records: describe edits with `create`, `update`, `delete` and `upload`, then `save` them. */
export class Editor {
  constructor(private readonly context: SyncContext) {}

  create<E extends EntityName>(entity: E, fields: Partial<RecordOf<E>>, recordId = this.context.device.newId()): Edit {
    return { entity, recordId, op: 'create', payload: fields };
  }

  /** `before` is the record as the user saw it when they began. Only what differs from it is sent. */
  update<E extends EntityName>(entity: E, before: RecordOf<E>, fields: Partial<RecordOf<E>>): Edit {
    const isCurrent = this.context.state().view.get(entity, before.id)?.version === before.version;
    return {
      entity,
      recordId: before.id,
      op: 'update',
      payload: diffFields(entity, before, fields),
      seenSeq: isCurrent ? undefined : before.version,
    };
  }

  /** Describe it before asking the user to confirm, so that nothing that arrives meanwhile goes with it. */
  delete(entity: EntityName, recordId: string): Edit {
    return { entity, recordId, op: 'delete', payload: {}, seenSeq: this.context.state().confirmed.settledSeq };
  }

  upload(file: LocalFile, owner: FileOwner): Edit {
    if (file.sizeBytes > MAX_FILE_BYTES) throw new Refusal('file_too_large');
    const id = this.context.device.newId();
    const { name, mime, sizeBytes, thumbnailUri } = file;
    return {
      ...this.create(
        'fileRecord',
        { ...owner, name, mime, sizeBytes, storageKey: id, hasThumbnail: Boolean(thumbnailUri) },
        id,
      ),
      file,
    };
  }

  /** Resolves once all the edits are in storage and in the view. Throws a `Refusal` or `StorageFull` with none of them saved. */
  save(...edits: Edit[]): Promise<void> {
    const { shelf, queue, files } = this.context;
    return shelf.exclusive(async () => {
      const changes = this.toChanges(edits.filter(({ op, payload }) => op !== 'update' || Object.keys(payload).length));
      for (const { file, recordId: id } of edits) {
        if (file) await this.withRoom(() => files.keep({ ...file, id }, 'file', file.uri));
        if (file?.thumbnailUri) await this.withRoom(() => files.keep({ ...file, id }, 'thumbnail', file.thumbnailUri!));
      }
      if (changes.length) await this.withRoom(() => queue.add(changes));
    });
  }

  /** Why these edits could not be saved as things stand, if there is a reason. */
  refusalOf(...edits: Edit[]): Refusal | undefined {
    try {
      this.toChanges(edits);
      return undefined;
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  /** Queues refused changes again, perhaps mended, as new ones. */
  async resend(refused: readonly PendingChange[]): Promise<void> {
    await this.save(...refused.map(({ entity, recordId, op, payload }) => ({ entity, recordId, op, payload })));
    await this.discard(refused);
  }

  /** Only a refused change can go: any other may be on its way already. */
  discard(refused: readonly PendingChange[]): Promise<void> {
    return this.context.queue.remove(refused.filter(({ error }) => error));
  }

  /** A number that no other device, tab or call will give. */
  nextQuoteNumber(): Promise<string> {
    const { shelf, api, state } = this.context;
    return shelf.exclusive(async () => {
      const numberOf = (count: number): string =>
        quoteNumber(new Date(api.http.now()).getFullYear(), api.session.quoteCode, count);
      let count = ((await shelf.readValue('quote-count', number())) ?? 0) + 1;
      while (state().view.where('quote', 'number', numberOf(count)).length) count++;
      await this.withRoom(() => shelf.writeValue('quote-count', count));
      return numberOf(count);
    });
  }

  /** Stamps the edits, and tries them on the view so that a broken rule shows at once. */
  private toChanges(edits: Edit[]): PendingChange[] {
    const { device, deviceId, api, state } = this.context;
    const { view, actor, queue } = state();
    const overlay = new Overlay(view);
    const changes: PendingChange[] = [];
    for (const edit of edits) {
      const { entity, recordId, op } = edit;
      // An upload is named by its file, which is how the stored bytes are told from leftovers.
      const id = isUpload(edit) ? recordId : device.newId();
      const now = new Date(api.http.now()).toISOString();
      const lastChanged = overlay.get(entity, recordId)?.updatedAt ?? now;
      const change: PendingChange = {
        id,
        entity,
        recordId,
        op,
        key: keyAfter((changes.at(-1) ?? queue.at(-1))?.key, id),
        payload: edit.payload,
        updatedAt: lastChanged > now ? lastChanged : now,
        seen: this.seenFor(edit),
        device: deviceId,
        subject: subjectOf(overlay, entity, recordId),
        attempts: 0,
        needs: isUpload(edit) ? changes.find((earlier) => !isUpload(earlier))?.id : undefined,
      };
      applyLocally(overlay, change, actor);
      changes.push({
        ...change,
        payload: JSON.parse(JSON.stringify(edit.payload)) as Fields,
        subject: subjectOf(overlay, entity, recordId) || change.subject,
      });
    }
    return changes;
  }

  /** A pending change hides whatever has arrived beneath it, so the user has seen no more of those fields than it had. */
  private seenFor({ entity, recordId, op, payload, seenSeq = Infinity }: Edit): string {
    const { confirmed, queue, actor } = this.context.state();
    const held = Math.max(
      confirmed.settledSeq,
      (op === 'update' && confirmed.records.get(entity, recordId)?.version) || 0,
    );
    const covering = queue.filter(
      (change) =>
        change.recordId === recordId &&
        isUnconfirmed(change, confirmed) &&
        (op === 'delete' || Object.keys(payload).some((field) => field in change.payload)),
    );
    const seq = Math.min(held, seenSeq, ...covering.map(({ seen }) => parseCursor(seen)?.seq ?? 0));
    return formatCursor({ epoch: confirmed.cursor?.epoch ?? 'none', role: actor.role, seq });
  }

  /** When storage is full, what the server also has gives way: first the cache, then the changes already sent. */
  private async withRoom(write: () => Promise<void>): Promise<void> {
    const { cache, queue, state } = this.context;
    const dropSent = (): Promise<void> =>
      queue.remove(state().queue.filter((change) => change.ack && !isUnconfirmed(change, state().confirmed)));
    await write()
      .catch(() => cache.clear().then(write))
      .catch(() => dropSent().then(write))
      .catch((cause: unknown) => {
        throw new StorageFull(undefined, { cause });
      });
  }
}
