import { useState, type ReactElement } from 'react';
import { WithOpenedRecord } from '../../components/WithRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Designer } from './Designer';

export function RoofDesignerScreen({ route, navigation }: ScreenProps<'RoofDesigner'>): ReactElement {
  const { id, requestId, projectId } = route.params ?? {};
  // A first save puts the new id in the link, for a reload. The designer carries on as it is, with its undo steps.
  const [created, setCreated] = useState<{ id: string; openedId?: string }>();
  const openedId = created && created.id === id ? created.openedId : id;

  function linkTo(savedId: string): void {
    setCreated({ id: savedId, openedId });
    navigation.setParams({ id: savedId });
  }

  return (
    <WithOpenedRecord entity={projectId ? 'project' : 'request'} id={projectId ?? requestId}>
      {() => (
        <WithOpenedRecord entity="roofDesign" id={openedId}>
          {(design) => <Designer opened={design} job={{ requestId, projectId }} onSaved={linkTo} />}
        </WithOpenedRecord>
      )}
    </WithOpenedRecord>
  );
}
