export const roles = ['admin', 'sales', 'project'] as const;
export type Role = (typeof roles)[number];

export const everyone: readonly Role[] = roles;
export const financeRoles: readonly Role[] = ['admin', 'sales'];
export const admins: readonly Role[] = ['admin'];
export const nobody: readonly Role[] = [];

export const seesFinance = (role: Role): boolean => financeRoles.includes(role);

/** The member on whose behalf something is read or changed. */
export interface Actor {
  id: string;
  companyId: string;
  role: Role;
}
