import type { Context } from '../context.js';
import type { Transaction } from '../database/database.js';
import type { OperatorSettings } from '../database/models/OperatorSettings.js';

export function getOperatorSettings(
  { database }: Context,
  transaction?: Transaction,
): Promise<OperatorSettings> {
  return database.OperatorSettings.findOne({ rejectOnEmpty: true, transaction });
}
