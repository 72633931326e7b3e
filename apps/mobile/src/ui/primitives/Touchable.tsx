import type { ComponentProps } from 'react';
import { Pressable, type ViewProps } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: a button role and a visible pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
