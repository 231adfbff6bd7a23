import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  BadgeCheck,
  Ban,
  Banknote,
  ChevronRight,
  CircleStop,
  CircleX,
  Flag,
  ShieldBan,
  ShieldCheck,
  SlidersHorizontal,
  UserRound,
  type LucideIcon,
} from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { listAuditEntries, type AuditEntry } from '../../api/support';
import type { RootParams } from '../../navigation/types';
import { joinParts } from '../../utils/format';
import { Card } from '../ui/Card';
import { Icon, IconTile } from '../ui/Icon';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { describeAuditDetails } from './auditDetails';
import { formatDayAndTime } from './labels';

const ACTION_TILES: Record<AuditEntry['action'], { icon: LucideIcon; tone: Tone }> = {
  application_approved: { icon: BadgeCheck, tone: 'primary' },
  application_rejected: { icon: CircleX, tone: 'danger' },
  user_suspended: { icon: ShieldBan, tone: 'danger' },
  user_reinstated: { icon: ShieldCheck, tone: 'primary' },
  gender_changed: { icon: UserRound, tone: 'neutral' },
  payment_recorded: { icon: Banknote, tone: 'primary' },
  report_resolved: { icon: Flag, tone: 'primary' },
  trip_closed: { icon: CircleStop, tone: 'warning' },
  fare_voided: { icon: Ban, tone: 'warning' },
  settings_changed: { icon: SlidersHorizontal, tone: 'neutral' },
};

/** `personId` is the person whose page shows the entry; their name is not repeated. */
function AuditEntryCard({
  entry,
  personId,
}: {
  entry: AuditEntry;
  personId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  const { reportId, tripId } = entry.details;
  const subject = entry.subject?.id === personId ? null : entry.subject;
  const description = describeAuditDetails(entry);

  function openRecord(): void {
    if (reportId) navigation.push('SupportReport', { reportId: String(reportId) });
    else if (tripId) navigation.push('SupportTrip', { tripId: String(tripId) });
    else if (subject) navigation.push('SupportPerson', { personId: subject.id });
  }

  const hasRecord = Boolean(reportId || tripId || subject);
  const card = (
    <Card className="flex-row gap-3">
      <IconTile {...ACTION_TILES[entry.action]} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{t(`support.audit.actions.${entry.action}`)}</Text>
        {subject && <Text variant="captionStrong">{subject.name ?? t('trips.deletedPerson')}</Text>}
        {description !== null && <Text variant="caption">{description}</Text>}
        <Text variant="caption" color="foregroundMuted">
          {joinParts(
            t('support.audit.byAgent', { name: entry.agentName ?? t('trips.deletedPerson') }),
            formatDayAndTime(entry.createdAt),
          )}
        </Text>
      </View>
      {hasRecord && <Icon icon={ChevronRight} size={20} />}
    </Card>
  );
  if (!hasRecord) return card;
  return (
    <Pressable role="button" onPress={openRecord} className="active:opacity-70">
      {card}
    </Pressable>
  );
}

interface AuditLogProps {
  /** Without it, the log holds every agent action. */
  personId?: string;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function AuditLog({ personId, header, emptyState }: AuditLogProps): ReactElement {
  return (
    <PagedList
      queryKey={['support', 'audit', personId]}
      fetchPage={(cursor) => listAuditEntries(personId, cursor)}
      renderItem={(entry) => <AuditEntryCard entry={entry} personId={personId} />}
      header={header}
      emptyState={emptyState}
    />
  );
}
