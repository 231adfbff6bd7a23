import type { Context } from '../../context.js';
import { createPage, type Page } from '../../schemas/common.js';
import type { AuditEntryView, AuditQuery } from '../../schemas/support/people.js';

/** Lists agents' actions, newest first. */
export async function listAuditEntries(
  { database }: Context,
  { personId, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntryView>> {
  const rows = await database.query<Omit<AuditEntryView, 'createdAt'> & { createdAt: Date }>(
    `SELECT entry.id, action, details, entry.created_at AS "createdAt", agent.name AS "agentName",
       (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = subject_id) AS subject
     FROM audit_entries entry JOIN users agent ON agent.id = agent_id
     WHERE ($personId::uuid IS NULL OR $personId IN (subject_id, counterpart_id, agent_id))
       AND ($cursor::uuid IS NULL OR sequence < (SELECT sequence FROM audit_entries WHERE id = $cursor))
     ORDER BY sequence DESC LIMIT $limit + 1`,
    { personId: personId ?? null, cursor: cursor ?? null, limit },
  );
  return createPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    limit,
  );
}
