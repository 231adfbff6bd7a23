import { MapPin } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../../api/generated/rules';
import { savePlace } from '../../../api/places';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FormField } from '../../../components/ui/FormField';
import { ListRow } from '../../../components/ui/Rows';
import { Screen } from '../../../components/ui/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { setPlaceShortcuts } from './usePlaceShortcuts';

export function NamePlaceScreen({
  navigation,
  route: {
    params: { stop },
  },
}: ScreenProps<'NamePlace'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { label: '' } });

  const saveNamedPlace = handleSubmit(async ({ label }) => {
    setPlaceShortcuts(await savePlace({ kind: 'other', label, stop }));
    navigation.popTo('SavedPlaces');
  });

  return (
    <Screen
      title={t('passenger.targets.other')}
      footer={<Button label={t('common.save')} requiresConnection onPress={saveNamedPlace} />}
    >
      <RowGroup>
        <ListRow icon={MapPin} title={stop.address} />
      </RowGroup>
      <FormField
        control={control}
        name="label"
        label={t('passenger.places.label')}
        placeholder={t('passenger.places.labelExample')}
        autoFocus
        maxLength={RULES.maxPlaceLabelLength}
      />
    </Screen>
  );
}
