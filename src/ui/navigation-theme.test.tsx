import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useNavigationStyle } from './navigation-theme';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, the screen animation is "%s"', async (isMotionReduced, expected) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  const { result } = await renderHook(useNavigationStyle);

  expect(result.current.screenOptions.animation).toBe(expected);
});
