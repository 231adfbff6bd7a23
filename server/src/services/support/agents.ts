import type { Dependencies } from '../../context.js';
import type { User } from '../../database/models/User.js';
import { NameSchema } from '../../schemas/account.js';
import { normalizePhone } from '../auth/phone.js';
import { ROW_LOCK } from '../trips/access.js';

/** Gives `phoneInput` an agent account. A passenger's or driver's number is refused. */
export async function createAgent(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  phoneInput: string,
  nameInput?: string,
): Promise<User> {
  const phone = normalizePhone(phoneInput);
  const { data: name, error } = NameSchema.optional().safeParse(nameInput);
  if (error) throw new Error(`name is invalid: ${error.issues[0]?.message}`);

  return database.runTransaction(async (transaction) => {
    const user =
      (await database.User.findOne({ where: { phone }, lock: ROW_LOCK, transaction })) ??
      (await database.User.create({ phone, createdAt: clock.now() }, { transaction }));
    if (user.role === 'passenger' || user.role === 'driver') {
      throw new Error(`phone belongs to an account with role ${user.role}; use another number`);
    }
    if (user.status === 'suspended') {
      throw new Error('phone belongs to a suspended account; reinstate it or use another number');
    }
    return user.update(
      {
        role: 'agent',
        name: name ?? user.name ?? `Soporte ${phone.slice(-4)}`,
        gender: user.gender ?? 'undisclosed',
      },
      { transaction },
    );
  });
}
