import { ShieldAlert } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Trip } from '../../api/types';
import { FLOATING_SHADOW } from '../../themes/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SafetySheet } from './SafetySheet';

export function SafetyButton({
  trip,
  variant,
}: {
  trip: Trip;
  variant: 'pill' | 'icon';
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('safety.sheet.title');
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {variant === 'icon' ? (
        <IconButton icon={ShieldAlert} label={label} variant="danger" onPress={openSheet} />
      ) : (
        <Pressable
          role="button"
          onPress={openSheet}
          className="min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface px-4 active:opacity-75"
          style={FLOATING_SHADOW}
        >
          <Icon icon={ShieldAlert} color="danger" />
          <Text variant="bodyStrong" color="danger">
            {label}
          </Text>
        </Pressable>
      )}
      {isOpen && <SafetySheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
