import { defineTranslations } from './defineTranslations';
import { applications } from './support/applications';
import { audit } from './support/audit';
import { operations } from './support/operations';
import { people } from './support/people';
import { reports } from './support/reports';
import { settings } from './support/settings';
import { trips } from './support/trips';

export const support = defineTranslations({
  es: {
    tabs: {
      reports: 'Reportes',
      applications: 'Solicitudes',
      people: 'Personas',
      operations: 'Operación',
    },
    justNow: 'ahora',
    minutesAgo: 'hace {{count}} min',
    hoursAgo: 'hace {{count}} h',
    daysAgo: 'hace {{count}} d',
    reason: 'Motivo',
    discardQuestion: '¿Descartar lo que escribiste?',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
    roles: {
      passenger: 'Persona pasajera',
      passenger_woman: 'Pasajera',
      passenger_man: 'Pasajero',
      driver: 'Persona conductora',
      driver_woman: 'Conductora',
      driver_man: 'Conductor',
      agent: 'Agente',
    },
    reports: reports.es,
    applications: applications.es,
    people: people.es,
    trips: trips.es,
    operations: operations.es,
    settings: settings.es,
    audit: audit.es,
    errors: {
      application_already_decided: 'Alguien más ya decidió esta solicitud.',
      application_changed: 'La solicitud cambió. Revísala antes de decidir.',
      report_already_resolved: 'Alguien más ya resolvió este reporte.',
      person_deleted: 'Esta cuenta fue eliminada.',
      person_already_suspended: 'Esta cuenta ya estaba suspendida.',
      self_suspension_not_allowed: 'No puedes suspender tu propia cuenta.',
    },
  },
  en: {
    tabs: {
      reports: 'Reports',
      applications: 'Applications',
      people: 'People',
      operations: 'Operations',
    },
    justNow: 'now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    daysAgo: '{{count}} d ago',
    reason: 'Reason',
    discardQuestion: 'Discard what you typed?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    roles: {
      passenger: 'Passenger',
      passenger_woman: 'Passenger',
      passenger_man: 'Passenger',
      driver: 'Driver',
      driver_woman: 'Driver',
      driver_man: 'Driver',
      agent: 'Agent',
    },
    reports: reports.en,
    applications: applications.en,
    people: people.en,
    trips: trips.en,
    operations: operations.en,
    settings: settings.en,
    audit: audit.en,
    errors: {
      application_already_decided: 'Someone else has already decided this application.',
      application_changed: 'The application changed. Review it before deciding.',
      report_already_resolved: 'Someone else has already resolved this report.',
      person_deleted: 'This account was deleted.',
      person_already_suspended: 'This account was already suspended.',
      self_suspension_not_allowed: 'You cannot suspend your own account.',
    },
  },
});
