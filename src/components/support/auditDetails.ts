import i18next from 'i18next';
import type { AuditEntry } from '../../api/support';
import { formatShortDate } from '../../utils/dates';
import { formatPesos } from '../../utils/format';
import { GENDERS } from '../../utils/genders';
import { SETTING_NAMES, formatSetting } from './settingFields';

type Details = AuditEntry['details'];

function formatGender(value: unknown): string {
  return i18next.t(`common.genders.${GENDERS.find((gender) => gender === value) ?? 'undisclosed'}`);
}

function describeSettingChange({ setting, previousValue, value }: Details): string | null {
  const name = SETTING_NAMES.find((settingName) => settingName === setting);
  if (!name) return null;
  const change =
    name === 'paymentInstructions'
      ? String(value)
      : i18next.t('support.audit.change', {
          previousValue: formatSetting(name, Number(previousValue)),
          value: formatSetting(name, Number(value)),
        });
  return `${i18next.t(`support.settings.fields.${name}`)}\n${change}`.trim();
}

/** Returns what an action changed, or the reason that its agent gave. */
export function describeAuditDetails({ action, details }: AuditEntry): string | null {
  switch (action) {
    case 'gender_changed':
      return i18next.t('support.audit.change', {
        previousValue: formatGender(details.previousGender),
        value: formatGender(details.gender),
      });
    case 'payment_recorded':
      return i18next.t('support.audit.payment', {
        amount: formatPesos(Number(details.amountMxn)),
        date: formatShortDate(String(details.currentPeriodEnd)),
      });
    case 'settings_changed':
      return describeSettingChange(details);
    default:
      return typeof details.reason === 'string' ? details.reason : null;
  }
}
