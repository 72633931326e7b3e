import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type ViewInstance } from 'react-native';

/** A scrolling screen provides the function that scrolls one of its descendants into view. */
export const ScrollIntoViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** Gives a field that has no text input the `focus` method that an invalid submit calls. */
export function FocusTarget({
  ref,
  children,
}: {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<ViewInstance>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollIntoView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
