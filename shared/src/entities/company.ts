import { admins, everyone, nobody } from '../roles';
import { number, object, optionalLine, paragraphs, percent } from '../validation/fields';
import type { Entity, Stored } from './entity';
import { letterheadSchema } from './letterhead';
import { projectStages } from './project';
import { requestStatuses } from './request';

/** The company's own words for fixed values. A blank keeps the app's word. */
const labelsFor = <K extends string>(values: readonly K[]) =>
  object(
    Object.fromEntries(values.map((value) => [value, optionalLine(24)])) as Record<K, ReturnType<typeof optionalLine>>,
  );

export const companySchema = letterheadSchema.shape({
  defaultVatPct: percent().default(0),
  quoteValidityDays: number(1, 365).integer().default(30),
  quoteTerms: paragraphs(20_000).default(''),
  stageNames: labelsFor(projectStages),
  statusNames: labelsFor(requestStatuses),
});

export type Company = Stored<typeof companySchema>;

export const company: Entity<Company> = {
  path: 'companies',
  schema: companySchema,
  access: { read: everyone, create: admins, update: admins, delete: nobody },
  serverCreated: true,
  references: { logoFileId: { to: 'fileRecord', onDelete: 'unlink' } },
};
