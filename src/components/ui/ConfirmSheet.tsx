import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and stays open when it fails. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmAndClose}
          />
          <Button
            label={dismissLabel ?? t('common.goBack')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="foregroundMuted">{message}</Text>
    </BottomSheet>
  );
}
