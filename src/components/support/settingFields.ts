import { RULES } from '../../api/generated/rules';
import type { OperatorSettings } from '../../api/support';
import type { RequestBody } from '../../api/types';
import { formatPesos } from '../../utils/format';

const TARIFF_FIELD = { min: 0, max: RULES.maxTariffMxn, symbol: '$', scale: 100 };

/** A person types the stored value divided by `scale`, from `min` to `max`. */
export const NUMBER_FIELDS = {
  baseCentavos: TARIFF_FIELD,
  perKmCentavos: TARIFF_FIELD,
  perMinuteCentavos: TARIFF_FIELD,
  minimumCentavos: TARIFF_FIELD,
  planPriceMxn: { min: 0, max: RULES.maxPlanPriceMxn, symbol: '$', scale: 1 },
  travelTimeFactor: {
    min: RULES.minTravelTimeFactor,
    max: RULES.maxTravelTimeFactor,
    symbol: '×',
    scale: 1,
  },
};

type NumberSettingName = keyof typeof NUMBER_FIELDS;
export type SettingName = NumberSettingName | 'paymentInstructions';
export type SettingsSection = 'tariff' | 'plan' | 'travelTime';
export type SettingTexts = Record<SettingName, string>;

export const SECTION_FIELDS: Record<SettingsSection, SettingName[]> = {
  tariff: ['baseCentavos', 'perKmCentavos', 'perMinuteCentavos', 'minimumCentavos'],
  plan: ['planPriceMxn', 'paymentInstructions'],
  travelTime: ['travelTimeFactor'],
};

export const SETTING_NAMES = Object.values(SECTION_FIELDS).flat();

/** Reads `7.5`, `7,50`, `$1,200.50` or `499 MXN`. Returns NaN for anything else, or for a third decimal. */
export function parseDecimal(text: string): number {
  const compactText = text.replace(/[\s$×]|mxn/gi, '');
  const hasThousandsSeparator = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(compactText);
  const decimal = compactText.replaceAll(',', hasThousandsSeparator ? '' : '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(decimal) ? Number(decimal) : NaN;
}

export function formatSetting(name: NumberSettingName, storedValue: number): string {
  const { symbol, scale } = NUMBER_FIELDS[name];
  return symbol === '$' ? formatPesos(storedValue / scale) : `${symbol}${storedValue}`;
}

export function toSettingTexts({ tariff, ...settings }: OperatorSettings): SettingTexts {
  const formatAmount = (centavos: number): string => (centavos / 100).toFixed(2);
  return {
    baseCentavos: formatAmount(tariff.baseCentavos),
    perKmCentavos: formatAmount(tariff.perKmCentavos),
    perMinuteCentavos: formatAmount(tariff.perMinuteCentavos),
    minimumCentavos: formatAmount(tariff.minimumCentavos),
    planPriceMxn: settings.planPriceMxn.toFixed(2),
    paymentInstructions: settings.paymentInstructions,
    travelTimeFactor: String(settings.travelTimeFactor),
  };
}

/** Returns the values of one section only, so that saving it leaves another agent's edits alone. */
export function toSettingChanges(
  section: SettingsSection,
  texts: SettingTexts,
): RequestBody<'updateOperatorSettings'> {
  const parseCentavos = (text: string): number => Math.round(parseDecimal(text) * 100);
  switch (section) {
    case 'tariff':
      return {
        tariff: {
          baseCentavos: parseCentavos(texts.baseCentavos),
          perKmCentavos: parseCentavos(texts.perKmCentavos),
          perMinuteCentavos: parseCentavos(texts.perMinuteCentavos),
          minimumCentavos: parseCentavos(texts.minimumCentavos),
        },
      };
    case 'plan':
      return {
        planPriceMxn: parseDecimal(texts.planPriceMxn),
        paymentInstructions: texts.paymentInstructions,
      };
    case 'travelTime':
      return { travelTimeFactor: parseDecimal(texts.travelTimeFactor) };
  }
}
