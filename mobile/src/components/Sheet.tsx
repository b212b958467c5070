import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { brand, radius, space } from '../theme/tokens';
import { themedStyles, useIsDesktop } from '../theme/useTheme';
import { IconButton } from './Disc';
import { Row, Stack } from './Layout';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';
import { OverlayToasts } from './Toasts';

interface OverlayProps {
  title: string;
  onClose(): unknown;
  children: ReactNode;
}

type PositionedOverlayProps = OverlayProps & { centered: boolean };

function OverlayContent({ onClose, centered, children }: PositionedOverlayProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={centered ? 0 : -bottom} style={styles.scrim}>
      <View
        // View flattening would drop `onAccessibilityEscape` and the stacking context that the backdrop needs.
        collapsable={false}
        onAccessibilityEscape={onClose}
        // Focus events would otherwise bubble to the `FormScrollView` of the screen under the overlay.
        onFocus={(event) => event.stopPropagation()}
        style={[
          styles.stage,
          { paddingTop: top + space.xl },
          centered && [styles.centered, { paddingBottom: bottom + space.xl }],
        ]}
      >
        {children}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

/** Dims the app, and holds its child at the bottom or in the middle. */
export function Overlay(props: PositionedOverlayProps): ReactElement {
  const { title, onClose } = props;
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // Screens above the tab bar get a bottom inset of 0. The overlay covers the tab bar, so it measures its own insets.
  const content = (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <OverlayContent {...props} />
      <OverlayToasts />
    </SafeAreaProvider>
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

function SheetContent({ title, onClose, footer, holdsList, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { bottom } = useSafeAreaInsets();
  return (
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
        <FormScrollView contentContainerStyle={[styles.inset, styles.content]}>{children}</FormScrollView>
      )}
      {footer ? <Stack style={[styles.inset, holdsList && styles.listFooter]}>{footer}</Stack> : null}
    </View>
  );
}

/** A panel over the screen: at the bottom on a phone, in the middle on a desktop. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay title={props.title} onClose={props.onClose} centered={useIsDesktop()}>
      <SheetContent {...props} />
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
  listFooter: { paddingTop: space.md },
  tall: { height: 640 },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.lg },
}));
