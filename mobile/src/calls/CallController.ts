import { FETCH_ONCE } from '@engawa/core/api/baseApi';
import type { ServerEventPayloads } from '@engawa/core/api/events';
import { api, type CallData } from '@engawa/core/api/generated';

import type { CallDependencies } from './CallDependencies';
import { CallSession } from './CallSession';
import { type CallPhase, type CallTarget, type CallViewState, isIncomingRing } from './callState';

export interface VisibleCall extends CallViewState {
  phase: Exclude<CallPhase, 'closed'>;
  session: CallSession;
}

/** Passes the server's call events to their sessions, and publishes the call to show. */
export class CallController {
  private readonly dependencies: CallDependencies;
  private readonly listeners = new Set<() => void>();
  /** Includes finished sessions, so that a late event cannot make their calls ring again. */
  private readonly sessions: CallSession[] = [];
  private currentSession?: CallSession;
  private visibleCall: VisibleCall | null = null;
  /** Events wait for this promise, because an outgoing call has no ID until it resolves. */
  private invitation = Promise.resolve();
  private isStopped = false;

  constructor(dependencies: CallDependencies) {
    this.dependencies = dependencies;
  }

  getVisibleCall = (): VisibleCall | null => this.visibleCall;

  subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  get hasActiveCall(): boolean {
    return this.currentSession?.isActive ?? false;
  }

  /** Returns the function that unsubscribes and ends the active call. */
  subscribeToServer(): () => void {
    const { connection } = this.dependencies;
    const stateEvents = ['call:invite', 'call:answer', 'call:decline', 'call:end'] as const;
    const subscriptions = [
      ...stateEvents.map((name) =>
        connection.subscribeToEvent(name, (call) => void this.receiveCall(call)),
      ),
      connection.subscribeToEvent('call:signal', (signal) => void this.receiveSignal(signal)),
      connection.subscribeToEvent('call:heartbeat', () => void this.synchronizeCall()),
    ];
    this.isStopped = false;
    return () => {
      this.isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.endCall();
    };
  }

  startCall(target: CallTarget): void {
    if (!this.isStopped && !this.hasActiveCall) {
      this.currentSession = this.createSession(target, { phase: 'calling' });
      this.publishState();
      this.invitation = this.currentSession.placeCall();
    }
  }

  endCall(): void {
    this.currentSession?.endCall();
  }

  restartIce(): void {
    this.currentSession?.media.negotiation?.restartIce();
  }

  /** Confirms the active call, or else fetches a call whose events this device did not receive. */
  async synchronizeCall(): Promise<void> {
    await this.invitation;
    await this.currentSession?.confirmCall();
    if (!this.isStopped && !this.hasActiveCall) {
      const request = api.endpoints.getCurrentCall.initiate(undefined, FETCH_ONCE);
      const { data, isSuccess } = await this.dependencies.dispatch(request);
      if (isSuccess && data.call) {
        await this.receiveCall(data.call);
      }
    }
  }

  private async receiveCall(call: CallData): Promise<void> {
    await this.invitation;
    if (this.isStopped) {
      return;
    }
    const session = this.findSession(call.id);
    if (session) {
      session.applyUpdate(call);
    } else if (!isIncomingRing(call)) {
      // The call has finished, or its media was lost when the app restarted.
      this.createSession(call, { phase: 'closed', failure: 'audio' }).applyUpdate(call);
    } else if (this.hasActiveCall) {
      // The server rings only a user who is not in a call, so one of the two calls has ended.
      await this.synchronizeCall();
    } else {
      this.currentSession = this.createSession(call, { phase: 'incoming' });
      this.currentSession.applyUpdate(call);
      await this.currentSession.media.prefetchIceServers();
    }
  }

  private async receiveSignal(signal: ServerEventPayloads['call:signal']): Promise<void> {
    await this.invitation;
    this.findSession(signal.callId)?.media.negotiation?.receiveSignal(signal);
  }

  private findSession(callId: string): CallSession | undefined {
    return this.sessions.find((session) => session.call?.id === callId);
  }

  private createSession(
    { peer, groupName }: CallTarget,
    status: Pick<CallViewState, 'phase' | 'failure'>,
  ): CallSession {
    const controls = { isMuted: false, isSpeakerOn: false, isMinimized: false };
    const state = { peer, groupName, ...status, ...controls };
    const session = new CallSession(this.dependencies, state, () => this.publishState());
    // A repeated invitation returns the same call, whose events belong to the newest session.
    this.sessions.unshift(session);
    return session;
  }

  private publishState(): void {
    const session = this.currentSession;
    this.visibleCall =
      session && session.state.phase !== 'closed'
        ? { ...session.state, phase: session.state.phase, session }
        : null;
    this.listeners.forEach((listener) => listener());
  }
}
