import { useState, type ReactNode } from 'react';
import { ConvertSheet } from './ConvertSheet';

/** `convert` offers to turn a request into a project, in `dialog`, which the screen renders. The screen stays. */
export function useConvertRequest(): { convert(requestId: string): void; dialog: ReactNode } {
  const [requestId, setRequestId] = useState<string>();
  return {
    convert: setRequestId,
    dialog: requestId ? <ConvertSheet requestId={requestId} onClose={() => setRequestId(undefined)} /> : null,
  };
}
