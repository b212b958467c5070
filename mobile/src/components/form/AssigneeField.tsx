import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembers } from '../../hooks/useMembers';
import { useRecord } from '../../hooks/useRecords';
import { Avatar } from '../Avatar';
import type { FormFieldProps } from './Field';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

/** Picks an active member. One who has since left still shows while the work is theirs. */
export function AssigneeField(props: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const members = useActiveMembers();
  const current = useRecord('member', useFormField<string | null>(props.name).value);
  return (
    <PickerField
      {...props}
      clearable
      placeholder={t('common.unassigned')}
      items={current && !current.active ? [current, ...members] : members}
      describe={({ name, role }) => ({
        title: name,
        subtitle: t(`terms.role.${role}`),
        leading: <Avatar name={name} />,
      })}
    />
  );
}
