import { useNavigation } from '@react-navigation/native';
import { CircleUserRound } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

/** A tab of the console, with the way to the agent's own account. */
export function TabScreen(props: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      variant="tab"
      headerAction={
        <IconButton
          icon={CircleUserRound}
          label={t('common.tabs.account')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      {...props}
    />
  );
}
