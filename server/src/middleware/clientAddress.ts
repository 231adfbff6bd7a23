import type { Context as RequestContext } from 'hono';
import { findClientAddress } from '../services/requestRates.js';
import type { AppEnvironment } from './environment.js';

export function getClientAddress(c: RequestContext<AppEnvironment>): string {
  return findClientAddress(c.var.context, c.env.incoming);
}
