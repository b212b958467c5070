import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { fileRecordSchema, inertType, MAX_FILE_BYTES, type FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { Refusal } from '@sunrafter/shared/problems';
import type { Fields } from '@sunrafter/shared/sync/wire';
import { check, invalid } from '@sunrafter/shared/validation/check';
import { object, optionalId, optionalLine } from '@sunrafter/shared/validation/fields';
import { Router, type Request, type Response } from 'express';
import multer from 'multer';
import type { InferType } from 'yup';
import { authenticate } from '../auth/signIns';
import { refuseDeclaredOver } from '../http/bodies';
import { pathId, queryText } from '../http/input';
import { CompanyRecords } from '../records/CompanyRecords';
import { requireEpoch } from '../records/epoch';
import type { Reactions } from '../records/Writer';
import type { Dependencies, Services } from '../services';
import { thumbnailKey } from './FileFolder';

const MAX_THUMBNAIL_BYTES = 256 * 1024;
/** The largest file and thumbnail, and as much again as a thumbnail for fields and headers. */
const MAX_FORM_BYTES = MAX_FILE_BYTES + 2 * MAX_THUMBNAIL_BYTES;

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

/** A misspelt owner must not pass for none, which would make the file the company's logo. */
function readForm(fields: Fields): InferType<typeof formSchema> {
  const known = [...Object.keys(formSchema.fields), ...Object.keys(fileRecordSchema.fields), 'companyId'];
  const unknown = Object.keys(fields).find((field) => !known.includes(field));
  if (unknown !== undefined) throw invalid(unknown.slice(0, 64), 'unknownField');
  return check(formSchema, fields);
}

type Parts = Partial<Record<'file' | 'thumbnail', Express.Multer.File[]>>;

export function fileRoutes(services: Services): Router {
  const { db, files, writer } = services;
  const streamToDisk = promisify(
    multer({
      dest: files.incoming,
      defParamCharset: 'utf8',
      limits: { fileSize: MAX_FILE_BYTES, parts: 20, fieldSize: 2048, fieldNestingDepth: 0 },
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
    if (thumbnail && thumbnail.size > MAX_THUMBNAIL_BYTES) throw invalid('thumbnail', 'atMost', MAX_THUMBNAIL_BYTES);
    const { id, device, name, ...links } = readForm({ ...req.body });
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
    // Compressing would cost a download its length, and gain little on photos and PDFs.
    res.attachment(name).type(inertType(mime)).append('Cache-Control', 'no-transform');
    res.set('Content-Security-Policy', "sandbox; default-src 'none'").sendFile(key, { root: files.root });
  }

  return Router()
    .post('/files', refuseDeclaredOver(MAX_FORM_BYTES, 'file_too_large'), async (req, res) => {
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
