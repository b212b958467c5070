import type { Member } from '@sunrafter/shared/entities/member';
import { useRecord } from './useRecords';
import { useEngine } from './useServices';

/** The signed-in member. Until the first sync has brought their record, it is as the sign-in gave it. */
export function useMe(): Member {
  const { member } = useEngine().api.session;
  return useRecord('member', member.id) ?? member;
}
