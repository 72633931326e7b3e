import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../primitives/Stack';

/** Fills a line with buttons, which wrap to further lines when their labels are long. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <Row align="start" wrap>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
