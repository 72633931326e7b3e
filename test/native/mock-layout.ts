// Jest has no layout engine, and LegendList renders no rows until `measure` reports a size.
import { ScrollView, View } from 'react-native';

const VIEW_WIDTH_DP = 390;
const VIEW_HEIGHT_DP = 80;
const VISIBLE_ROW_COUNT = 25;

beforeEach(() => {
  // React Native's preset gives every mocked component this same `measure` function.
  View.prototype.measure.mockImplementation(function (onMeasure) {
    const rowCount = this instanceof ScrollView ? VISIBLE_ROW_COUNT : 1;
    onMeasure(0, 0, VIEW_WIDTH_DP, VIEW_HEIGHT_DP * rowCount, 0, 0);
  });
});
