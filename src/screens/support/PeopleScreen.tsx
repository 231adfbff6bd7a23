import { useNavigation } from '@react-navigation/native';
import { Search, SearchX, X } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import { searchPeople } from '../../api/support';
import { PersonCard } from '../../components/support/PersonCard';
import { TabScreen } from '../../components/support/TabScreen';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { EmptyState } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  return (
    <TabScreen title={t('support.tabs.people')} isScrollable={false}>
      <View className="px-screen pb-3">
        <TextField
          label={t('support.people.search')}
          hidesLabel
          placeholder={t('support.people.search')}
          leading={<Icon icon={Search} size={20} color="foregroundMuted" />}
          trailing={
            text !== '' && (
              <View className="-mr-3">
                <IconButton
                  icon={X}
                  label={t('support.people.clearSearch')}
                  variant="plain"
                  onPress={() => setText('')}
                />
              </View>
            )
          }
          autoCorrect={false}
          returnKeyType="search"
          maxLength={RULES.maxNameLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      <PagedList
        queryKey={['support', 'people', search]}
        fetchPage={(cursor) => searchPeople(search, cursor)}
        header={
          search ? undefined : (
            <Text variant="label" role="heading">
              {t('support.people.newest')}
            </Text>
          )
        }
        renderItem={(person) => (
          <PersonCard
            person={person}
            onPress={() => navigation.navigate('SupportPerson', { personId: person.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('support.people.emptyTitle')}
            message={t('support.people.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
