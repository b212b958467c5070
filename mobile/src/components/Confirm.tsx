import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Button, ButtonRow } from './Button';
import { Stack } from './Layout';
import { Overlay } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  /** Names what will happen, or be lost. */
  message: string;
  /** Without it the dialog only informs, and the answer is false. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type Asked = Question & { resolve(answer: boolean): void };

const ConfirmContext = createContext<Confirm | null>(null);

export const useConfirm = (): Confirm => useContext(ConfirmContext)!;

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [[asked], setQuestions] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setQuestions((open) => [...open, { ...question, resolve }])),
    [],
  );

  function answer(isConfirmed: boolean): void {
    setQuestions((open) => open.filter((question) => question !== asked));
    asked?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay title={asked.title} onClose={() => answer(false)} centered>
          <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
            <Stack gap="sm">
              <Text variant="heading" role="heading" aria-level={2}>
                {asked.title}
              </Text>
              <Text tone="secondary">{asked.message}</Text>
            </Stack>
            <ButtonRow>
              <Button
                variant="secondary"
                label={asked.cancelLabel ?? t(asked.confirmLabel ? 'common.cancel' : 'common.close')}
                onPress={() => answer(false)}
              />
              {asked.confirmLabel ? (
                <Button
                  variant={asked.isDestructive ? 'danger' : 'primary'}
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                />
              ) : null}
            </ButtonRow>
          </ScrollView>
        </Overlay>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  content: { padding: space.xl, gap: space.xl },
}));
