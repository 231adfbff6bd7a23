import { DateTime } from 'luxon';
import { Op } from 'sequelize';
import { addSeconds } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Report } from '../../database/models/Report.js';
import type { Mail } from '../../messaging/senders.js';
import { getTrip, getTripParty } from '../trips/access.js';

const RETRY_INTERVAL_SECONDS = 60;

/** Mail leaves the operator's systems, so it names no person, phone number or address. */
async function composeMail(context: Context, report: Report, to: string): Promise<Mail> {
  const trip = await getTrip(context, report.tripId);
  const reportedAt = DateTime.fromJSDate(report.createdAt, { zone: context.settings.TIME_ZONE });
  const isPassenger = getTripParty(trip, report.reporterId) === 'passenger';
  return {
    to,
    subject: `Parejo: reporte de seguridad${trip.endedAt ? '' : ' en un viaje en curso'}`,
    text: [
      'Abre Reportes en la consola de soporte para atenderlo.',
      '',
      `Fecha: ${reportedAt.toFormat('dd/MM/yyyy HH:mm')}`,
      `Lo envía: ${isPassenger ? 'quien viaja' : 'quien conduce'}`,
      `Placas: ${trip.vehicle?.plate ?? 'sin auto asignado'}`,
      `Reporte: ${report.id}`,
      `Viaje: ${trip.id}`,
    ].join('\n'),
  };
}

/** Mails each open safety report to `ON_CALL_EMAIL`. A failed delivery is due again a minute later. */
export async function sendOnCallMails(context: Context): Promise<void> {
  const { database, settings, clock, mailSender, logger } = context;
  const recipient = settings.ON_CALL_EMAIL;
  if (!recipient) return;
  const now = clock.now();
  // Moving the due time claims the report, so that two instances do not both send it.
  const [, reports] = await database.Report.update(
    { onCallMailDueAt: addSeconds(now, RETRY_INTERVAL_SECONDS) },
    { where: { onCallMailDueAt: { [Op.lte]: now }, status: 'open' }, returning: true },
  );
  await Promise.all(
    reports.map(async (report) => {
      try {
        await mailSender.sendMail(await composeMail(context, report, recipient));
        await report.update({ onCallMailDueAt: null });
      } catch (error) {
        logger.error({ err: error, reportId: report.id }, 'On-call mail failed');
      }
    }),
  );
}
