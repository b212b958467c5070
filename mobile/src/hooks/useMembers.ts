import type { Member } from '@sunrafter/shared/entities/member';
import { useMemo } from 'react';
import { byName } from '../store/orders';
import { useTable } from './useRecords';

/** The people who can be given work, by name. */
export function useActiveMembers(): Member[] {
  const members = useTable('member');
  return useMemo(() => members.sortedBy(byName).filter(({ active }) => active), [members]);
}
