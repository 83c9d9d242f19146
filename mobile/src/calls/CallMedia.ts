import { FETCH_ONCE } from '@engawa/core/api/baseApi';
import { isAppError } from '@engawa/core/api/errors';
import { api } from '@engawa/core/api/generated';

import type { Microphone } from '@/services/call/types';

import type { CallDependencies } from './CallDependencies';
import type { CallFailure } from './callState';
import { Negotiation, type NegotiationListeners } from './Negotiation';

interface MediaListeners extends Pick<NegotiationListeners, 'onSignal' | 'onConnectionChange'> {
  onFailure: (failure: CallFailure) => void;
}

/** Owns one call's microphone, audio session, foreground service and peer connection. */
export class CallMedia {
  negotiation?: Negotiation;
  private readonly dependencies: CallDependencies;
  private readonly listeners: MediaListeners;
  private microphone?: Microphone;
  private iceServers?: RTCIceServer[];
  private stopService?: () => void;
  private isMuted = false;
  private isOpen = false;

  constructor(dependencies: CallDependencies, listeners: MediaListeners) {
    this.dependencies = dependencies;
    this.listeners = listeners;
  }

  /** Shortens a later `openMedia`, which repeats the request if this one has not succeeded. */
  async prefetchIceServers(): Promise<void> {
    this.iceServers = await this.fetchIceServers().catch(() => undefined);
  }

  /** Resolves to false after a failure, or if `closeMedia` was called in the meantime. */
  async openMedia(): Promise<boolean> {
    this.isOpen = true;
    this.dependencies.services.callAudio.startSession();
    // Android refuses to start the service once the app is in the background, so it starts first.
    this.startForegroundService();
    try {
      const [iceServers] = await Promise.all([
        this.iceServers ?? this.fetchIceServers(),
        this.openMicrophone(),
      ]);
      if (this.isOpen && this.microphone) {
        this.negotiation = this.createNegotiation(this.microphone, iceServers);
      }
    } catch (error) {
      this.listeners.onFailure(isAppError(error) ? error : 'microphone');
    }
    return this.isOpen && this.negotiation !== undefined;
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.microphone?.setMuted(isMuted);
  }

  closeMedia(): void {
    if (!this.isOpen) {
      return;
    }
    this.isOpen = false;
    this.negotiation?.closeConnection();
    this.microphone?.releaseStream();
    this.stopService?.();
    this.dependencies.services.callAudio.stopSession();
  }

  private startForegroundService(): void {
    const { i18n, services } = this.dependencies;
    const notification = {
      title: i18n.t('calls.notification.title'),
      description: i18n.t('calls.notification.description'),
    };
    const completion = new Promise<void>((resolve) => (this.stopService = resolve));
    services.foregroundService
      .startService(notification, completion)
      .catch(services.crashReporter.reportError);
  }

  private async openMicrophone(): Promise<void> {
    const microphone = await this.dependencies.services.webRtc.openMicrophone();
    if (this.isOpen) {
      this.microphone = microphone;
      microphone.setMuted(this.isMuted);
    } else {
      microphone.releaseStream();
    }
  }

  private async fetchIceServers(): Promise<RTCIceServer[]> {
    const request = api.endpoints.getIceServers.initiate(undefined, FETCH_ONCE);
    const { iceServers } = await this.dependencies.dispatch(request).unwrap();
    // WebRTC on Android throws for a null username.
    return iceServers.map(({ urls, username, credential }) =>
      username && credential ? { urls, username, credential } : { urls },
    );
  }

  private createNegotiation(microphone: Microphone, iceServers: RTCIceServer[]): Negotiation {
    const { onSignal, onConnectionChange, onFailure } = this.listeners;
    return new Negotiation(microphone.createPeerConnection(iceServers), {
      onSignal,
      onConnectionChange,
      onTimeout: () => onFailure('audio'),
      onError: (error) => {
        this.dependencies.services.crashReporter.reportError(error);
        onFailure('audio');
      },
    });
  }
}
