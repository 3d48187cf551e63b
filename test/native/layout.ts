import { ScrollView, View } from 'react-native';

const WIDTH = 390;
const ROW_HEIGHT = 70;
// Tall enough that a test need not scroll to reach a row.
const VIEWPORT_HEIGHT = 3000;

/** Jest has no layout engine, and LegendList renders no rows until `measure` answers. */
export function mockLayoutMeasurement() {
  // All mocked host components share this mock function.
  View.prototype.measure.mockImplementation(function (callback) {
    callback(0, 0, WIDTH, this instanceof ScrollView ? VIEWPORT_HEIGHT : ROW_HEIGHT, 0, 0);
  });
}
