import type { RoofDesign } from '@sunrafter/shared/entities/roofDesign';
import { useSave } from '../../hooks/useAttempt';
import type { Job } from '../../hooks/useJob';
import { useEditor } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import type { Draft } from './draft';

/**
 * Saves a draft over the design it began as, or as a new one if that has been deleted meanwhile. A job without a
 * position gets the design's, which is how its address enters the address search.
 */
export function useSaveDesign(): (draft: Draft, job: Job, before?: RoofDesign) => Promise<RoofDesign | undefined> {
  const store = useAppStore();
  const editor = useEditor();
  const save = useSave();

  return async (draft, job, before) => {
    const { hasSite, trace, ...fields } = draft;
    const { view } = store.getState().sync;
    const edit =
      before && view.get('roofDesign', before.id)
        ? editor.update('roofDesign', before, fields)
        : editor.create('roofDesign', { ...job, ...fields });

    const request = view.get('request', job.requestId);
    const project = view.get('project', job.projectId ?? request?.projectId);
    const site = project ?? request;
    const pins =
      site?.lat === null
        ? [editor.update(project ? 'project' : 'request', site, { lat: draft.lat, lng: draft.lng })]
        : [];
    return (await save(edit, ...pins)) ? store.getState().sync.view.get('roofDesign', edit.recordId) : undefined;
  };
}
