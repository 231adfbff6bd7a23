import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuditLog } from '../../components/support/AuditLog';
import { PersonProfile } from '../../components/support/PersonProfile';
import { usePerson } from '../../components/support/queries';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';

export function PersonScreen({ route }: ScreenProps<'SupportPerson'>): ReactElement {
  const { t } = useTranslation();
  const query = usePerson(route.params.personId);
  return (
    <Screen title={t('support.people.title')} isScrollable={query.data === undefined}>
      <QueryContent query={query} skeletonHeights={[64, 150, 190]}>
        {(person) => (
          <AuditLog
            personId={person.id}
            header={
              <View className="gap-stack">
                <PersonProfile person={person} />
                <Text variant="label" role="heading">
                  {t('support.audit.title')}
                </Text>
              </View>
            }
            emptyState={<Text color="foregroundMuted">{t('support.audit.emptyForPerson')}</Text>}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
