import type { Request, RequestStatus } from '@sunrafter/shared/entities/request';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { showToast } from '../../components/Toasts';
import { useSave } from '../../hooks/useAttempt';
import { useRecord } from '../../hooks/useRecords';
import { useEditor } from '../../hooks/useServices';
import { useStatusNames } from '../../hooks/useStatusNames';
import { StatusSheet } from './StatusSheet';
import { useConvertRequest } from './useConvertRequest';

interface StatusFlow {
  /** Offers the statuses that the request can take. */
  chooseStatus(requestId: string): void;
  moveTo(request: Request, status: RequestStatus): Promise<void>;
  /** For the screen to render. */
  dialog: ReactNode;
}

/** The one place where a request's status changes. Winning converts it, and losing asks first. */
export function useStatusFlow(): StatusFlow {
  const { t } = useTranslation();
  const { statusName } = useStatusNames();
  const editor = useEditor();
  const save = useSave();
  const confirm = useConfirm();
  const conversion = useConvertRequest();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = useRecord('request', chosenId);

  const confirmLoss = (): Promise<boolean> =>
    confirm({
      title: t('requests.status.loseTitle', { status: statusName('lost') }),
      message: t('requests.status.loseMessage'),
      confirmLabel: t('requests.status.loseConfirm'),
      isDestructive: true,
    });

  async function moveTo(request: Request, status: RequestStatus): Promise<void> {
    if (status === 'won') return conversion.convert(request.id);
    if (status === 'lost' && !(await confirmLoss())) return;
    if (await save(editor.update('request', request, { status })))
      showToast(t('requests.status.moved', { status: statusName(status) }));
  }

  return {
    chooseStatus: setChosenId,
    moveTo,
    dialog: chosen ? (
      <StatusSheet
        request={chosen}
        onPick={(status) => moveTo(chosen, status)}
        onClose={() => setChosenId(undefined)}
      />
    ) : (
      conversion.dialog
    ),
  };
}
