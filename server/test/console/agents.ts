import { expectSuccess, signInAs } from '../support/clients.js';

export function createAgent(server, options = {}) {
  return signInAs(server, { role: 'agent', name: 'Sofía Vargas', gender: 'woman', ...options });
}

export async function listItems(agent, path) {
  return (await expectSuccess(agent.get(path))).items;
}

export async function listIds(agent, path) {
  return (await listItems(agent, path)).map((item) => item.id);
}

/** Follows `nextCursor` through pages of one item, and returns every id. */
export async function listIdsByPage(agent, path) {
  const ids = [];
  const firstPagePath = `${path}${path.includes('?') ? '&' : '?'}limit=1`;
  let cursor;
  do {
    const page = await expectSuccess(
      agent.get(cursor ? `${firstPagePath}&cursor=${cursor}` : firstPagePath),
    );
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

export function listAuditEntries(agent, person) {
  return listItems(agent, `/support/audit-entries?personId=${person.id}`);
}

export function suspendPerson(agent, person, reason = 'Conducta agresiva') {
  return agent.post(`/support/people/${person.id}/suspend`, { reason });
}

export function changeGender(agent, person, gender) {
  return expectSuccess(agent.put(`/support/people/${person.id}/gender`, { gender }));
}

export function waitForChange(socket, resource) {
  return socket.waitForEvent('resource.changed', (event) => event.resource === resource);
}
