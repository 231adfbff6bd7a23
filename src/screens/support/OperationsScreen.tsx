import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { CarFront, ChevronRight, Route, LocateOff, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getOperations, type SupportTripFilter } from '../../api/support';
import type { Schemas } from '../../api/types';
import { DriversMap } from '../../components/support/DriversMap';
import { refreshConsole, usePolling } from '../../components/support/queries';
import { Section } from '../../components/support/Section';
import { SettingsRows } from '../../components/support/SettingsRows';
import { TabScreen } from '../../components/support/TabScreen';
import { Banner } from '../../components/ui/Banner';
import { Card, RowGroup } from '../../components/ui/Card';
import { Icon, IconTile } from '../../components/ui/Icon';
import { QueryContent } from '../../components/ui/QueryContent';
import { DetailRow, ListRow } from '../../components/ui/Rows';
import { Text } from '../../components/ui/Text';
import { formatPesos } from '../../utils/format';

interface CountTileProps {
  icon: LucideIcon;
  count: number;
  label: string;
  warning?: string | false;
  onPress(): void;
}

function CountTile({ icon, count, label, warning, onPress }: CountTileProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="flex-1 active:opacity-70">
      <Card className="grow gap-1">
        <View className="flex-row items-center justify-between pb-1">
          <IconTile icon={icon} size={36} />
          <Icon icon={ChevronRight} size={20} />
        </View>
        <Text variant="figureLarge">{count}</Text>
        <Text variant="captionStrong">{label}</Text>
        {Boolean(warning) && (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        )}
      </Card>
    </Pressable>
  );
}

function Overview({ operations }: { operations: Schemas['Operations'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, stuckTripCount, silentDriverCount, driverLocations } = operations;
  const openTrips = (filter: SupportTripFilter): void =>
    navigation.navigate('SupportTrips', { filter });
  return (
    <>
      {stuckTripCount > 0 && (
        <Banner
          icon={LocateOff}
          message={t('support.operations.stuckTrips', { count: stuckTripCount })}
          action={{ label: t('support.operations.review'), onPress: () => openTrips('stuck') }}
        />
      )}
      <View className="flex-row gap-stack">
        <CountTile
          icon={CarFront}
          count={operations.onlineDriverCount}
          label={t('support.operations.onlineDrivers')}
          warning={
            silentDriverCount > 0 &&
            t('support.operations.silentDrivers', { count: silentDriverCount })
          }
          onPress={() => navigation.navigate('SupportOnlineDrivers')}
        />
        <CountTile
          icon={Route}
          count={operations.liveTripCount}
          label={t('support.operations.liveTrips')}
          onPress={() => openTrips('live')}
        />
      </View>
      {driverLocations.length > 0 && <DriversMap locations={driverLocations} />}
      <Section title={t('common.today')}>
        <RowGroup>
          <DetailRow
            label={t('support.operations.fareTotal')}
            value={formatPesos(today.fareTotalMxn)}
          />
          <DetailRow
            label={t('support.operations.completed')}
            value={String(today.completedTripCount)}
          />
          <DetailRow
            label={t('support.operations.cancelled')}
            value={String(today.cancelledTripCount)}
          />
          <DetailRow
            label={t('support.operations.noDriver')}
            value={String(today.noDriverTripCount)}
          />
          <ListRow
            title={t('support.operations.highFares')}
            subtitle={t('support.operations.highFaresToday', { count: today.highFareTripCount })}
            onPress={() => openTrips('high_fare')}
          />
        </RowGroup>
      </Section>
    </>
  );
}

export function OperationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['support', 'operations'], queryFn: getOperations });
  usePolling('operations');
  return (
    <TabScreen title={t('support.tabs.operations')} onRefresh={refreshConsole}>
      <QueryContent query={query} skeletonHeights={[140, 270]}>
        {(operations) => <Overview operations={operations} />}
      </QueryContent>
      <Section title={t('support.settings.title')}>
        <SettingsRows />
      </Section>
    </TabScreen>
  );
}
