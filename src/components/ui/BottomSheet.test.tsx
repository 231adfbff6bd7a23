import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { showToast } from '../../hooks/useAsyncAction';
import { pressControl, renderWithProviders } from '../../../test/renderWithProviders';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

function SheetWithToast() {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <ConfirmSheet
      title="Remove Home?"
      message="Orizaba 152"
      confirmLabel="Remove"
      onConfirm={() => showToast('Removed.')}
      onClose={() => setIsOpen(false)}
    />
  ) : (
    <Button label="Open" onPress={() => setIsOpen(true)} />
  );
}

test('keeps a toast on screen after the sheet that showed it closes', async () => {
  await renderWithProviders(<SheetWithToast />);
  await pressControl('Open');

  await pressControl('Remove');

  expect(screen.getByText('Removed.')).toBeOnTheScreen();
});
