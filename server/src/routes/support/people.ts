import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../../middleware/authentication.js';
import { GenderSchema } from '../../schemas/account.js';
import { createPageSchema, IdParamsSchema } from '../../schemas/common.js';
import {
  AuditEntrySchema,
  AuditQuerySchema,
  PeopleQuerySchema,
  PersonSchema,
  PersonSummarySchema,
  ReasonSchema,
} from '../../schemas/support/people.js';
import { listAuditEntries } from '../../services/support/auditLog.js';
import { changeGender } from '../../services/support/genderChange.js';
import { getPerson } from '../../services/support/people.js';
import { searchPeople } from '../../services/support/peopleSearch.js';
import { reinstatePerson, suspendPerson } from '../../services/support/suspension.js';
import { createRouter, defineJsonBody, defineJsonResponses } from '../definitions.js';

export const supportPeopleRoutes = createRouter();

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'searchPeople',
    method: 'get',
    path: '/support/people',
    summary: 'Search accounts by name, phone or plate, newest first',
    ...requireRoles(['agent']),
    request: { query: PeopleQuerySchema },
    responses: defineJsonResponses(createPageSchema(PersonSummarySchema)),
  }),
  async (c) => c.json(await searchPeople(c.var.context, c.req.valid('query')), 200),
);

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'getPerson',
    method: 'get',
    path: '/support/people/{id}',
    summary: "Get a person's profile and application",
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(PersonSchema),
  }),
  async (c) => c.json(await getPerson(c.var.context, c.req.valid('param').id), 200),
);

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'suspendPerson',
    method: 'post',
    path: '/support/people/{id}/suspend',
    summary: 'Suspend an account',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(z.object({ reason: ReasonSchema })) },
    responses: defineJsonResponses(PersonSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await suspendPerson(context, user.id, id, c.req.valid('json').reason);
    return c.json(await getPerson(context, id), 200);
  },
);

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'reinstatePerson',
    method: 'post',
    path: '/support/people/{id}/reinstate',
    summary: 'End a suspension',
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema },
    responses: defineJsonResponses(PersonSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await reinstatePerson(context, user.id, id);
    return c.json(await getPerson(context, id), 200);
  },
);

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'changeGender',
    method: 'put',
    path: '/support/people/{id}/gender',
    summary: "Change a person's gender",
    ...requireRoles(['agent']),
    request: { params: IdParamsSchema, body: defineJsonBody(z.object({ gender: GenderSchema })) },
    responses: defineJsonResponses(PersonSchema),
  }),
  async (c) => {
    const { context, user } = c.var;
    const { id } = c.req.valid('param');
    await changeGender(context, user.id, id, c.req.valid('json').gender);
    return c.json(await getPerson(context, id), 200);
  },
);

supportPeopleRoutes.openapi(
  createRoute({
    operationId: 'listAuditEntries',
    method: 'get',
    path: '/support/audit-entries',
    summary: "List agents' actions, newest first",
    ...requireRoles(['agent']),
    request: { query: AuditQuerySchema },
    responses: defineJsonResponses(createPageSchema(AuditEntrySchema)),
  }),
  async (c) => c.json(await listAuditEntries(c.var.context, c.req.valid('query')), 200),
);
