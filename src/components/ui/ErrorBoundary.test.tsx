import { screen } from '@testing-library/react-native';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

let shouldThrow;

function ThrowingScreen() {
  if (shouldThrow) throw new Error('Render failed');
  return <Text>Recovered</Text>;
}

beforeEach(async () => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation();
  await renderWithProviders(
    <ErrorBoundary>
      <ThrowingScreen />
    </ErrorBoundary>,
  );
});

test('offers the emergency call after a render error', () => {
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});

test('mounts the screens again on Retry', async () => {
  shouldThrow = false;

  await pressControl('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
