import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDelete } from './useDelete';

/** `useDelete` for the record of an open form. It goes back once the form is reset, so nobody is asked about lost edits. */
export function useDeleteAndLeave(form: { resetForm(): void }): ReturnType<typeof useDelete> {
  const navigation = useNavigation();
  const remove = useDelete();
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return async (...record) => {
    if (!(await remove(...record))) return false;
    form.resetForm();
    setDeleted(true);
    return true;
  };
}
