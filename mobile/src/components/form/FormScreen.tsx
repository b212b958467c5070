import { FormikProvider } from 'formik';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { space } from '../../theme/tokens';
import { Screen, type ScreenProps } from '../Screen';
import { FaultyFields } from './Field';
import { Submit } from './Submit';
import type { Form } from './useForm';

/** A screen that is one form. Its footer submits, leaving with unsaved edits asks first, and a failed submit shows the first error. */
export function FormScreen<V>({
  form,
  submitLabel,
  footer,
  children,
  ...screen
}: ScreenProps & { form: Form<V>; submitLabel?: string }): ReactElement {
  const { dirty, isSubmitting, submitCount } = form;
  useLeaveGuard(dirty && !isSubmitting);

  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [faulty] = useState(() => new Set<View>());
  useEffect(() => {
    if (!submitCount || isSubmitting || !faulty.size) return;
    const tops = [...faulty].map(
      (field) => new Promise<number>((resolve) => field.measureLayout(content.current!, (_x, y) => resolve(y))),
    );
    void Promise.all(tops).then((ys) => scroller.current?.scrollTo({ y: Math.min(...ys) }));
  }, [submitCount, isSubmitting, faulty]);

  return (
    <FormikProvider value={form}>
      <FaultyFields value={faulty}>
        <Screen {...screen} scrollRef={scroller} footer={footer ?? <Submit label={submitLabel} />}>
          <View ref={content} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </Screen>
      </FaultyFields>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
