import { misfitsOf } from '@sunrafter/shared/solar/panelFit';
import { orientations, panelsOn, type Orientation } from '@sunrafter/shared/solar/panelLayout';
import { panelShapes } from '@sunrafter/shared/solar/roofPlan';
import Eraser from 'lucide-react-native/icons/eraser';
import Grid from 'lucide-react-native/icons/grid-3x3';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/Rows';
import { useRecord } from '../../../hooks/useRecords';
import { brand, space } from '../../../theme/tokens';
import { Layer, RefusedPanels, RoofLayers } from '../canvas/layers';
import { RoofCanvas } from '../canvas/RoofCanvas';
import type { StepProps } from '../draft';
import { FaceChips } from '../FaceChips';
import { useSizeText } from '../useSizeText';
import { Workbench } from '../Workbench';
import { PanelPicker } from './PanelPicker';
import { usePanelTools } from './usePanelTools';

export function PanelsStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const sizeText = useSizeText();
  const [orientation, setOrientation] = useState<Orientation>('best');
  const [picking, setPicking] = useState<'model' | 'toFill'>();
  const { face, selected, refusal, ...tools } = usePanelTools({ draft, onChange }, orientation);
  const item = useRecord('stockItem', draft.panelItemId);
  const hasModel = Boolean(draft.panelSpecs);
  const misfits = misfitsOf(draft);
  const own = panelsOn(draft, face);

  const canvas = (
    <RoofCanvas
      draft={draft}
      hint={t(`roof.panels.hint.${!hasModel ? 'model' : selected ? 'selected' : 'place'}`)}
      refusal={refusal.text}
      onTap={hasModel ? tools.tap : () => setPicking('model')}
    >
      {(view) => (
        <>
          <RoofLayers view={view} roof={draft} selected={face} opacity={0.92} />
          <Layer
            view={view}
            shapes={tools.freeCells}
            fill={brand.white}
            fillOpacity={0.08}
            stroke={brand.white}
            strokeOpacity={0.3}
          />
          {selected && (
            <Layer
              view={view}
              shapes={panelShapes(draft, [selected])}
              fill={brand.white}
              fillOpacity={0.25}
              stroke={brand.sun}
              strokePx={3}
            />
          )}
          {refusal.panel && <RefusedPanels view={view} roof={draft} panels={[refusal.panel]} />}
        </>
      )}
    </RoofCanvas>
  );

  return (
    <>
      <Workbench stage={canvas}>
        {selected ? (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={RotateCw}
              label={t('roof.panels.rotate')}
              onPress={() => tools.rotate(selected)}
            />
            <Button
              variant="danger"
              icon={Trash}
              label={t('roof.panels.remove')}
              onPress={() => tools.remove([selected])}
            />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Grid}
              label={t('roof.panels.fill')}
              onPress={() => (hasModel ? tools.fill(draft) : setPicking('toFill'))}
            />
            {misfits.size ? (
              <Button
                variant="danger"
                label={t('roof.panels.removeMisfits', { number: misfits.size })}
                onPress={() => tools.remove(misfits.keys())}
              />
            ) : (
              <Button
                variant="secondary"
                icon={Eraser}
                label={t('roof.panels.clear')}
                disabled={!own.length}
                onPress={() => tools.remove(own)}
              />
            )}
          </ButtonRow>
        )}
        <FaceChips roof={draft} selected={face} onSelect={tools.selectFace} />
        <CardList>
          <ListRow
            icon={SolarPanel}
            title={item?.name ?? t(hasModel ? 'roof.panels.model' : 'roof.panels.choose')}
            subtitle={sizeText(draft)}
            onPress={() => setPicking('model')}
          />
          <Row
            role="radiogroup"
            aria-label={t('roof.panels.orientation.label')}
            gap="xs"
            wrap
            style={styles.orientations}
          >
            {orientations.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`roof.panels.orientation.${name}`)}
                selected={name === orientation}
                onPress={() => setOrientation(name)}
              />
            ))}
          </Row>
        </CardList>
      </Workbench>
      {picking && (
        <PanelPicker
          selectedId={draft.panelItemId}
          onPick={(model) => (picking === 'toFill' ? tools.fill : onChange)({ ...draft, ...model })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ orientations: { paddingTop: space.xs } });
