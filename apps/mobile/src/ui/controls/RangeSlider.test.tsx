import { formatRupees } from '@chit/domain';
import { renderComponent } from '@chit/test/native/render-component.tsx';
import { fireEvent, screen } from '@testing-library/react-native';

import { RangeSlider } from '..';

const STOPS = [2_00_000_00, 5_00_000_00, 10_00_000_00];

async function renderSlider(range) {
  const onChange = jest.fn();
  await renderComponent(
    <RangeSlider
      label="Chit value"
      stops={STOPS}
      range={range}
      onChange={onChange}
      formatValue={formatRupees}
    />,
  );
  return { onChange };
}

function incrementMinimum() {
  return fireEvent(screen.getByLabelText('Chit value, lowest'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

test('announces a bound in rupees', async () => {
  await renderSlider([2_00_000_00, 10_00_000_00]);

  expect(screen.getByLabelText('Chit value, highest')).toHaveAccessibilityValue({
    text: '₹10,00,000',
  });
});

test('a screen reader moves a bound to the next stop', async () => {
  const { onChange } = await renderSlider([2_00_000_00, 10_00_000_00]);

  await incrementMinimum();

  expect(onChange).toHaveBeenCalledWith([5_00_000_00, 10_00_000_00]);
});

test('a screen reader cannot move a bound onto the other', async () => {
  const { onChange } = await renderSlider([2_00_000_00, 5_00_000_00]);

  await incrementMinimum();

  expect(onChange).toHaveBeenCalledWith([2_00_000_00, 5_00_000_00]);
});
