import { act, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { AppState, Linking } from 'react-native';
import { useFakeNotificationStore } from '../../../dev/FakeNotificationService';
import { useFakeVoiceStore } from '../../../dev/FakeVoiceService';
import { endSession } from '../../store/session';
import { applyTrip } from '../../store/trip';
import {
  advanceSeconds,
  closeSocket,
  CREDENTIALS_ROUTE,
  listSentSignals,
  receiveSignal,
  renderConnectedCall,
  renderIncomingCall,
  renderLiveTrip,
  renderOutgoingCall,
  setConnectionState,
} from '../../../test/callHarness';
import { createRefusal, stubFailure } from '../../../test/fakeApi';
import { buildTrip } from '../../../test/fixtures';
import { pressControl } from '../../../test/renderWithProviders';

const getVoiceState = useFakeVoiceStore.getState;

describe('outgoing call', () => {
  test('plays the ringback once the other phone rings', async () => {
    await renderOutgoingCall();

    await receiveSignal({ kind: 'ringing' });

    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
    expect(getVoiceState().tone).toBe('ringback');
  });

  test('shows no answer after ringing for 35 s', async () => {
    await renderOutgoingCall();
    await receiveSignal({ kind: 'ringing' });

    await advanceSeconds(35);

    expect(screen.getByText('No answer')).toBeOnTheScreen();
    expect(listSentSignals().at(-1).kind).toBe('end');
    expect(getVoiceState()).toMatchObject({ tone: null, listeners: null });
  });

  test('offers chat when the invite is not acknowledged within 12 s', async () => {
    await renderOutgoingCall();
    await advanceSeconds(12);
    expect(screen.getByText('Could not be reached')).toBeOnTheScreen();

    await pressControl('Send a message');

    expect(screen.getByLabelText('Write a message')).toBeOnTheScreen();
  });

  test('attributes the timeout to this phone when its socket is down', async () => {
    await renderOutgoingCall();
    closeSocket();

    await advanceSeconds(12);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  test('shows that the other party declined', async () => {
    await renderOutgoingCall();

    await receiveSignal({ kind: 'end', reason: 'declined' });

    expect(screen.getByText('Cannot talk right now')).toBeOnTheScreen();
  });

  test('offers chat without ringing the other phone when no relay is configured', async () => {
    await renderLiveTrip();
    stubFailure(CREDENTIALS_ROUTE, createRefusal(409, 'relay_not_configured'));

    await pressControl('Call');

    expect(screen.getByText('Calls are not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a message' })).toBeOnTheScreen();
    expect(listSentSignals()).toEqual([]);
  });

  test('links to the settings when the microphone is denied', async () => {
    useFakeVoiceStore.setState({ isMicrophoneDenied: true });
    await renderOutgoingCall();

    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('incoming call', () => {
  test('rings with the microphone closed', async () => {
    await renderIncomingCall();

    expect(screen.getByText('Incoming call')).toBeOnTheScreen();
    expect(getVoiceState()).toMatchObject({ tone: 'ringtone', listeners: null });
  });

  test("does not cover the safety sheet's 911 button", async () => {
    await renderLiveTrip();
    await pressControl('Safety');

    await receiveSignal({ kind: 'invite' });

    expect(screen.getByText('Call 911', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  describe('over an open sheet', () => {
    const querySheetAction = () => screen.queryByText('Copy link', { includeHiddenElements: true });

    beforeEach(async () => {
      await renderLiveTrip();
      await pressControl(/^Share/);
      await receiveSignal({ kind: 'invite' });
    });

    test('hides the sheet', () => {
      expect(querySheetAction()).toBeNull();
    });

    test('shows the sheet again once minimized', async () => {
      await pressControl(i18next.t('contact.call.minimize'));

      expect(querySheetAction()).toBeOnTheScreen();
    });
  });

  test('sends accept and an offer on Answer', async () => {
    await renderIncomingCall();

    await pressControl('Answer');

    expect(listSentSignals()).toEqual([
      { kind: 'ringing' },
      { kind: 'accept' },
      { kind: 'offer', sdp: 'local-offer' },
    ]);
  });

  test('stops ringing and tells the caller on Decline', async () => {
    await renderIncomingCall();

    await pressControl('Decline');

    expect(listSentSignals().at(-1)).toEqual({ kind: 'end', reason: 'declined' });
    expect(getVoiceState().tone).toBeNull();
    expect(screen.queryByText('Incoming call')).toBeNull();
  });

  test('offers to call back after the caller hangs up', async () => {
    await renderIncomingCall();
    await receiveSignal({ kind: 'end', reason: 'hung_up' });

    await pressControl('Call back');

    expect(listSentSignals().at(-1)).toEqual({ kind: 'invite' });
  });

  test('tells the caller when the microphone is denied on Answer', async () => {
    useFakeVoiceStore.setState({ isMicrophoneDenied: true });
    await renderIncomingCall();

    await pressControl('Answer');

    expect(screen.getByText('Microphone permission needed')).toBeOnTheScreen();
    expect(listSentSignals().at(-1)).toEqual({ kind: 'end', reason: 'failed' });
  });

  test('posts a notification while the app is in the background', async () => {
    const { currentState } = AppState;
    AppState.currentState = 'background';

    await renderIncomingCall().finally(() => (AppState.currentState = currentState));

    expect(useFakeNotificationStore.getState().notifications).toEqual([
      { id: 'call', title: 'Mariana', body: 'Incoming call' },
    ]);
  });
});

describe('connected call', () => {
  test('shows the elapsed time', async () => {
    await renderConnectedCall();

    await advanceSeconds(5);

    expect(screen.getByRole('timer')).toHaveTextContent('0:05');
  });

  test.each([
    ['Mute', 'isMuted'],
    ['Speaker', 'isSpeakerOn'],
  ])('applies the %s switch to the connection', async (name, field) => {
    await renderConnectedCall();

    await pressControl(name, 'switch');

    expect(getVoiceState()[field]).toBe(true);
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  test('releases the microphone and returns to the trip on Hang up', async () => {
    await renderConnectedCall();

    await pressControl('Hang up');
    await advanceSeconds(2);

    expect(listSentSignals().at(-1)).toEqual({ kind: 'end', reason: 'hung_up' });
    expect(getVoiceState().listeners).toBeNull();
    expect(screen.queryByText('Call ended')).toBeNull();
  });

  test('continues while minimized over the trip', async () => {
    await renderConnectedCall();

    await pressControl('View the trip without hanging up');

    expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
    expect(getVoiceState().listeners).not.toBeNull();
  });

  test('ends when the trip ends', async () => {
    await renderConnectedCall();

    await act(async () => applyTrip(buildTrip({ status: 'cancelled_driver', version: 2 })));

    expect(screen.getByText('The trip has ended')).toBeOnTheScreen();
    expect(getVoiceState().listeners).toBeNull();
  });

  test('releases the microphone when the session ends', async () => {
    await renderConnectedCall();

    await act(async () => endSession('expired'));

    expect(getVoiceState().listeners).toBeNull();
  });

  test('survives a short disconnection', async () => {
    await renderConnectedCall();
    await setConnectionState('disconnected');
    await advanceSeconds(10);

    await setConnectionState('connected');
    await advanceSeconds(10);

    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
  });

  test('ends after a disconnection of 15 s', async () => {
    await renderConnectedCall();
    await setConnectionState('disconnected');

    await advanceSeconds(15);

    expect(screen.getByText('The call dropped')).toBeOnTheScreen();
  });
});
