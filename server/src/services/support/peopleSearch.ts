import type { Context } from '../../context.js';
import type { Page } from '../../schemas/common.js';
import type { PeopleQuery, PersonSummary } from '../../schemas/support/people.js';
import { loadPeoplePage } from './people.js';

const NATIONAL_NUMBER_LENGTH = 10;

/** A shorter fragment would match most phone numbers and plates. */
const MIN_FRAGMENT_LENGTH = 3;

function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Returns SQL for the ids of users with every word in their name, or that phone, plate or payment reference. */
function buildMatchQuery(search: string): { sql: string; bind: Record<string, string | null> } {
  const text = search.normalize('NFKC');
  const wordEntries = text
    .split(/\s+/)
    .map((word, index) => [`word${index}`, createContainsPattern(word)]);
  const nameConditions = wordEntries.map(
    ([name]) => `search_name LIKE normalize_person_name($${name})`,
  );
  const compactText = text.replace(/[^\p{L}\d]/gu, '').toUpperCase();
  const isFragment = compactText.length >= MIN_FRAGMENT_LENGTH;
  return {
    sql: `SELECT id FROM users WHERE (${nameConditions.join(' AND ')}) OR phone LIKE $phonePattern
          UNION SELECT user_id FROM driver_profiles
          WHERE replace(plate, '-', '') LIKE $platePattern OR payment_reference = $paymentReference`,
    bind: {
      ...Object.fromEntries(wordEntries),
      // The last ten digits leave out the country code and prefixes such as 044.
      phonePattern:
        isFragment && /^\d+$/.test(compactText)
          ? createContainsPattern(compactText.slice(-NATIONAL_NUMBER_LENGTH))
          : null,
      paymentReference: /^\d{7}$/.test(compactText) ? compactText : null,
      platePattern: isFragment ? createContainsPattern(compactText) : null,
    },
  };
}

/** Lists the accounts that match `search`, or all of them, newest first. */
export async function searchPeople(
  context: Context,
  { search, cursor, limit }: PeopleQuery,
): Promise<Page<PersonSummary>> {
  const match = search ? buildMatchQuery(search) : null;
  const rows = await context.database.query<{ id: string }>(
    `SELECT id FROM users
     WHERE ($cursor::uuid IS NULL OR (created_at, id) < (SELECT created_at, id FROM users WHERE id = $cursor))
       ${match ? `AND id IN (${match.sql})` : ''}
     ORDER BY created_at DESC, id DESC LIMIT $limit + 1`,
    { ...match?.bind, cursor: cursor ?? null, limit },
  );
  return loadPeoplePage(context, rows, limit);
}
