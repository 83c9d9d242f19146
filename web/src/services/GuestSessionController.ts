import { toAppError, type AppError } from '@engawa/core/api/errors';
import { selectMembershipEndReason } from '@engawa/core/groups/groupsSlice';
import { selectIsSessionEnded } from '@engawa/core/realtime/connectionSlice';
import { startClient, type Client } from '@engawa/core/store/client';
import type { MembershipEndReason } from '@engawa/core/sync/actions';
import { v4 as createUuid } from 'uuid';

import { browserStorage } from './browserStorage';
import { createGuestSession } from './guestApi';
import {
  readCredentials,
  removeCredentials,
  storeCredentials,
  type GuestCredentials,
} from './guestCredentials';
import { removeStoredValue } from './localValues';
import { mediaFiles } from './mediaFiles';

/** `revoked`: this browser had a guest, and the server gives no reason for refusing it. */
export type SessionEndReason =
  MembershipEndReason | 'unlinked' | 'moved' | 'suspended' | 'data_deleted' | 'revoked';

type GuestSessionState =
  | { status: 'loading'; error?: AppError }
  | { status: 'ready'; client: Client; profileId: string }
  | { status: 'ended'; reason: SessionEndReason };

/** Runs the client of this browser's guest in one group, and renews its token. */
export class GuestSessionController {
  private readonly groupId: string;
  private state: GuestSessionState = { status: 'loading' };
  private onStateChange?: () => void;
  private running?: { client: Client; profileId: string; isRefused: boolean };
  private lastTransition = Promise.resolve();

  constructor(groupId: string) {
    this.groupId = groupId;
  }

  getState = (): GuestSessionState => this.state;

  /** Starts from the stored credentials, then confirms them. Returns the function that stops. */
  startSession = (onStateChange: () => void): (() => void) => {
    this.onStateChange = onStateChange;
    void this.enqueueTransition(async () => {
      const credentials = readCredentials(this.groupId);
      if (credentials) await this.runClient(credentials);
    });
    void this.renewSession();
    return () => {
      this.onStateChange = undefined;
      void this.enqueueTransition(() => this.releaseClient('stopClient'));
    };
  };

  retrySession = (): void => {
    this.setState({ status: 'loading' });
    void this.renewSession();
  };

  /** Deletes the group's credentials, settings, cache, draft and outbox, and ends with `reason`. */
  eraseLocalData = (reason: SessionEndReason): Promise<void> => {
    this.setState({ status: 'ended', reason });
    removeCredentials(this.groupId);
    removeStoredValue(`notifications.${this.groupId}`);
    return this.enqueueTransition(() => this.releaseClient('eraseStoredData'));
  };

  private setState(state: GuestSessionState): void {
    this.state = state;
    this.onStateChange?.();
  }

  /** Transitions run one at a time, so two clients never share the stored state. */
  private enqueueTransition(runTransition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition.then(runTransition, runTransition);
    return this.lastTransition;
  }

  private async renewSession(): Promise<void> {
    try {
      const { token, profile } = await createGuestSession(this.groupId);
      await this.enqueueTransition(() => this.runClient({ token, profileId: profile.id }));
    } catch (error) {
      if (this.state.status !== 'ended') await this.handleRenewalFailure(toAppError(error));
    }
  }

  private async handleRenewalFailure(error: AppError): Promise<void> {
    const state = this.running?.client.store.getState();
    const reportedReason = state && selectMembershipEndReason(state, this.groupId);
    if (reportedReason && reportedReason !== 'unknown') {
      await this.eraseLocalData(reportedReason);
    } else if (error.code === 'membership_required' || error.code === 'validation_failed') {
      // `validation_failed` means that the address has a malformed group ID.
      const reason = error.params.reason as MembershipEndReason | undefined;
      await this.eraseLocalData(reason ?? (this.running ? 'revoked' : 'unknown'));
    } else if (error.code === 'account_suspended') {
      await this.eraseLocalData('suspended');
    } else if (!this.running || this.running.isRefused) {
      this.setState({ status: 'loading', error });
    }
  }

  private async runClient({ token, profileId }: GuestCredentials): Promise<void> {
    if (!this.onStateChange || this.state.status === 'ended') return;
    storeCredentials(this.groupId, { token, profileId });
    const isSameGuest = this.running?.profileId === profileId;
    if (isSameGuest && !this.running?.isRefused) return;

    this.setState({ status: 'loading' });
    await this.releaseClient(isSameGuest ? 'stopClient' : 'eraseStoredData');
    const client = await startClient({
      accountId: profileId,
      apiUrl: location.origin,
      token,
      storage: browserStorage,
      createUuid,
      mediaFiles,
    });
    this.observeClient(client, profileId);
    // The session can end while the client starts.
    if (this.getState().status !== 'ended') this.setState({ status: 'ready', client, profileId });
  }

  private observeClient(client: Client, profileId: string): void {
    const running = { client, profileId, isRefused: false };
    this.running = running;
    client.context.connection.subscribeToEvent('transfer:accept', ({ target }) => {
      if (target === 'app') void this.eraseLocalData('moved');
    });
    client.store.subscribe(() => {
      if (this.running !== running || this.state.status === 'ended') return;
      const state = client.store.getState();
      const isRefused =
        selectMembershipEndReason(state, this.groupId) || selectIsSessionEnded(state);
      if (isRefused && !running.isRefused) {
        running.isRefused = true;
        void this.renewSession();
      }
    });
  }

  private async releaseClient(method: 'stopClient' | 'eraseStoredData'): Promise<void> {
    const client = this.running?.client;
    this.running = undefined;
    await client?.[method]().catch(console.warn);
  }
}
