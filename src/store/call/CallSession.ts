import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { createRelayCredentials } from '../../api/calls';
import { isSocketReady, sendSocketMessage } from '../../api/eventSocket';
import type { Schemas } from '../../api/types';
import {
  MicrophoneDeniedError,
  type CallTone,
  type VoiceConnection,
  type VoiceService,
} from '../../services/VoiceService';
import { getServerNow } from '../connection';
import { updateCall, useCallStore, type CallEndReason, type CallPhase } from './callState';

type CallSignal = Schemas['CallSignal'];
type EndSignalReason = Extract<CallSignal, { kind: 'end' }>['reason'];

/** An invite is repeated until acknowledged, so that it reaches a phone that is reconnecting. */
const INVITE_INTERVAL_MS = 2000;

const PHASE_TIMEOUTS: Partial<Record<CallPhase, { timeoutMs: number; reason: CallEndReason }>> = {
  dialing: { timeoutMs: 12_000, reason: 'unreachable' },
  ringing: { timeoutMs: 35_000, reason: 'no_answer' },
  // Normally the caller's `end` arrives first.
  incoming: { timeoutMs: 40_000, reason: 'missed' },
  // Includes the callee's first microphone prompt.
  connecting: { timeoutMs: 30_000, reason: 'failed' },
  reconnecting: { timeoutMs: 15_000, reason: 'failed' },
};

const PHASE_TONES: Partial<Record<CallPhase, CallTone>> = {
  ringing: 'ringback',
  incoming: 'ringtone',
};

const END_REASONS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, CallEndReason>> = {
  relay_not_configured: 'relay_not_configured',
  account_suspended: 'account_suspended',
  trip_not_active: 'trip_ended',
  unreachable: 'offline',
  timeout: 'offline',
};

export function getEndReasonForCode(code: ApiErrorCode): CallEndReason {
  return END_REASONS_BY_ERROR_CODE[code] ?? 'failed';
}

function getEndReasonForError(error: unknown): CallEndReason {
  if (error instanceof MicrophoneDeniedError) return 'microphone_denied';
  return error instanceof ApiError ? getEndReasonForCode(error.code) : 'failed';
}

