import { useNavigation } from '@react-navigation/native';
import type { EntityName } from '@sunrafter/shared/entities';
import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useDelete } from '../../hooks/useDelete';
import { Button } from '../Button';

interface Props {
  entity: EntityName;
  id: string;
  /** What the confirmation calls the record. */
  name: string;
  label: string;
}

/** Deletes the record that a `FormScreen` edits, and leaves without a second question about unsaved edits. */
export function DeleteButton({ entity, id, name, label }: Props): ReactElement {
  const navigation = useNavigation();
  const remove = useDelete();
  const { resetForm } = useFormikContext();
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function press(): Promise<void> {
    if (!(await remove(entity, id, name))) return;
    resetForm();
    setDeleted(true);
  }

  return <Button variant="danger" icon={Trash} label={label} onPress={press} />;
}
