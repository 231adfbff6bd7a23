import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  BILLING_EVENT_TYPES,
  calculateTerm,
  getStatusAt,
} from '../../src/services/subscriptions/terms.js';

const TIME_ZONE = 'America/Mexico_City';

/** Parses a date, with an optional time, in Mexico City. The default time is noon. */
function parseTime(text) {
  return new Date(`${text.includes('T') ? text : `${text}T12:00:00`}-06:00`);
}

/** Each change is `[type, occurredAt, periodEnd?]`. */
function buildTerm(...changes) {
  return calculateTerm(
    changes.map(([type, occurredAt, periodEnd]) => ({
      type,
      occurredAt: parseTime(occurredAt),
      periodEnd: periodEnd && parseTime(periodEnd),
    })),
    TIME_ZONE,
  );
}

/** Returns the statuses one millisecond before `boundary` and at it. */
function getStatusesAround(term, boundary) {
  const time = parseTime(boundary);
  return [getStatusAt(term, new Date(time.getTime() - 1)), getStatusAt(term, time)];
}

const PAID = ['paid', '2027-01-11'];

for (const [paidAt, expectedEnd] of [
  ['2027-01-11', '2027-02-11'],
  ['2027-01-28', '2027-02-28'],
  ['2027-01-31', '2027-02-28'],
  ['2028-01-31', '2028-02-29'],
  ['2027-01-31T23:59:59', '2027-02-28T23:59:59'],
  ['2027-02-01T00:00:00', '2027-03-01T00:00:00'],
]) {
  test(`a month paid on ${paidAt} ends on ${expectedEnd}`, () => {
    assert.deepEqual(buildTerm(['paid', paidAt]).currentPeriodEnd, parseTime(expectedEnd));
  });
}

test('a renewal after a short month returns to the original day', () => {
  const term = buildTerm(['paid', '2027-01-31'], ['paid', '2027-02-27']);
  assert.deepEqual(term.currentPeriodEnd, parseTime('2027-03-31'));
});

test('an unpaid period becomes past_due at currentPeriodEnd', () => {
  assert.deepEqual(getStatusesAround(buildTerm(PAID), '2027-02-11'), ['active', 'past_due']);
});

test('grace ends three days after currentPeriodEnd', () => {
  assert.deepEqual(getStatusesAround(buildTerm(PAID), '2027-02-14'), ['past_due', 'expired']);
});

test('grace counts from an overdue event that precedes the period end', () => {
  const term = buildTerm(PAID, ['overdue', '2027-01-20']);
  assert.deepEqual(getStatusesAround(term, '2027-01-23'), ['past_due', 'expired']);
});

test('a second overdue event does not restart grace', () => {
  const term = buildTerm(PAID, ['overdue', '2027-02-11'], ['overdue', '2027-02-13']);
  assert.deepEqual(term.usableUntil, parseTime('2027-02-14'));
});

test('an overdue event gives no grace to a driver who never paid', () => {
  assert.equal(buildTerm(['overdue', '2027-01-11']).usableUntil, null);
});

test('a cancelled subscription expires at currentPeriodEnd, without grace', () => {
  const term = buildTerm(PAID, ['cancelled', '2027-01-20']);
  assert.deepEqual(getStatusesAround(term, '2027-02-11'), ['cancelled', 'expired']);
});

test('a payment after a cancellation keeps the remaining days', () => {
  const term = buildTerm(PAID, ['cancelled', '2027-01-20'], ['paid', '2027-01-25']);
  assert.deepEqual(getStatusesAround(term, '2027-03-11'), ['active', 'past_due']);
});

test('a payment in the last second of grace extends from the period end', () => {
  const term = buildTerm(PAID, ['paid', '2027-02-14T11:59:59']);
  assert.deepEqual(term.currentPeriodEnd, parseTime('2027-03-11'));
});

test('a payment at the end of grace starts a full month', () => {
  const term = buildTerm(PAID, ['paid', '2027-02-14']);
  assert.deepEqual(term.currentPeriodEnd, parseTime('2027-03-14'));
});

test("a provider's periodEnd replaces the added month", () => {
  const term = buildTerm(PAID, ['paid', '2027-02-11', '2027-03-05']);
  assert.deepEqual(term.currentPeriodEnd, parseTime('2027-03-05'));
});

test("a provider's earlier periodEnd does not shorten the paid period", () => {
  const term = buildTerm(PAID, ['paid', '2027-01-12', '2027-01-30']);
  assert.deepEqual(term.currentPeriodEnd, parseTime('2027-02-11'));
});

test('an ended event expires the subscription at its own time', () => {
  const term = buildTerm(PAID, ['ended', '2027-01-20']);
  assert.deepEqual(term.usableUntil, parseTime('2027-01-20'));
});

test('every order of the same events gives the same term', () => {
  const dayArbitrary = fc.integer({ min: 1, max: 90 }).map((day) => new Date(2027, 0, day));
  const changesArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom(...BILLING_EVENT_TYPES),
      occurredAt: dayArbitrary,
      periodEnd: fc.option(dayArbitrary),
    }),
  );
  const permutationsArbitrary = changesArbitrary.chain((changes) =>
    fc.tuple(fc.constant(changes), fc.shuffledSubarray(changes, { minLength: changes.length })),
  );
  fc.assert(
    fc.property(permutationsArbitrary, ([changes, shuffledChanges]) =>
      assert.deepEqual(
        calculateTerm(shuffledChanges, TIME_ZONE),
        calculateTerm(changes, TIME_ZONE),
      ),
    ),
    { numRuns: 500 },
  );
});
