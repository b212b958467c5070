import { Refusal } from '../problems';
import { admins, everyone, roles } from '../roles';
import { choice, email, flag, id, limits, line, object } from '../validation/fields';
import type { Entity, Stored } from './entity';

export const memberSchema = object({
  authUid: id().required(),
  name: line(limits.name).required(),
  /** `null` once the member has deleted their account. */
  email: email().nullable().default(null),
  role: choice(roles).required(),
  active: flag(true),
});

export type Member = Stored<typeof memberSchema>;

export const isActiveAdmin = ({ active, role }: Member): boolean => active && role === 'admin';

export const member: Entity<Member> = {
  path: 'members',
  schema: memberSchema,
  access: { read: everyone, create: admins, update: admins, delete: admins },
  serverCreated: true,
  computed: ['authUid', 'email'],
  deleteAs: { active: false },
  ruled: () => ['active', 'role'],
  rules(record, before, { records, trusted }) {
    if (!before) return;
    if (record.active && !before.active && !trusted) throw new Refusal('needs_invite');
    if (isActiveAdmin(before) && !isActiveAdmin(record)) {
      const colleagues = records.where('member', 'companyId', record.companyId).filter(({ id }) => id !== record.id);
      if (!colleagues.some(isActiveAdmin)) throw new Refusal('last_admin');
    }
  },
};
