import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/fakeApi';
import { pressControl } from '../../../test/renderWithProviders';
import { OPERATOR_SETTINGS, renderConsole } from '../../../test/supportFixtures';

async function editSetting(section, label, text) {
  stubRoute('GET /support/settings', OPERATOR_SETTINGS);
  const update = stubRoute('PATCH /support/settings', OPERATOR_SETTINGS);
  await renderConsole('Operations');
  await pressControl(section);
  fireEvent.changeText(await screen.findByLabelText(label), text);
  return update;
}

test('sends only the tariff, in whole centavos', async () => {
  const update = await editSetting(/^Tariff/, 'Per kilometer', '8,2');

  await pressControl('Save');

  expect(update).toHaveBeenCalledWith({
    tariff: { ...OPERATOR_SETTINGS.tariff, perKmCentavos: 820 },
  });
});

test('accepts a plan price of zero', async () => {
  const update = await editSetting(/^Monthly plan/, 'Price per month', '0');

  await pressControl('Save');

  expect(update).toHaveBeenCalledWith({ planPriceMxn: 0, paymentInstructions: '' });
});

test('names the allowed range of the travel-time factor', async () => {
  await editSetting(/^Travel time/, 'Travel-time factor', '25');

  await pressControl('Save');

  expect(screen.getByText(/Enter a number from 0.5 to 6/)).toBeOnTheScreen();
});

test('asks before leaving with unsaved changes', async () => {
  await editSetting(/^Tariff/, 'Base fare', '30');

  await pressControl('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('leaves without a question after saving', async () => {
  await editSetting(/^Tariff/, 'Base fare', '30');

  await pressControl('Save');

  await waitFor(() => expect(screen.queryByLabelText('Base fare')).toBeNull());
});
