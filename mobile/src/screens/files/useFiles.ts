import type { FileRecord } from '@sunrafter/shared/entities/fileRecord';
import { useMemo } from 'react';
import { useRelated } from '../../hooks/useRecords';
import { sorted } from '../../store/orders';
import type { FileOwner } from '../../sync/Editor';

export const ownerKinds = ['project', 'request', 'customer'] as const;
export type OwnerKind = (typeof ownerKinds)[number];

export const kindOf = (owner: FileOwner): OwnerKind => ownerKinds.find((kind) => owner[`${kind}Id`]) ?? 'project';

/** An owner's files, newest first. A photo is a file with a thumbnail; any other is known by its name. */
export function useFiles(owner: FileOwner, kind = kindOf(owner)): Record<'photos' | 'documents', FileRecord[]> {
  const files = useRelated('fileRecord', `${kind}Id`, owner[`${kind}Id`]);
  return useMemo(() => {
    const newestFirst = sorted(files, ({ createdAt }) => createdAt).reverse();
    return {
      photos: newestFirst.filter(({ hasThumbnail }) => hasThumbnail),
      documents: newestFirst.filter(({ hasThumbnail }) => !hasThumbnail),
    };
  }, [files]);
}
