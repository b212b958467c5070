import type { Position } from '@sunrafter/shared/solar/ground';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { FormScrollView } from '../../../components/FormScrollView';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { size, space } from '../../../theme/tokens';
import { withSite, type Draft, type StepProps } from '../draft';
import { useMaps } from '../useMaps';
import { AddressSearch } from './AddressSearch';
import { CoordinatesField } from './CoordinatesField';

export function SiteStep({ draft, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { locate } = useServices();
  const maps = useMaps();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();
  const moveTo = (position: Position): void => onChange(withSite(draft, position));

  // A fix can take many seconds, and must not undo what was done meanwhile.
  const onScreen = useRef<Draft>(undefined);
  useEffect(() => {
    onScreen.current = draft;
    return () => (onScreen.current = undefined);
  }, [draft]);

  async function findDevice(): Promise<void> {
    setFailure(undefined);
    const found = await locate();
    if (typeof found === 'string') setFailure(found);
    else if (onScreen.current === draft) moveTo(found);
  }

  return (
    <FormScrollView>
      <Column style={styles.content}>
        <Text variant="subheading" role="heading" aria-level={2}>
          {t('roof.site.title')}
        </Text>
        <AddressSearch onPick={moveTo} />
        <CoordinatesField draft={draft} onChange={onChange} />
        <Button variant="secondary" icon={LocateFixed} label={t('roof.site.locate')} onPress={findDevice} />
        {failure && <Notice tone="warning" message={t(`roof.site.${failure}`)} />}
        {maps && (
          <Card bare style={styles.map}>
            <maps.PinMap pin={draft.hasSite ? draft : null} label={t('roof.site.map')} onPin={moveTo} />
          </Card>
        )}
        <Notice message={t(maps ? 'roof.site.mapHint' : 'roof.site.noMap')} />
      </Column>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: size.readable, gap: space.lg, paddingVertical: space.lg },
  map: { height: 300 },
});
