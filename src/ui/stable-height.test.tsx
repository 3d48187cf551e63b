import { fireEvent, render, screen } from '@testing-library/react-native';

import { StableHeight } from './stable-height';

const reportLayout = (layout) =>
  fireEvent(screen.root.children[0], 'layout', { nativeEvent: { layout } });

beforeEach(async () => {
  await render(<StableHeight />);
  await reportLayout({ width: 320, height: 180 });
});

test('keeps its height when the content shrinks', async () => {
  await reportLayout({ width: 320, height: 120 });

  expect(screen.root).toHaveStyle({ minHeight: 180 });
});

test('takes the height of the content at another width', async () => {
  await reportLayout({ width: 600, height: 120 });

  expect(screen.root).toHaveStyle({ minHeight: 120 });
});