/** The state machine of one call. Signals can be lost or reordered, so each checks the phase. */
export class CallSession {
  phase: CallPhase = 'preparing';
  private connectionPromise: Promise<VoiceConnection> | null = null;
  private remoteDescription: 'absent' | 'pending' | 'applied' = 'absent';
  private queuedCandidates: string[] = [];
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private inviteTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly voice: VoiceService,
    readonly tripId: string,
    public callId: string,
  ) {}

  dial(): void {
    void this.runWithConnection(() => {
      if (this.phase !== 'preparing') return;
      this.enterPhase('dialing');
      this.sendSignal({ kind: 'invite' });
      this.inviteTimer = setInterval(() => this.sendSignal({ kind: 'invite' }), INVITE_INTERVAL_MS);
    });
  }

  ring(): void {
    this.enterPhase('incoming');
    this.sendSignal({ kind: 'ringing' });
  }

  /** Accepts the other party's call `callId`, which replaces this phone's own when both dialed. */
  accept(callId: string): void {
    if (callId !== this.callId && this.phase !== 'preparing') {
      this.sendSignal({ kind: 'end', reason: 'hung_up' });
    }
    this.callId = callId;
    this.enterPhase('connecting');
    this.sendSignal({ kind: 'accept' });
    void this.runWithConnection(async (connection) =>
      this.sendSignal({ kind: 'offer', sdp: await connection.createOffer() }),
    );
  }

  /** Ends the call, and tells the other party when `signalReason` is given. */
  end(endReason: CallEndReason, signalReason?: EndSignalReason): void {
    if (this.phase === 'ended') return;
    if (signalReason && this.phase !== 'preparing') {
      this.sendSignal({ kind: 'end', reason: signalReason });
    }
    updateCall({ endReason });
    this.enterPhase('ended');
    this.connectionPromise?.then(
      (connection) => connection.close(),
      () => undefined,
    );
  }

  receiveSignal(signal: CallSignal): void {
    const isAwaitingCallee = this.phase === 'dialing' || this.phase === 'ringing';
    switch (signal.kind) {
      case 'invite':
        if (this.phase === 'incoming') this.sendSignal({ kind: 'ringing' });
        return;
      case 'ringing':
        if (this.phase === 'dialing') this.enterPhase('ringing');
        return;
      case 'accept':
      case 'offer':
        if (isAwaitingCallee) this.enterPhase('connecting');
        if (signal.kind === 'offer') this.applyRemoteDescription(signal);
        return;
      case 'answer':
        return this.applyRemoteDescription(signal);
      case 'candidate':
        this.queuedCandidates.push(signal.candidate);
        return this.addQueuedCandidates();
      case 'end':
        return this.end(this.phase === 'incoming' ? 'missed' : signal.reason);
    }
  }

  /** Runs `step` once the microphone and connection are open. A failure ends the call. */
  async runWithConnection(step: (connection: VoiceConnection) => unknown): Promise<void> {
    try {
      const connection = await (this.connectionPromise ??= this.openConnection());
      if (this.phase !== 'ended') await step(connection);
    } catch (error) {
      this.end(getEndReasonForError(error), 'failed');
    }
  }

  private async openConnection(): Promise<VoiceConnection> {
    const relay = await createRelayCredentials(this.tripId);
    if (this.phase === 'ended') throw new Error('Call ended before the microphone was opened');
    return this.voice.openConnection(relay, {
      onCandidate: (candidate) => this.sendSignal({ kind: 'candidate', candidate }),
      onStateChange: (state) => this.handleConnectionState(state),
    });
  }

  private applyRemoteDescription({ kind, sdp }: Extract<CallSignal, { sdp: string }>): void {
    if (this.phase !== 'connecting' || this.remoteDescription !== 'absent') return;
    this.remoteDescription = 'pending';
    void this.runWithConnection(async (connection) => {
      if (kind === 'answer') await connection.acceptAnswer(sdp);
      else this.sendSignal({ kind: 'answer', sdp: await connection.acceptOffer(sdp) });
      this.remoteDescription = 'applied';
      this.addQueuedCandidates();
    });
  }

  private addQueuedCandidates(): void {
    if (this.remoteDescription !== 'applied') return;
    for (const candidate of this.queuedCandidates.splice(0)) {
      void this.runWithConnection((connection) => connection.addCandidate(candidate));
    }
  }

  private handleConnectionState(state: RTCPeerConnectionState): void {
    if (this.phase === 'ended') return;
    if (state === 'failed') this.end('failed', 'failed');
    if (state === 'disconnected' && this.phase === 'connected') this.enterPhase('reconnecting');
    if (state === 'connected') {
      updateCall({ connectedAt: useCallStore.getState().call?.connectedAt ?? getServerNow() });
      this.enterPhase('connected');
    }
  }

  private enterPhase(phase: CallPhase): void {
    clearTimeout(this.phaseTimer);
    clearInterval(this.inviteTimer);
    const [previousTone, tone] = [PHASE_TONES[this.phase], PHASE_TONES[phase]];
    if (previousTone) this.voice.stopTone(previousTone);
    if (tone) this.voice.startTone(tone);
    this.phase = phase;
    updateCall({ phase });
    const timeout = PHASE_TIMEOUTS[phase];
    if (timeout) {
      this.phaseTimer = setTimeout(() => this.handleTimeout(timeout.reason), timeout.timeoutMs);
    }
  }

  private handleTimeout(reason: CallEndReason): void {
    // Another phone of this account may have answered, and its call must continue.
    if (reason === 'missed') this.end(reason);
    else this.end(isSocketReady() ? reason : 'offline', 'failed');
  }

  private sendSignal(signal: CallSignal): void {
    if (this.phase === 'ended') return;
    sendSocketMessage({ type: 'call.signal', tripId: this.tripId, callId: this.callId, signal });
  }
}
