import { renderComponent } from '@chit/test/native/render-component.tsx';
import { screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  ['lakshmi r. Raman', 'LR'],
  ['மீனாட்சி சுந்தரம்', 'மீ'],
])('abbreviates %s as %s', async (name, expected) => {
  await renderComponent(<Avatar large name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
