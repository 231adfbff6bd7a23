import { Banknote, MessageSquareText } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../../api/generated/rules';
import type { RequestBody } from '../../../api/types';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChoiceList } from '../../../components/ui/Choices';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { formatPesos } from '../../../utils/format';

export type TripOptionValues = Pick<RequestBody<'requestTrip'>, 'banknoteMxn' | 'pickupNote'>;

interface TripOptionsProps {
  values: TripOptionValues;
  /** Banknotes that would not cover it are not offered. */
  fareMxn: number;
  onChange(values: TripOptionValues): void;
}

export function TripOptions({ values, fareMxn, onChange }: TripOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'banknote' | 'note' | null>(null);
  const { banknoteMxn, pickupNote = '' } = values;
  const closeSheet = (): void => setOpenSheet(null);
  const banknoteChoices = RULES.banknotesMxn
    .filter((value) => value >= fareMxn)
    .map((value) => ({ value, label: formatPesos(value) }));

  function chooseBanknote(value: TripOptionValues['banknoteMxn']): void {
    onChange({ ...values, banknoteMxn: value });
    closeSheet();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        icon={Banknote}
        label={
          banknoteMxn
            ? t('passenger.estimate.payWith', { banknote: formatPesos(banknoteMxn) })
            : t('passenger.estimate.banknoteShort')
        }
        onPress={() => setOpenSheet('banknote')}
      />
      <Chip
        icon={MessageSquareText}
        label={pickupNote.trim() || t('passenger.estimate.note')}
        onPress={() => setOpenSheet('note')}
      />
      {openSheet === 'banknote' && (
        <BottomSheet title={t('passenger.estimate.banknote')} onClose={closeSheet}>
          <Text color="foregroundMuted">{t('passenger.estimate.banknoteHint')}</Text>
          <ChoiceList
            label={t('passenger.estimate.banknote')}
            value={banknoteMxn}
            onChange={chooseBanknote}
            choices={[
              { value: undefined, label: t('passenger.estimate.exactAmount') },
              ...banknoteChoices,
            ]}
          />
        </BottomSheet>
      )}
      {openSheet === 'note' && (
        <BottomSheet
          title={t('passenger.estimate.note')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <TextField
            label={t('passenger.estimate.noteLabel')}
            placeholder={t('passenger.estimate.noteExample')}
            multiline
            autoFocus
            maxLength={RULES.maxPickupNoteLength}
            value={pickupNote}
            onChangeText={(text) => onChange({ ...values, pickupNote: text })}
          />
        </BottomSheet>
      )}
    </View>
  );
}
