import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Column, ColumnWidth } from './Column';
import { Header, type HeaderProps } from './Header';
import { FormScrollView } from './FormScrollView';
import { SyncBanner } from './SyncBanner';

export interface ScreenProps extends HeaderProps {
  /** Stays above the content, like a search field and its chips. */
  pinned?: ReactNode;
  /** The main action: a `Button` or a `ButtonRow`. It stays above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself, like a `RecordList`. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Lets the content use more of a desktop window. */
  wide?: boolean;
  showsBanner?: boolean;
  children: ReactNode;
}

/** The screen background. It shrinks for the keyboard, which is allowed to cover the bottom safe-area inset. */
export function Page({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={theme.page} locations={[0, 0.7]} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} role="main" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

export function Screen({
  pinned,
  footer,
  scrolls = true,
  scrollRef,
  wide,
  showsBanner = true,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ColumnWidth value={wide ? size.wide : size.readable}>
      <Page>
        <Header {...header} />
        {showsBanner && <SyncBanner />}
        {pinned ? <Column style={styles.pinned}>{pinned}</Column> : null}
        <View style={[styles.fill, !footer && { paddingBottom: bottom }]}>
          {scrolls ? (
            <FormScrollView ref={scrollRef} tabIndex={0}>
              <Column style={[styles.content, Boolean(pinned) && styles.underPinned]}>{children}</Column>
            </FormScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <Column style={styles.footerContent}>{footer}</Column>
          </View>
        ) : null}
      </Page>
    </ColumnWidth>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page[0] },
  fill: { flex: 1 },
  pinned: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xs },
  content: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xl },
  underPinned: { paddingTop: space.sm },
  footer: { borderTopWidth: 1, borderColor: theme.hairline, backgroundColor: theme.footer },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
