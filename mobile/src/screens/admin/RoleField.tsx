import { roles, type Role } from '@sunrafter/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { useFormField } from '../../components/form/useFormField';

/** The form's `role`, with what the chosen one may do. */
export function RoleField(): ReactElement {
  const { t } = useTranslation();
  const { value } = useFormField<Role>('role');
  return (
    <ChoiceField
      name="role"
      label={t('admin.team.role')}
      hint={t(`admin.team.roleHint.${value}`)}
      options={roles.map((role) => ({ value: role, label: t(`terms.role.${role}`) }))}
    />
  );
}
