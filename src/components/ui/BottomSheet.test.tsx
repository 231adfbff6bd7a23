import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { showToast } from '../../hooks/useAsyncAction';
import { pressControl, renderWithProviders } from '../../test/renderWithProviders';
import { ConfirmSheet } from './ConfirmSheet';

function SheetWithToast() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <ConfirmSheet
        title="Remove Home?"
        message="Orizaba 152"
        confirmLabel="Remove"
        onConfirm={() => showToast('Removed.')}
        onClose={() => setIsOpen(false)}
      />
    )
  );
}

test('keeps a toast on screen after the sheet that showed it closes', async () => {
  await renderWithProviders(<SheetWithToast />);

  await pressControl('Remove');

  expect(screen.getByText('Removed.')).toBeOnTheScreen();
});
