import { useEffect } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useEngine } from '../../hooks/useServices';
import { useAppSelector, useCompany } from '../../hooks/useStore';

/** Fetches the company's logo while there is a network, so that a PDF made offline has it. */
export function LogoKeeper(): null {
  const { files } = useEngine();
  const logo = useRecord('fileRecord', useCompany()?.logoFileId);
  const isOffline = useAppSelector(({ sync }) => sync.status.isOffline);
  useEffect(() => {
    if (logo && !isOffline) files.open(logo).catch(console.warn);
  }, [files, logo, isOffline]);
  return null;
}
