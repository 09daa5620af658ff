import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render';
import { ErrorBoundary } from './ErrorBoundary';

function FailingView(): never {
  throw new Error('Render failed');
}

it('offers a restart when a view throws', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const onRestart = jest.fn();
  await renderWithProviders(
    <ErrorBoundary onRestart={onRestart}>
      <FailingView />
    </ErrorBoundary>
  );
  logError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(onRestart).toHaveBeenCalledTimes(1);
});
