import { StackActions, useNavigation } from '@react-navigation/native';
import type { Notification } from '@sunrafter/shared/entities/notification';
import { useSave } from '../../hooks/useAttempt';
import { useEditor } from '../../hooks/useServices';
import type { Routes } from '../../navigation/routes';

const screenOf: Record<Notification['refType'], keyof Routes> = {
  request: 'Request',
  stockItem: 'StockItem',
  task: 'TaskForm',
};

/** Opens the record that a notification is about, and marks it as read. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const editor = useEditor();
  const save = useSave();
  return (notification) => {
    // `navigate` would reuse a task form that is already open, and drop what was typed into it.
    navigation.dispatch(StackActions.push(screenOf[notification.refType], { id: notification.refId }));
    void save(editor.update('notification', notification, { read: true }));
  };
}
