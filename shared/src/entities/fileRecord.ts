import { Refusal } from '../problems';
import { everyone, nobody } from '../roles';
import { flag, id, line, number, object, optionalId } from '../validation/fields';
import { completeJobLink, jobFields, jobReferences } from './conversion';
import type { Entity, Stored } from './entity';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

/** The type to hand an upload to a browser as: its own if that can never run as a page, else plain bytes. */
export const inertType = (mime: string): string =>
  /^(image\/(png|jpeg|gif|webp|heic|avif)|application\/pdf)$/.test(mime) ? mime : 'application/octet-stream';

export const fileRecordSchema = object({
  ...jobFields,
  customerId: optionalId(),
  quoteId: optionalId(),
  name: line(255).required(),
  mime: line(255).required(),
  sizeBytes: number(0, MAX_FILE_BYTES).integer().required(),
  storageKey: line(200).required(),
  hasThumbnail: flag(false),
  uploaderId: id().required(),
});

export type FileRecord = Stored<typeof fileRecordSchema>;

export const isLogo = (file: FileRecord): boolean =>
  !(file.projectId ?? file.requestId ?? file.customerId ?? file.quoteId);

export const fileRecord: Entity<FileRecord> = {
  path: 'files',
  schema: fileRecordSchema,
  access: { read: everyone, create: everyone, update: nobody, delete: everyone },
  serverCreated: true,
  ownedBy: 'uploaderId',
  financeWhen: 'quoteId',
  references: {
    ...jobReferences,
    customerId: { to: 'customer', onDelete: 'cascade' },
    quoteId: { to: 'quote', onDelete: 'cascade' },
  },
  defaults: (_payload, { actor }) => ({ uploaderId: actor.id }),
  rules(file, _before, { actor, records }) {
    if (isLogo(file) && actor.role !== 'admin') throw new Refusal('forbidden');
    return completeJobLink(file, records);
  },
  consequences(file, _before, { update }) {
    if (file.quoteId) update('quote', file.quoteId, { pdfFileId: file.id });
    if (isLogo(file) && file.mime.startsWith('image/')) update('company', file.companyId, { logoFileId: file.id });
  },
};
