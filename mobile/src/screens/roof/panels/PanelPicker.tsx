import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import type { PanelSpecs } from '@sunrafter/shared/entities/roofDesign';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { isTooSmall, missingSpecs, panelSpecsOf } from '@sunrafter/shared/solar/roofRules';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { noticeIcons } from '../../../components/Notice';
import { PickerSheet } from '../../../components/PickerSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import { useTable } from '../../../hooks/useRecords';
import { useActor } from '../../../hooks/useStore';
import { byName } from '../../../store/orders';

export interface PanelModel {
  panelItemId: string;
  panelSpecs: PanelSpecs;
}

interface Props {
  selectedId: string | null;
  onPick(model: PanelModel): void;
  onClose(): void;
}

function usableSpecs(item: StockItem): PanelSpecs | undefined {
  const specs = panelSpecsOf(item);
  return specs && !isTooSmall(specs) ? specs : undefined;
}

export function PanelPicker({ onPick, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { mm } = useMeasures();
  const confirm = useConfirm();
  const editsCatalogue = can(useActor(), 'update', 'stockItem');
  const catalogue = useTable('stockItem');
  const items = useMemo(
    () => catalogue.sortedBy(byName).filter(({ kind, archived }) => kind === 'panel' && !archived),
    [catalogue],
  );

  function flawOf(item: StockItem): string {
    const specs = missingSpecs(item).map((name) => t(`roof.panels.spec.${name}`));
    return specs.length ? t('roof.panels.missing', { specs: specs.join(', ') }) : t('problems.panel_too_small');
  }

  function describe(item: StockItem) {
    const specs = usableSpecs(item);
    return {
      title: item.name,
      leading: specs ? <Icon icon={SolarPanel} /> : <Icon icon={noticeIcons.warning} tone="warning" />,
      subtitle: specs
        ? t('roof.panels.specs', {
            watts: format.number(specs.wattPeak),
            width: format.number(specs.widthMm / mm.scale, 1),
            height: format.measure(specs.heightMm, mm, 1),
          })
        : flawOf(item),
    };
  }

  async function pick(item: StockItem): Promise<void> {
    const panelSpecs = usableSpecs(item);
    if (panelSpecs) return onPick({ panelItemId: item.id, panelSpecs });
    const wantsToEdit = await confirm({
      title: t('roof.panels.unusable', { name: item.name }),
      message: editsCatalogue ? flawOf(item) : `${flawOf(item)} ${t('roof.panels.askAdmin')}`,
      confirmLabel: editsCatalogue ? t('common.edit') : undefined,
    });
    if (wantsToEdit) navigation.navigate('CatalogueItemForm', { id: item.id });
  }

  function addToCatalogue(): void {
    sheet.onClose();
    navigation.navigate('CatalogueItemForm', { kind: 'panel' });
  }

  return (
    <PickerSheet
      {...sheet}
      title={t('roof.panels.model')}
      items={items}
      describe={describe}
      onPick={pick}
      empty={
        <EmptyState
          icon={SolarPanel}
          title={t('roof.panels.none')}
          message={t(editsCatalogue ? 'roof.panels.noneHint' : 'roof.panels.askAdmin')}
        >
          {editsCatalogue && <Button label={t('roof.panels.addModel')} onPress={addToCatalogue} />}
        </EmptyState>
      }
    />
  );
}
