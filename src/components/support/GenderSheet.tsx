import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeGender, type Person } from '../../api/support';
import { GENDERS } from '../../utils/genders';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { Text } from '../ui/Text';
import { submitAction } from './queries';

export function GenderSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [gender, setGender] = useState(person.gender ?? 'undisclosed');

  async function saveGender(): Promise<void> {
    await submitAction(changeGender(person.id, { gender }), t('support.people.genderToast'));
    onClose();
  }

  return (
    <BottomSheet
      title={t('support.people.changeGender')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={gender === person.gender}
          requiresConnection
          onPress={saveGender}
        />
      }
    >
      <Text color="foregroundMuted">{t('support.people.genderHint')}</Text>
      <ChoiceChips
        label={t('support.people.gender')}
        choices={GENDERS.map((value) => ({ value, label: t(`common.genders.${value}`) }))}
        value={gender}
        onChange={setGender}
      />
      {person.driver?.applicationStatus === 'approved' && (
        <Banner message={t('support.people.genderDriverHint')} />
      )}
    </BottomSheet>
  );
}
