import { useCallback } from 'react';
import { useEngine, useServices } from '../hooks/useServices';
import { useAppStore } from '../hooks/useStore';
import type { PrintableImage } from '../services/documents';

/** Loads a logo for a letterhead. One that can't be fetched or read gives nothing, and the company's name stands in. */
export function useLogoLoader(): (logoFileId: string | null) => Promise<PrintableImage | undefined> {
  const store = useAppStore();
  const { files } = useEngine();
  const { printableImage } = useServices();
  return useCallback(
    async (logoFileId) => {
      const file = store.getState().sync.view.get('fileRecord', logoFileId);
      try {
        return file && (await printableImage(await files.open(file)));
      } catch (error) {
        console.warn(error);
        return undefined;
      }
    },
    [store, files, printableImage],
  );
}
