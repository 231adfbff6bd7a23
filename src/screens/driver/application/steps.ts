import { Contact, FileText, IdCard, ShieldCheck, type LucideIcon } from 'lucide-react-native';
import type { DocumentKind } from '../../../api/applications';
import { RULES } from '../../../api/generated/rules';

export const APPLICATION_STEPS = [
  'ApplicationVehicle',
  'ApplicationLicence',
  'ApplicationDocuments',
  'ApplicationReview',
] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

/** The documents of the `ApplicationDocuments` step. The licence has a step of its own. */
export const SUPPORTING_DOCUMENT_KINDS = ['ine', 'registration', 'insurance'] as const;

export const DOCUMENT_ICONS: Record<DocumentKind, LucideIcon> = {
  licence: IdCard,
  ine: Contact,
  registration: FileText,
  insurance: ShieldCheck,
};

/** Tests a plate or licence number as the server does: in upper case and without separators. */
export function matchesIdentifier(text: string, pattern: string): boolean {
  const identifier = text.toUpperCase().replace(new RegExp(RULES.separatorPattern, 'g'), '');
  return new RegExp(pattern).test(identifier);
}
