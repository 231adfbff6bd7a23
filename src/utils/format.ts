import type { Gender, Schemas } from '../api/types';

// Money is formatted by hand, because Intl's output for MXN differs between phones.

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export function formatCentavos(centavos: number): string {
  return `${centavos < 0 ? '-' : ''}$${groupThousands((Math.abs(centavos) / 100).toFixed(2))}`;
}

/** Whole pesos have no decimals. */
export function formatPesos(pesos: number): string {
  return formatCentavos(Math.round(pesos * 100)).replace(/\.00$/, '');
}

export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters} m`
    : `${Number((distanceMeters / 1000).toFixed(1))} km`;
}

export function getWholeMinutes(durationSeconds: number): number {
  return Math.max(1, Math.round(durationSeconds / 60));
}

export function formatDuration(durationSeconds: number): string {
  const minutes = getWholeMinutes(durationSeconds);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatTimer(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Groups an E.164 number as Mexicans write it: two-digit area codes for the largest cities. */
export function formatPhone(phone: string): string {
  const digits = phone.slice(-10);
  const pattern = /^(55|56|33|81)/.test(digits) ? /(\d{2})(\d{4})(\d{4})/ : /(\d{3})(\d{3})(\d{4})/;
  return digits.replace(pattern, '$1 $2 $3');
}

export function formatVehicle({ make, model, color }: Schemas['Vehicle']): string {
  return `${make} ${model} ${color.toLowerCase()}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The i18next `context` that selects a key's `_woman` or `_man` variant, where it has one. */
export function getGenderContext(gender: Gender | null | undefined): string {
  return gender ?? 'undisclosed';
}
