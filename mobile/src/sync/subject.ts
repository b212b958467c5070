import type { EntityName } from '@sunrafter/shared/entities';
import type { AnyRecord, Reader } from '@sunrafter/shared/entities/entity';

const parents = { itemId: 'stockItem', projectId: 'project', requestId: 'request', customerId: 'customer' } as const;

/** What people call a record: its own name or, lacking one, that of the record it belongs to. */
export function subjectOf(records: Reader, entity: EntityName, id: string): string {
  const record = records.get(entity, id) as AnyRecord | undefined;
  const name = record?.name ?? record?.title ?? record?.number;
  if (typeof name === 'string') return name;
  const [field, parent] = Object.entries(parents).find(([key]) => record?.[key]) ?? [];
  return parent ? subjectOf(records, parent, record![field!] as string) : '';
}
