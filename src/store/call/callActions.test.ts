import { useFakeVoiceStore } from '../../../dev/FakeVoiceService';
import {
  advanceSeconds,
  CREDENTIALS_ROUTE,
  getLastSentMessage,
  listSentSignals,
  receiveEvent,
  receiveSignal,
  REMOTE_CALL_ID,
  renderConnectedCall,
  renderIncomingCall,
  renderLiveTrip,
  renderOutgoingCall,
} from '../../../test/callHarness';
import { stubRoute } from '../../../test/fakeApi';
import { pressControl } from '../../../test/renderWithProviders';
import { useCallStore } from './callState';

const LOWEST_CALL_ID = '00000000-0000-0000-0000-000000000000';
const HIGHEST_CALL_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const getCall = () => useCallStore.getState().call;

/** Returns a function that answers the pending credentials request. */
function deferCredentials() {
  let resolveRequest;
  stubRoute(CREDENTIALS_ROUTE, () => new Promise((resolve) => (resolveRequest = resolve)));
  return async () => {
    resolveRequest({ urls: [], username: 'u', credential: 'c' });
    await advanceSeconds(1);
  };
}

describe('when both parties dial at once', () => {
  test("accepts the other party's call when its id is lower", async () => {
    await renderOutgoingCall();

    await receiveSignal({ kind: 'invite' }, LOWEST_CALL_ID);

    expect(getLastSentMessage()).toMatchObject({
      callId: LOWEST_CALL_ID,
      signal: { kind: 'offer' },
    });
  });

  test("keeps its own call when the other party's id is higher", async () => {
    await renderOutgoingCall();

    await receiveSignal({ kind: 'invite' }, HIGHEST_CALL_ID);

    expect(getCall().phase).toBe('dialing');
    expect(listSentSignals()).toEqual([{ kind: 'invite' }]);
  });

  test("accepts the other party's call when it has not sent its own invite yet", async () => {
    await renderLiveTrip();
    const resolveCredentials = deferCredentials();
    await pressControl('Call');

    await receiveSignal({ kind: 'invite' }, HIGHEST_CALL_ID);
    await resolveCredentials();

    expect(listSentSignals().map(({ kind }) => kind)).toEqual(['accept', 'offer']);
  });

  test('ignores a late invite of the abandoned call', async () => {
    await renderOutgoingCall();
    await receiveSignal({ kind: 'accept' });

    await receiveSignal({ kind: 'invite' }, HIGHEST_CALL_ID);

    expect(getCall().phase).toBe('connecting');
  });
});

test('repeats the invite until it is acknowledged', async () => {
  await renderOutgoingCall();
  await advanceSeconds(4);

  await receiveSignal({ kind: 'ringing' });
  await advanceSeconds(4);

  expect(listSentSignals()).toEqual([{ kind: 'invite' }, { kind: 'invite' }, { kind: 'invite' }]);
});

test('adds a candidate that arrives before the offer', async () => {
  await renderOutgoingCall();

  await receiveSignal({ kind: 'candidate', candidate: 'remote-candidate' });
  await receiveSignal({ kind: 'offer', sdp: 'remote-offer' });

  expect(useFakeVoiceStore.getState().remoteCandidates).toEqual(['remote-candidate']);
});

test('keeps the microphone closed when an offer arrives before Answer', async () => {
  await renderIncomingCall();

  await receiveSignal({ kind: 'offer', sdp: 'remote-offer' });

  expect(useFakeVoiceStore.getState().listeners).toBeNull();
});

test('does not open the microphone after a hang-up during preparation', async () => {
  await renderLiveTrip();
  const resolveCredentials = deferCredentials();
  await pressControl('Call');

  await pressControl('Hang up');
  await resolveCredentials();

  expect(useFakeVoiceStore.getState().listeners).toBeNull();
  expect(listSentSignals()).toEqual([]);
});

test('ignores an invite that arrives after the end of its call', async () => {
  await renderLiveTrip();

  await receiveSignal({ kind: 'end', reason: 'hung_up' });
  await receiveSignal({ kind: 'invite' });

  expect(getCall()).toBeNull();
});

test('ignores an invite for another trip', async () => {
  await renderLiveTrip();

  await receiveEvent({
    type: 'call.signal',
    tripId: 'trip-2',
    callId: REMOTE_CALL_ID,
    signal: { kind: 'invite' },
  });

  expect(getCall()).toBeNull();
});

test('stops ringing when another phone of the account handles the call', async () => {
  await renderIncomingCall();

  await receiveEvent({ type: 'call.handled', callId: REMOTE_CALL_ID });

  expect(getCall()).toBeNull();
  expect(useFakeVoiceStore.getState().tone).toBeNull();
});

test('replaces a connected call when the other party dials again', async () => {
  await renderConnectedCall();

  await receiveSignal({ kind: 'invite' }, REMOTE_CALL_ID);

  expect(getCall().phase).toBe('incoming');
  expect(useFakeVoiceStore.getState().listeners).toBeNull();
});

test('keeps a repeated call minimized when the previous one was', async () => {
  await renderIncomingCall();
  await pressControl('View the trip without hanging up');
  await receiveSignal({ kind: 'end', reason: 'hung_up' });

  await receiveSignal({ kind: 'invite' }, HIGHEST_CALL_ID);

  expect(getCall()).toMatchObject({ phase: 'incoming', isMinimized: true });
});

test('ends the call with the reason of a refused signal', async () => {
  await renderOutgoingCall();

  await receiveEvent({
    type: 'call.refused',
    callId: getLastSentMessage().callId,
    code: 'account_suspended',
  });

  expect(getCall().endReason).toBe('account_suspended');
});
