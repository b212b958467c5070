import type { Role } from '@sunrafter/shared/roles';

export const SAMPLE_PASSWORD = 'sunny-side-up';

export const logins: Record<Role, { name: string; email: string }> = {
  admin: { name: 'Mara Vogt', email: 'mara@sunrafter.test' },
  sales: { name: 'Deniz Kaya', email: 'deniz@sunrafter.test' },
  project: { name: 'Jonas Brandt', email: 'jonas@sunrafter.test' },
};
