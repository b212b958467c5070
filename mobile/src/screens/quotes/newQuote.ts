import { dayOf } from '@sunrafter/shared/dates';
import type { RecordOf } from '@sunrafter/shared/entities';
import type { Company } from '@sunrafter/shared/entities/company';
import { quoteDefaults, type Quote } from '@sunrafter/shared/entities/quote';
import type { Job } from '../../hooks/useJob';
import { newestFirst, sorted } from '../../store/orders';
import type { Records } from '../../store/Records';

/** The job that a record or a route names, if it names one. */
export const jobOf = ({ requestId, projectId }: { [Id in keyof Job]?: string | null }): Job | undefined =>
  requestId ? { requestId } : projectId ? { projectId } : undefined;

function workOn<E extends 'calcResult' | 'roofDesign'>(entity: E, job: Job, records: Records): RecordOf<E>[] {
  const projectId = job.projectId ?? records.get('request', job.requestId)?.projectId;
  return sorted(records.where(entity, projectId ? 'projectId' : 'requestId', projectId ?? job.requestId!), newestFirst);
}

/** The design to print: the preferred or else the newest of those that show this many panels. */
export function designIdFor(job: Job, records: Records, panelCount?: number, preferredId?: string): string | null {
  const fitting = workOn('roofDesign', job, records).filter(
    ({ panels }) => !panelCount || panels.length === panelCount,
  );
  return (fitting.find(({ id }) => id === preferredId) ?? fitting[0])?.id ?? null;
}

/** A new quote starts from the company's defaults, linked to the latest work on its job. */
export function newQuoteFields(job: Job, records: Records, company: Company | undefined): Partial<Quote> {
  const [calculation] = workOn('calcResult', job, records);
  return {
    ...quoteDefaults(company, dayOf(Date.now())),
    calcResultId: calculation?.id ?? null,
    roofDesignId: designIdFor(job, records, calculation?.outputs.panelCount),
  };
}
