import dayjs from 'dayjs';
import i18next from 'i18next';
import type { PersonSummary } from '../../api/support';
import type { Gender, Schemas } from '../../api/types';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/format';

export function getPersonName({ name, status }: Pick<PersonSummary, 'name' | 'status'>): string {
  if (status === 'deleted') return i18next.t('trips.deletedPerson');
  return name ?? i18next.t('support.people.unnamed');
}

export function getRoleLabel(role: Schemas['Role'], gender: Gender | null): string {
  const isGendered = role !== 'agent' && (gender === 'woman' || gender === 'man');
  return i18next.t(isGendered ? `support.roles.${role}_${gender}` : `support.roles.${role}`);
}

/** "Hoy · 14:05" */
export function formatDayAndTime(time: string): string {
  return joinParts(formatRelativeDay(time), formatTime(time));
}

/** "hace 3 h" */
export function formatAge(time: string, now: number): string {
  const minutes = dayjs(now).diff(time, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18next.t('support.justNow');
  if (hours < 1) return i18next.t('support.minutesAgo', { count: minutes });
  if (hours < 24) return i18next.t('support.hoursAgo', { count: hours });
  return i18next.t('support.daysAgo', { count: Math.floor(hours / 24) });
}
