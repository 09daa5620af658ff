import { act } from '@testing-library/react-native';

/** Advances the fake clock, and lets all resulting promises and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
