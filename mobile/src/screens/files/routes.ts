import type { Screens } from '../../navigation/routes';
import { FileScreen } from './FileScreen';
import type { OwnerKind } from './useFiles';

export type FileRoutes = {
  /** A file can belong to both a request and its project. `of` says whose photos to leaf through. */
  File: { id: string; of?: OwnerKind };
};

export const fileScreens: Screens<FileRoutes> = {
  File: { component: FileScreen, path: 'files/:id' },
};
