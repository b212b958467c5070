import { showToast } from '../components/Toasts';
import type { Edit } from '../sync/Editor';
import { useErrorText } from './useErrorText';
import { useEditor } from './useServices';

/** Runs something that the user asked for outside a form. A failure becomes a toast, and `false`. */
export function useAttempt(): (work: () => Promise<unknown>) => Promise<boolean> {
  const errorText = useErrorText();
  return async (work) => {
    try {
      await work();
      return true;
    } catch (error) {
      showToast(errorText(error), 'error');
      return false;
    }
  };
}

/** Saves edits made with one tap, such as a tick or a new status. */
export function useSave(): (...edits: Edit[]) => Promise<boolean> {
  const attempt = useAttempt();
  const editor = useEditor();
  return (...edits) => attempt(() => editor.save(...edits));
}
