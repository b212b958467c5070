import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import { useFileUri } from '../../hooks/useFileUri';
import { useRecord } from '../../hooks/useRecords';
import { brand, radius, space } from '../../theme/tokens';

const HEIGHT = 64;

/** The logo on white, as it will be on paper. `pickedUri` is one that has not been saved yet. */
export function CompanyLogo({ fileId, pickedUri }: { fileId: string | null; pickedUri?: string }): ReactElement {
  const { t } = useTranslation();
  const stored = useFileUri(useRecord('fileRecord', fileId), 'file');
  const uri = pickedUri ?? stored.uri;
  if (!uri) return <Disc icon={Building} diameter={HEIGHT} />;
  return (
    <View style={styles.paper}>
      <Image
        accessible
        aria-label={t('admin.company.logo')}
        source={{ uri }}
        resizeMode="contain"
        style={styles.logo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: 96, height: HEIGHT, padding: space.xs, borderRadius: radius.field, backgroundColor: brand.white },
  logo: { flex: 1 },
});
