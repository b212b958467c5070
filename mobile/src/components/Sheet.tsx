import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { brand, radius, space } from '../theme/tokens';
import { themedStyles, useIsDesktop } from '../theme/useTheme';
import { IconButton } from './Disc';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface OverlayProps {
  title: string;
  onClose(): unknown;
  children: ReactNode;
}

/** Dims the app, and holds its child at the bottom or in the middle. */
export function Overlay({ title, onClose, centered, children }: OverlayProps & { centered: boolean }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.stage, { paddingTop: top + space.xl }, centered && styles.centered]}
      >
        {children}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, styles.behind]} />
      </View>
    </KeyboardAvoidingView>
  );
  // iOS presents one native modal at a time, and a question may have to open over a sheet.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

export interface SheetProps extends OverlayProps {
  footer?: ReactNode;
  /** The content scrolls by itself, like a `RecordList`, and gets a tall sheet to do it in. */
  holdsList?: boolean;
}

/** A panel over the screen: at the bottom on a phone, in the middle on a desktop. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, holdsList, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} centered={isDesktop}>
      <View
        style={[
          styles.sheet,
          isDesktop && styles.floating,
          holdsList && styles.tall,
          { paddingBottom: bottom + space.sm },
        ]}
      >
        <Row style={styles.inset}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {holdsList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.inset, styles.content]}>
            {children}
          </ScrollView>
        )}
        {footer ? <Stack style={styles.inset}>{footer}</Stack> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: brand.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', padding: space.xl },
  behind: { zIndex: -1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: theme.page[0],
    overflow: 'hidden',
  },
  floating: { borderRadius: radius.dialog },
  tall: { height: 640 },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.lg },
}));
