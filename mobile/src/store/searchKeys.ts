import type { Customer } from '@sunrafter/shared/entities/customer';
import type { Project } from '@sunrafter/shared/entities/project';
import type { Request } from '@sunrafter/shared/entities/request';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { memoize } from '@sunrafter/shared/memoize';
import { searchKey } from '@sunrafter/shared/text/search';

/** What each kind of record is found by, worked out once for each record. */
export const customerKey = memoize(({ name, address, email, tags, phone }: Customer) =>
  searchKey([name, address, email, ...tags], phone),
);

export const requestKey = memoize(({ siteAddress }: Request) => searchKey([siteAddress]));

export const projectKey = memoize(({ name, siteAddress }: Project) => searchKey([name, siteAddress]));

export const itemKey = memoize(({ name, sku }: StockItem) => searchKey([name, sku]));
