import { createHmac, randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import { addSeconds, getSecondsBetween } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import {
  RateLimitError,
  UnavailableError,
  UnprocessableError,
  type AppError,
} from '../../errors/AppError.js';
import type { CodeSent } from '../../schemas/auth.js';

const CODE_LIFETIME_SECONDS = 600;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_INTERVAL_SECONDS = 30;

/** The address limit is high because mobile carriers put many phones behind one address. */
const REQUEST_LIMITS = [
  { key: 'phone', maxCount: 1, windowSeconds: RESEND_INTERVAL_SECONDS },
  { key: 'phone', maxCount: 5, windowSeconds: 3600 },
  { key: 'phone', maxCount: 12, windowSeconds: 86_400 },
  { key: 'clientAddress', maxCount: 60, windowSeconds: 3600 },
] as const;

interface Requester {
  phone: string;
  clientAddress: string;
}

export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
function hashCode({ settings }: Context, phone: string, code: string): string {
  return createHmac('sha256', settings.SECRET_KEY).update(`${phone}:${code}`).digest('hex');
}

async function enforceRequestLimits(
  { database, clock }: Context,
  requester: Requester,
  transaction: Transaction,
): Promise<void> {
  await database.acquireLock(`sign-in:${requester.phone}`, transaction);
  await database.acquireLock(`sign-in:${requester.clientAddress}`, transaction);
  const now = clock.now();
  for (const { key, maxCount, windowSeconds } of REQUEST_LIMITS) {
    const oldestCountedCode = await database.SignInCode.findOne({
      where: { [key]: requester[key], createdAt: { [Op.gt]: addSeconds(now, -windowSeconds) } },
      order: [['createdAt', 'DESC']],
      offset: maxCount - 1,
      transaction,
    });
    if (oldestCountedCode) {
      const elapsedSeconds = getSecondsBetween(oldestCountedCode.createdAt, now);
      throw new RateLimitError(`codes per ${key}`, Math.ceil(windowSeconds - elapsedSeconds));
    }
  }
}

export async function sendSignInCode(context: Context, requester: Requester): Promise<CodeSent> {
  const { database, clock, smsSender, logger } = context;
  const { phone } = requester;
  const code = generateDigits(RULES.signInCodeLength);
  const storedCode = await database.runTransaction(async (transaction) => {
    await enforceRequestLimits(context, requester, transaction);
    return database.SignInCode.create(
      { ...requester, codeHash: hashCode(context, phone, code), createdAt: clock.now() },
      { transaction },
    );
  });
  try {
    // "Clave" keeps the text in GSM-7; the accent of "código" would force UCS-2.
    await smsSender.sendSms(
      phone,
      `${code} es tu clave de Parejo. Vence en 10 minutos. No la compartas.`,
    );
  } catch (error) {
    // Deleting a code that has attempts would lift the request limits that bound guessing.
    await database.SignInCode.destroy({ where: { id: storedCode.id, attemptCount: 0 } });
    // An SMTP error's message quotes the recipient's number, so only its code is logged.
    logger.error(
      { smtpCode: error instanceof Error && 'code' in error ? error.code : null },
      'SMS delivery failed',
    );
    throw new UnavailableError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
  return { phone, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
}

/** Uses up the newest code of `phone`, or counts a failed attempt and rejects. */
export async function consumeSignInCode(
  context: Context,
  phone: string,
  code: string,
): Promise<void> {
  const { database, clock } = context;
  // The refusal is returned, because throwing it would roll back the attempt count.
  const refusal = await database.runTransaction<AppError | null>(async (transaction) => {
    const storedCode = await database.SignInCode.findOne({
      where: { phone },
      order: [['createdAt', 'DESC']],
      lock: true,
      transaction,
    });
    if (
      !storedCode ||
      storedCode.usedAt ||
      getSecondsBetween(storedCode.createdAt, clock.now()) >= CODE_LIFETIME_SECONDS
    ) {
      return new UnprocessableError('code_expired', 'No unused, unexpired code exists for phone');
    }
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      return new UnprocessableError(
        'code_attempts_exceeded',
        `attemptCount reached ${MAX_ATTEMPT_COUNT}`,
      );
    }
    if (storedCode.codeHash === hashCode(context, phone, code)) {
      await storedCode.update({ usedAt: clock.now() }, { transaction });
      return null;
    }
    await storedCode.update({ attemptCount: storedCode.attemptCount + 1 }, { transaction });
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - storedCode.attemptCount;
    return new UnprocessableError(
      'code_incorrect',
      `Incorrect code; remainingAttemptCount is ${remainingAttemptCount}`,
      { remainingAttemptCount },
    );
  });
  if (refusal) throw refusal;
}
