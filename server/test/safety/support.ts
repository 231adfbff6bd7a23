import { randomUUID } from 'node:crypto';
import { expectSuccess } from '../support/clients.js';
import { getOffer, getPointNearPickup, postIdlePing, requestTrip } from '../support/rides.js';

export function buildReportForm(fields = {}) {
  return { requestKey: randomUUID(), category: 'route', text: 'Tomó otra ruta.', ...fields };
}

export function submitReport(client, tripId, fields = {}) {
  return client.post(`/trips/${tripId}/reports`, buildReportForm(fields));
}

export function resolveReport(server, id, resolutionNote = 'Atendido.') {
  return server.context.database.Report.update(
    { status: 'resolved', resolutionNote, resolvedAt: server.clock.now() },
    { where: { id } },
  );
}

/** Requests another trip with the ride's driver nearby, and returns that driver's offer or null. */
export async function requestNextOffer({ passenger, driver }) {
  await expectSuccess(postIdlePing(driver, getPointNearPickup(100)));
  await requestTrip(passenger);
  return getOffer(driver);
}
