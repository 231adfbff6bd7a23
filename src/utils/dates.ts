import dayjs from 'dayjs';
import i18next from 'i18next';

type DateInput = string | number | Date;

export function formatTime(date: DateInput): string {
  return dayjs(date).format('HH:mm');
}

/** "3 de febrero" */
export function formatDayAndMonth(date: DateInput): string {
  return dayjs(date).format(i18next.t('common.dateFormats.dayAndMonth'));
}

/** "jueves 14 de enero" */
export function formatWeekdayDate(date: DateInput): string {
  return dayjs(date).format(i18next.t('common.dateFormats.weekday'));
}

/** "11 ene 2027" */
export function formatShortDate(date: DateInput): string {
  return dayjs(date).format(i18next.t('common.dateFormats.short'));
}

/** "Hoy", "Ayer", or the date, with its year when that is not the current one. */
export function formatRelativeDay(date: DateInput): string {
  const today = dayjs();
  if (today.isSame(date, 'day')) return i18next.t('common.today');
  if (today.subtract(1, 'day').isSame(date, 'day')) return i18next.t('common.yesterday');
  return today.isSame(date, 'year') ? formatWeekdayDate(date) : formatShortDate(date);
}
