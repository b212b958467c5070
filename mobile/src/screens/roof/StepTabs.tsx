import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { brand, radius, size, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { isComplete, steps, type Draft, type Step } from './draft';

interface Props {
  draft: Draft;
  step: Step;
  onChange(step: Step): void;
}

/** The four steps share the width, so all stay in sight on the narrowest phone. */
export function StepTabs({ draft, step, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={t('roof.steps.label')} style={styles.tabs}>
      {steps.map((name) => {
        const isOpen = name === step;
        return (
          <Touchable key={name} role="tab" aria-selected={isOpen} onPress={() => onChange(name)} style={styles.tab}>
            <Row gap="xs" justify="center" style={[styles.pill, isOpen && styles.open]}>
              {isOpen && <LinearGradient colors={brand.primary} style={StyleSheet.absoluteFill} />}
              {isComplete(draft, name) && <Icon icon={Check} tone={isOpen ? 'onFill' : 'success'} size={14} />}
              <Text
                variant={isOpen ? 'label' : 'small'}
                tone={isOpen ? 'onFill' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {t(`roof.steps.${name}`)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  tabs: { gap: space.xs + 2, marginVertical: -space.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.border,
    overflow: 'hidden',
  },
  open: { borderWidth: 0, backgroundColor: brand.orange },
  name: { flexShrink: 1 },
}));
