import { useNavigation } from '@react-navigation/native';
import type { RoofDesign } from '@sunrafter/shared/entities/roofDesign';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { AddRow, ListRow } from '../../components/Rows';
import { ShortList } from '../../components/ShortList';
import { SyncMark } from '../../components/SyncMark';
import { useFormat } from '../../hooks/useFormat';
import { useJobRecords, type Job } from '../../hooks/useJob';
import { PlanThumbnail } from './PlanThumbnail';
import { useSizeText } from './useSizeText';

/** A job's roof designs, and a way to add one. */
export function DesignList({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sizeText = useSizeText();
  const designs = useJobRecords('roofDesign', job);

  const row = (design: RoofDesign): ReactElement => (
    <ListRow
      leading={<PlanThumbnail roof={design} />}
      title={sizeText(design)}
      subtitle={`${t('roof.faceCount', { count: design.faces.length })} · ${format.nearDay(design.updatedAt)}`}
      trailing={
        <>
          <SyncMark id={design.id} />
          <Icon icon={ChevronRight} size={18} />
        </>
      }
      onPress={() => navigation.navigate('RoofDesigner', { id: design.id })}
    />
  );
  return (
    <ShortList items={designs} renderItem={row}>
      <AddRow label={t('roof.add')} onPress={() => navigation.navigate('RoofDesigner', job)} />
    </ShortList>
  );
}
