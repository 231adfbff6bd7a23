import type { User } from '../../database/models/User.js';
import { ForbiddenError } from '../../errors/AppError.js';

export function assertMayRequestWomenOnly(passenger: User): void {
  if (passenger.gender !== 'woman') {
    throw new ForbiddenError('women_only_not_allowed', 'womenOnly requires gender woman');
  }
}
