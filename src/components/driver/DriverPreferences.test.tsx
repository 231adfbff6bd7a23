import { screen } from '@testing-library/react-native';
import { stubRoute } from '../../../test/fakeApi';
import { buildDriver } from '../../../test/fixtures';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { DriverPreferences } from './DriverPreferences';

beforeEach(() => stubRoute('PATCH /driver/preferences', (changes) => buildDriver(changes)));

test('saves the chosen navigation app', async () => {
  await renderWithProviders(<DriverPreferences />, { account: buildDriver() });

  await pressControl('Waze', 'radio');

  expect(screen.getByRole('radio', { name: 'Waze' })).toBeChecked();
});

test('lets a woman driver choose women passengers only', async () => {
  await renderWithProviders(<DriverPreferences />, { account: buildDriver() });

  await pressControl('Women passengers only', 'switch');

  expect(screen.getByRole('switch', { name: 'Women passengers only' })).toBeChecked();
});

test('hides women passengers only from a man', async () => {
  await renderWithProviders(<DriverPreferences />, {
    account: { ...buildDriver(), gender: 'man' },
  });

  expect(screen.queryByText('Women passengers only')).toBeNull();
});
