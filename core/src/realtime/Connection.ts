import type { Dispatch } from '@reduxjs/toolkit';
import type { Socket } from 'socket.io-client';

import type { ApiCredentials } from '../api/baseApi';
import { toAppError } from '../api/errors';
import type {
  ClientEventName,
  ClientEventPayloads,
  ClientEventResults,
  ServerEventName,
  ServerEventPayloads,
} from '../api/events';
import { endSession, setConnectionStatus } from './connectionSlice';
import { getServerEventAction } from './events';
import { createSocket, emitEvent } from './socket';

const HANDSHAKE_RETRY_DELAY_MS = 2000;

/** Owns the socket, and dispatches its status and the server's events. */
export class Connection {
  private readonly socket: Socket;
  private readonly dispatch: Dispatch;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor({ apiUrl, token }: ApiCredentials, dispatch: Dispatch) {
    this.dispatch = dispatch;
    this.socket = createSocket(apiUrl, () => token);
    this.socket.on('connect', () => dispatch(setConnectionStatus('online')));
    this.socket.on('connect_error', (error: Error & { data?: unknown }) => {
      this.checkSession(error.data);
      this.handleFailure();
    });
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io client disconnect') {
        dispatch(setConnectionStatus('connecting'));
      } else {
        this.handleFailure();
      }
    });
    this.socket.onAny((name: ServerEventName, payload: ServerEventPayloads[ServerEventName]) => {
      dispatch(getServerEventAction(name)(payload));
    });
  }

  /**
   * Opens a new connection, and resolves with whether the server is reachable. Call it when the
   * network changes: a dead connection otherwise appears open until the ping timeout.
   */
  async restartSocket(): Promise<boolean> {
    if (this.isClosed) {
      return false;
    }
    this.socket.disconnect().connect();
    return new Promise((resolve) => {
      const resolveStatus = () => {
        this.socket.off('connect', resolveStatus).off('connect_error', resolveStatus);
        resolve(this.socket.connected);
      };
      this.socket.on('connect', resolveStatus).on('connect_error', resolveStatus);
    });
  }

  closeSocket(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  async emitEvent<Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayloads[Name],
  ): Promise<ClientEventResults[Name]> {
    try {
      return await emitEvent(this.socket, name, payload);
    } catch (error) {
      this.checkSession(error);
      throw error;
    }
  }

  /** Returns the function that unsubscribes. */
  subscribeToEvent<Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEventPayloads[Name]) => void,
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => void this.socket.off<string>(name, listener);
  }

  private checkSession(error: unknown): void {
    if (toAppError(error).code === 'authentication_required') {
      this.dispatch(endSession());
    }
  }

  private handleFailure(): void {
    this.dispatch(setConnectionStatus('offline'));
    // socket.io does not reconnect after a refused handshake or a disconnect by the server.
    if (!this.socket.active && !this.isClosed) {
      const delayMs = HANDSHAKE_RETRY_DELAY_MS * (0.5 + Math.random());
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.socket.connect(), delayMs);
    }
  }
}
