import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inertType, MAX_FILE_BYTES, type FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { Refusal } from '@sunrafter/shared/problems';
import { check, invalid } from '@sunrafter/shared/validation/check';
import { object, optionalId, optionalLine } from '@sunrafter/shared/validation/fields';
import { Router, type Request, type Response } from 'express';
import multer from 'multer';
import { authenticate } from '../auth/signIns';
import { pathId, queryText } from '../http/input';
import { CompanyRecords } from '../records/CompanyRecords';
import { requireEpoch } from '../records/epoch';
import type { Reactions } from '../records/Writer';
import type { Dependencies, Services } from '../services';
import { thumbnailKey } from './FileFolder';

const MAX_THUMBNAIL_BYTES = 256 * 1024;

const formSchema = object({
  id: optionalId(),
  device: optionalId(),
  /** Phones percent-encode a part's file name, so the app sends the real one as a field. */
  name: optionalLine(255),
  projectId: optionalId(),
  requestId: optionalId(),
  customerId: optionalId(),
  quoteId: optionalId(),
});

type Parts = Partial<Record<'file' | 'thumbnail', Express.Multer.File[]>>;

export function fileRoutes(services: Services): Router {
  const { db, files, writer } = services;
  const streamToDisk = promisify(
    multer({
      dest: files.incoming,
      defParamCharset: 'utf8',
      limits: { fileSize: MAX_FILE_BYTES + 1, fields: 20, fieldSize: 2048 },
    }).fields([
      { name: 'file', maxCount: 1 },
      { name: 'thumbnail', maxCount: 1 },
    ]),
  );

  async function receive(req: Request, res: Response): Promise<Parts> {
    await streamToDisk(req, res).catch((error: NodeJS.ErrnoException) => {
      // A failed system call, such as a write to a full disk, is our fault and worth a retry.
      if (error.syscall) throw error;
      throw new Refusal(error.code === 'LIMIT_FILE_SIZE' ? 'file_too_large' : 'malformed');
    });
    return (req.files ?? {}) as Parts;
  }

  async function store(req: Request, { file: [file] = [], thumbnail: [thumbnail] = [] }: Parts): Promise<FileRecord> {
    if (!file) throw invalid('file', 'required');
    if (file.size > MAX_FILE_BYTES) throw new Refusal('file_too_large');
    if (thumbnail && thumbnail.size > MAX_THUMBNAIL_BYTES) throw invalid('thumbnail', 'atMost', MAX_THUMBNAIL_BYTES);
    const { id, device, name, ...links } = check(formSchema, { ...req.body });
    const actor = authenticate(services, req);
    requireEpoch(db, queryText(req, 'epoch'));
    const recordId = id ?? randomUUID();
    const storageKey = `${actor.companyId}/${randomUUID()}`;
    const payload = {
      ...links,
      name: name ?? file.originalname,
      mime: file.mimetype,
      sizeBytes: file.size,
      storageKey,
      hasThumbnail: Boolean(thumbnail),
    };

    let record: FileRecord | undefined;
    try {
      await files.keep(file.path, storageKey);
      if (thumbnail) await files.keep(thumbnail.path, thumbnailKey(storageKey));
      return (record = writer.transact(actor.companyId, (tx) => {
        const isRepeat = tx.get('fileRecord', recordId)?.uploaderId === actor.id;
        if (!isRepeat)
          tx.apply(
            { entity: 'fileRecord', recordId, op: 'create', payload },
            { actor, device: device ?? undefined, trusted: true },
          );
        return tx.getAs(actor, 'fileRecord', recordId);
      }));
    } finally {
      if (record?.storageKey !== storageKey) await files.remove(storageKey);
    }
  }

  function find(req: Request): FileRecord {
    const actor = authenticate(services, req);
    return new CompanyRecords(db, actor.companyId).getAs(actor, 'fileRecord', pathId(req));
  }

  function serve(res: Response, key: string, name: string, mime: string): void {
    res.attachment(name).type(inertType(mime));
    res.set('Content-Security-Policy', "sandbox; default-src 'none'").sendFile(key, { root: files.root });
  }

  return Router()
    .post('/files', async (req, res) => {
      authenticate(services, req);
      const parts = await receive(req, res);
      const discardParts = (): Promise<unknown> =>
        Promise.all(
          Object.values(parts)
            .flat()
            .map(({ path }) => rm(path, { force: true })),
        );
      res.status(201).json(await store(req, parts).finally(discardParts));
    })
    .get('/files/:id', (req, res) => {
      const { storageKey, name, mime } = find(req);
      serve(res, storageKey, name, mime);
    })
    .get('/files/:id/thumbnail', (req, res) => {
      serve(res, thumbnailKey(find(req).storageKey), 'thumbnail.jpg', 'image/jpeg');
    });
}

/** Bytes go once their record's deletion has committed, however the record came to be deleted. */
export const fileReactions = ({ files, logger }: Dependencies): Reactions => ({
  fileRecord(file, before, tx) {
    if (!file && before)
      tx.followUps.push(() => void files.remove(before.storageKey).catch((error: unknown) => logger.error(error)));
  },
});
