import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Disc';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useMeasures } from '../../../hooks/useMeasures';
import { radius, space } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';
import { Hint } from '../Hint';
import { roundLength } from './viewport';

const ZOOM_STEP = 1.5;
const LEAST_SCALE_PX = 36;

interface Props {
  pixelsPerM: number;
  hint: string;
  refusal?: string;
  onZoom(factor: number): void;
  onFit(): void;
}

/** What lies over the canvas: the hint, the north arrow, the scale, and zooming for one thumb. */
export function CanvasControls({ pixelsPerM, onZoom, onFit, ...hint }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { m } = useMeasures();
  const scaleM = roundLength(LEAST_SCALE_PX / pixelsPerM / m.scale) * m.scale;
  return (
    <>
      <Row align="flex-start" justify="space-between" style={styles.top}>
        <Hint {...hint} />
        <View accessible role="img" aria-label={t('roof.canvas.north')} style={styles.plate}>
          <Icon icon={Navigation} size={16} />
          <Text variant="tag">{t('roof.compass.letter.n')}</Text>
        </View>
      </Row>
      <View style={[styles.plate, styles.scale]}>
        <Text variant="caption" tone="secondary">
          {format.measure(scaleM, m)}
        </Text>
        <View style={[styles.bar, { width: scaleM * pixelsPerM }]} />
      </View>
      <Row gap="xs" style={styles.zoom}>
        <IconButton icon={Minus} label={t('roof.canvas.zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
        <IconButton icon={Plus} label={t('roof.canvas.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
        <IconButton icon={Scan} label={t('roof.canvas.fit')} onPress={onFit} />
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  top: { padding: space.sm, pointerEvents: 'none' },
  plate: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 2,
    borderRadius: radius.field,
    backgroundColor: theme.footer,
  },
  scale: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
  bar: { height: space.xs + 1, borderWidth: 1, borderTopWidth: 0, borderColor: theme.secondary },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
