import type { ServerEventPayloads } from '@engawa/core/api/events';

import type { IceCandidate, PeerConnection, SessionDescription } from '@/services/call/types';

const OFFER_RETRY_INTERVAL_MS = 5000;
const CONNECTION_TIMEOUT_MS = 30_000;

export type Signal = Omit<ServerEventPayloads['call:signal'], 'callId'>;

export interface NegotiationListeners {
  /** A signal can be lost: the offer is repeated until the audio connects. */
  onSignal: (signal: Signal) => void;
  onConnectionChange: (isConnected: boolean) => void;
  onTimeout: () => void;
  onError: (error: unknown) => void;
}

/** Connects and reconnects one peer connection. Only one side offers, so offers never collide. */
export class Negotiation {
  private readonly connection: PeerConnection;
  private readonly listeners: NegotiationListeners;
  private readonly bufferedCandidates: IceCandidate[] = [];
  private lastOperation = Promise.resolve();
  private isOfferer = false;
  private isClosed = false;
  private retryTimer?: ReturnType<typeof setInterval>;
  private timeoutTimer?: ReturnType<typeof setTimeout>;

  constructor(connection: PeerConnection, listeners: NegotiationListeners) {
    this.connection = connection;
    this.listeners = listeners;
    connection.addEventListener('connectionstatechange', () => this.handleStateChange());
    connection.addEventListener('icecandidate', (event) => {
      if (event.candidate) {
        const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
        listeners.onSignal({ candidate: { candidate, sdpMid, sdpMLineIndex } });
      }
    });
  }

  startConnecting(isOfferer: boolean): void {
    this.isOfferer = isOfferer;
    if (this.connection.connectionState !== 'connected') {
      this.startAttempts();
    }
  }

  /** Sends an offer with new ICE credentials, if this side is the offerer. */
  restartIce(): void {
    if (!this.isOfferer) {
      return;
    }
    this.enqueueOperation(async () => {
      // An unanswered offer is repeated unchanged, so that a late answer still matches it.
      if (this.connection.signalingState === 'stable') {
        this.connection.restartIce();
        await this.connection.setLocalDescription();
      }
      this.sendLocalDescription('offer');
    });
  }

  receiveSignal({ description, candidate }: Signal): void {
    this.enqueueOperation(async () => {
      if (description) {
        await this.applyDescription(description);
      } else if (candidate) {
        this.bufferedCandidates.push(candidate);
      }
      if (this.connection.remoteDescription) {
        const candidates = this.bufferedCandidates.splice(0);
        // A candidate from before an ICE restart can be rejected without affecting the others.
        await Promise.allSettled(candidates.map((item) => this.connection.addIceCandidate(item)));
      }
    });
  }

  closeConnection(): void {
    this.isClosed = true;
    this.stopAttempts();
    this.connection.close();
  }

  private async applyDescription(description: SessionDescription): Promise<void> {
    if (description.type === 'offer') {
      await this.connection.setRemoteDescription(description);
      await this.connection.setLocalDescription();
      this.sendLocalDescription('answer');
    } else if (this.connection.signalingState === 'have-local-offer') {
      await this.connection.setRemoteDescription(description);
    }
  }

  private sendLocalDescription(type: SessionDescription['type']): void {
    const { localDescription } = this.connection;
    if (localDescription) {
      this.listeners.onSignal({ description: { type, sdp: localDescription.sdp } });
    }
  }

  private handleStateChange(): void {
    if (this.isClosed) {
      return;
    }
    const isConnected = this.connection.connectionState === 'connected';
    if (isConnected) {
      this.stopAttempts();
    } else {
      this.startAttempts();
    }
    this.listeners.onConnectionChange(isConnected);
  }

  private startAttempts(): void {
    if (this.timeoutTimer === undefined) {
      this.timeoutTimer = setTimeout(this.listeners.onTimeout, CONNECTION_TIMEOUT_MS);
      this.retryTimer = setInterval(() => this.restartIce(), OFFER_RETRY_INTERVAL_MS);
      this.restartIce();
    }
  }

  private stopAttempts(): void {
    clearTimeout(this.timeoutTimer);
    clearInterval(this.retryTimer);
    this.timeoutTimer = undefined;
  }

  /** Runs operations one at a time, because each reads the state that the previous one left. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (!this.isClosed) {
          this.listeners.onError(error);
        }
      });
  }
}
