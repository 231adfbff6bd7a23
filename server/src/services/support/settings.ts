import type { Context } from '../../context.js';
import type { AuditDetails } from '../../database/models/AuditEntry.js';
import type { OperatorSettings } from '../../database/models/OperatorSettings.js';
import type { OperatorSettingsView } from '../../schemas/support/operations.js';
import { recordAuditEntry } from '../audit.js';
import { ROW_LOCK } from '../trips/access.js';

export function serializeOperatorSettings(settings: OperatorSettings): OperatorSettingsView {
  const { tariff, planPriceMxn, paymentInstructions, travelTimeFactor } = settings;
  return { tariff, planPriceMxn, paymentInstructions, travelTimeFactor };
}

function flattenSettings(settings: OperatorSettings): AuditDetails {
  const { tariff, ...otherSettings } = serializeOperatorSettings(settings);
  return { ...tariff, ...otherSettings };
}

/** Saves `changes`, with one audit entry for each value that differs from the stored one. */
export function updateOperatorSettings(
  context: Context,
  agentId: string,
  changes: Partial<OperatorSettingsView>,
): Promise<OperatorSettingsView> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const settings = await database.OperatorSettings.findOne({
      lock: ROW_LOCK,
      rejectOnEmpty: true,
      transaction,
    });
    const previousValues = flattenSettings(settings);
    await settings.update(changes, { transaction });
    for (const [setting, value] of Object.entries(flattenSettings(settings))) {
      const previousValue = previousValues[setting] ?? null;
      if (value === previousValue) continue;
      await recordAuditEntry(
        context,
        {
          agentId,
          subjectId: null,
          action: 'settings_changed',
          details: { setting, previousValue, value },
        },
        transaction,
      );
    }
    return serializeOperatorSettings(settings);
  });
}
