import { useMutation } from '@tanstack/react-query';
import { WifiOff } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../../api/generated/rules';
import type { Trip } from '../../../api/types';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useIsConnected } from '../../../store/connection';
import { sendTransitionNow } from '../../../store/driving';
import { getErrorMessage } from '../../../utils/errorMessage';

export function StartPinSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [startPin, setStartPin] = useState('');
  const start = useMutation({
    mutationFn: () =>
      sendTransitionNow(trip, {
        status: 'in_progress',
        startPin,
        occurredAt: new Date().toISOString(),
      }),
    networkMode: 'always',
  });

  function changePin(text: string): void {
    setStartPin(text.replace(/\D/g, '').slice(0, RULES.startPinLength));
    start.reset();
  }

  return (
    <BottomSheet
      title={t('driver.pin.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('driver.start')}
          isLarge
          requiresConnection
          disabled={startPin.length < RULES.startPinLength}
          // The field shows the failure.
          onPress={() => start.mutateAsync().catch(() => undefined)}
        />
      }
    >
      <Text color="foregroundMuted">{t('driver.pin.hint')}</Text>
      {!isConnected && <Banner icon={WifiOff} message={t('driver.pin.needsConnection')} />}
      <TextField
        label={t('driver.pin.label')}
        isMonospaced
        autoFocus
        keyboardType="number-pad"
        autoComplete="off"
        value={startPin}
        onChangeText={changePin}
        error={start.error && getErrorMessage(start.error)}
      />
    </BottomSheet>
  );
}
