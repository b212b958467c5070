import { useEffect, useId, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { noticeIcons, type NoticeTone } from './Notice';
import { Text } from './Text';

/** Clears the tab bar and a screen's footer. */
const OFFSET = 100;

interface ToastState {
  message: string;
  tone: NoticeTone;
  /** Overlays that have stayed open since `showToast`. The last one is topmost, so it renders the toast. */
  overlayIds: string[];
}

const openOverlayIds = new Set<string>();
const listeners = new Set<() => void>();
let currentToast: ToastState | undefined;

function setCurrentToast(next?: ToastState): void {
  currentToast = next;
  for (const listener of listeners) listener();
}

function subscribeToToast(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function showToast(message: string, tone: NoticeTone = 'success'): void {
  setCurrentToast({ message, tone, overlayIds: [...openOverlayIds] });
  Toast.show({ visibilityTime: tone === 'success' ? 2500 : 6000, onHide: setCurrentToast });
  // VoiceOver and TalkBack do not announce a view with `role="alert"` when it mounts.
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ overlayId }: { overlayId?: string }): ReactNode {
  const styles = useStyles();
  const toast = useSyncExternalStore(subscribeToToast, () => currentToast);
  if (!toast || toast.overlayIds.at(-1) !== overlayId) return null;
  return (
    <Row role="alert" style={styles.toast}>
      <Icon icon={noticeIcons[toast.tone]} tone={toast.tone} />
      <Text variant="label" style={styles.text}>
        {toast.message}
      </Text>
    </Row>
  );
}

/** Positions toasts above the keyboard. The library's `avoidKeyboard` works on iOS only. */
function ToastContainer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={[styles.content, { bottom: bottom + OFFSET }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const config: ToastConfig = { themed: ({ isVisible }) => isVisible && <ToastBody /> };

export function Toasts(): ReactElement {
  return (
    <ToastContainer>
      <Toast config={config} type="themed" position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </ToastContainer>
  );
}

/** Renders toasts inside an `Overlay`, whose native window covers the root `Toasts`. */
export function OverlayToasts(): ReactElement {
  const overlayId = useId();
  useEffect(() => {
    openOverlayIds.add(overlayId);
    return () => {
      openOverlayIds.delete(overlayId);
      if (!currentToast) return;
      setCurrentToast({ ...currentToast, overlayIds: currentToast.overlayIds.filter((id) => id !== overlayId) });
    };
  }, [overlayId]);
  return (
    <ToastContainer>
      <ToastBody overlayId={overlayId} />
    </ToastContainer>
  );
}

const useStyles = themedStyles((theme) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  content: { alignItems: 'center' },
  toast: {
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.footer,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
