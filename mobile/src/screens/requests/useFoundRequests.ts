import { isOpenRequest, type Request, type RequestStatus } from '@sunrafter/shared/entities/request';
import { matcher } from '@sunrafter/shared/text/search';
import { useMemo } from 'react';
import { useTable } from '../../hooks/useRecords';
import { newestFirst } from '../../store/orders';
import { customerKey, requestKey } from '../../store/searchKeys';

export interface RequestFilters {
  /** `null` stands for nobody. */
  assigneeId?: string | null;
  source?: Request['source'];
}

type Found = Record<RequestStatus | 'open', Request[]>;

/** The requests that pass the search and filters, newest first, under each chip that shows them. */
export function useFoundRequests(query: string, { assigneeId, source }: RequestFilters): Found {
  const requests = useTable('request');
  const customers = useTable('customer');
  return useMemo(() => {
    const matches = matcher(query);
    function isFound(request: Request): boolean {
      const customer = customers.get(request.customerId);
      return customer ? matches(requestKey(request), customerKey(customer)) : matches(requestKey(request));
    }

    const found: Found = { open: [], new: [], contacted: [], site_visit: [], quoted: [], won: [], lost: [] };
    for (const request of requests.sortedBy(newestFirst)) {
      if (assigneeId !== undefined && request.assigneeId !== assigneeId) continue;
      if ((source && request.source !== source) || (query && !isFound(request))) continue;
      found[request.status].push(request);
      if (isOpenRequest(request)) found.open.push(request);
    }
    return found;
  }, [requests, customers, query, assigneeId, source]);
}
