import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useDisabledReason, type ButtonProps } from './Button';

/**
 * Fills a line with buttons, which wrap when their labels are long. It reads the one disabled reason
 * that it shows from the props of `children`, so a button that has a reason must be a direct child.
 */
export function ButtonRow({ children }: { children: ReactNode }) {
  const buttons = Children.toArray(children).filter(isValidElement<ButtonProps>);
  const reason = useDisabledReason(buttons.map((button) => button.props));

  return (
    <Stack gap="xs">
      <Row align="start" wrap>
        {buttons.map((button) => (
          <View key={button.key} style={styles.cell}>
            {cloneElement(button, { hidesReason: true })}
          </View>
        ))}
      </Row>
      {reason !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {reason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
