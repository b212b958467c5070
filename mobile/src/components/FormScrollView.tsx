import { useCallback, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';
import { space } from '../theme/tokens';

/** Keeps the focused input's hint or error text visible. */
const INPUT_BOTTOM_MARGIN = space.xxl;

type Props = Omit<ScrollViewProps, 'onFocus' | 'onBlur' | 'onLayout' | 'onContentSizeChange'> & {
  ref?: Ref<ScrollView>;
};

/** A `ScrollView` that keeps the focused input above the keyboard. It needs a `KeyboardAvoidingView` ancestor. */
export function FormScrollView({ ref, ...props }: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const focusedInput = useRef<HostInstance>(null);
  useImperativeHandle(ref, () => scrollView.current!, []);

  const scrollToFocusedInput = useCallback(({ skipIfOffscreen = false } = {}) => {
    const nativeView = Keyboard.isVisible() && scrollView.current?.getNativeScrollRef();
    if (!nativeView || !focusedInput.current) return;
    const viewport = nativeView.getBoundingClientRect();
    const input = focusedInput.current.getBoundingClientRect();
    if (skipIfOffscreen && input.top > viewport.bottom) return;
    const overflow = input.bottom + INPUT_BOTTOM_MARGIN - viewport.bottom;
    const scrollDistance = Math.min(overflow, input.top - viewport.top);
    if (scrollDistance > 0) scrollView.current?.scrollTo({ y: nativeView.scrollTop + scrollDistance });
  }, []);

  // iOS resizes the view before `keyboardDidShow`. Android resizes it afterwards, which `onLayout` handles.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      {...props}
      onFocus={({ target }) => {
        focusedInput.current = target;
        scrollToFocusedInput();
      }}
      onBlur={({ target }) => {
        if (focusedInput.current === target) focusedInput.current = null;
      }}
      onLayout={() => scrollToFocusedInput()}
      onContentSizeChange={() => scrollToFocusedInput({ skipIfOffscreen: true })}
    />
  );
}
