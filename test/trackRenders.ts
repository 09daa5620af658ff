import type { screen } from '@testing-library/react-native';

type HostElement = ReturnType<typeof screen.getByRole>;

/** Returns a function that lists those of `elements` that have rendered again since this call. */
export function trackRenders(elements: HostElement[]): () => HostElement[] {
  // React gives a host element a new props object each time that its parent renders.
  const initialProps = elements.map(({ props }) => props);
  return () => elements.filter(({ props }, index) => props !== initialProps[index]);
}
