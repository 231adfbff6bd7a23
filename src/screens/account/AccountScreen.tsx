import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Avatar } from '../../components/ui/Avatar';
import { RowGroup } from '../../components/ui/Card';
import { SegmentedControl, type Choice } from '../../components/ui/Choices';
import { ListRow } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useSettingsStore } from '../../store/settings';
import type { Language } from '../../translations';
import { formatPhone } from '../../utils/format';

const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function AccountScreen({ route }: { route: { name: string } }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const language = useSettingsStore((state) => state.language);
  return (
    <Screen variant={route.name === 'Settings' ? 'stack' : 'tab'} title={t('account.title')}>
      <RowGroup>
        <ListRow
          title={account.name ?? ''}
          subtitle={formatPhone(account.phone)}
          leading={<Avatar name={account.name} photoUrl={account.photoUrl} />}
        />
      </RowGroup>
      <Text variant="label">{t('account.language')}</Text>
      <SegmentedControl
        label={t('account.language')}
        choices={LANGUAGE_CHOICES}
        value={language}
        onChange={(value) => useSettingsStore.setState({ language: value })}
      />
      <SignOutButton />
    </Screen>
  );
}
