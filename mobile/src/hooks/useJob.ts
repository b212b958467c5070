import type { RecordOf } from '@sunrafter/shared/entities';
import type { Customer } from '@sunrafter/shared/entities/customer';
import type { Project } from '@sunrafter/shared/entities/project';
import type { Request } from '@sunrafter/shared/entities/request';
import { newestFirst, sorted } from '../store/orders';
import { useRecord, useRelated } from './useRecords';

/** The request or project that a quote, calculation, design or file is for. */
export interface Job {
  requestId?: string;
  projectId?: string;
}

type JobIds = { [Id in keyof Job]?: string | null };

/** The job's customer, and the record that holds its site: the project once there is one, else the request. */
export function useJob({ requestId, projectId }: JobIds): { site?: Project | Request; customer?: Customer } {
  const request = useRecord('request', requestId);
  const site = useRecord('project', projectId ?? request?.projectId) ?? request;
  return { site, customer: useRecord('customer', site?.customerId) };
}

/** The job's records of one kind, newest first. */
export const useJobRecords = <E extends 'quote' | 'calcResult' | 'roofDesign' | 'fileRecord'>(
  entity: E,
  { requestId, projectId }: JobIds,
): RecordOf<E>[] =>
  sorted(useRelated(entity, projectId ? 'projectId' : 'requestId', projectId ?? requestId), newestFirst);
