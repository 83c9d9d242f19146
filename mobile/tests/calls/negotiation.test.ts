import { Negotiation } from '@/calls/Negotiation';

import { FakePeerConnection } from '../support/FakePeerConnection';

const OFFER = { description: { type: 'offer', sdp: 'remote offer' } } as const;
const ANSWER = { description: { type: 'answer', sdp: 'remote answer' } } as const;
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const flushOperations = () => jest.advanceTimersByTimeAsync(0);

async function startNegotiation({ isOfferer = true } = {}) {
  const connection = new FakePeerConnection();
  const listeners = {
    onSignal: jest.fn(),
    onConnectionChange: jest.fn(),
    onTimeout: jest.fn(),
    onError: jest.fn(),
  };
  const negotiation = new Negotiation(connection, listeners);
  negotiation.startConnecting(isOfferer);
  await flushOperations();
  const listSentSdp = () => listeners.onSignal.mock.calls.map(([signal]) => signal.description.sdp);
  return { connection, listeners, negotiation, listSentSdp };
}

async function connectOfferer() {
  const offerer = await startNegotiation();
  offerer.negotiation.receiveSignal(ANSWER);
  await flushOperations();
  offerer.connection.setConnectionState('connected');
  return offerer;
}

test('the answerer sends an answer and never an offer', async () => {
  const { negotiation, listSentSdp } = await startNegotiation({ isOfferer: false });

  negotiation.receiveSignal(OFFER);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listSentSdp()).toEqual(['answer 0']);
});

test('buffers a candidate that arrives before the description', async () => {
  const { negotiation, connection } = await startNegotiation({ isOfferer: false });

  negotiation.receiveSignal({ candidate: CANDIDATE });
  negotiation.receiveSignal(OFFER);
  await flushOperations();

  expect(connection.remoteCandidates).toEqual([CANDIDATE]);
});

test('sends local candidates, but not the end of gathering', async () => {
  const { connection, listeners } = await startNegotiation({ isOfferer: false });

  connection.emitCandidate(CANDIDATE);
  connection.emitCandidate(null);

  expect(listeners.onSignal.mock.calls).toEqual([[{ candidate: CANDIDATE }]]);
});

test('repeats an unanswered offer unchanged', async () => {
  const { listSentSdp } = await startNegotiation();

  await jest.advanceTimersByTimeAsync(5000);

  expect(listSentSdp()).toEqual(['offer 1', 'offer 1']);
});

test('ignores the second answer to a repeated offer', async () => {
  const { negotiation, listeners } = await connectOfferer();

  negotiation.receiveSignal(ANSWER);
  await flushOperations();

  expect(listeners.onError).not.toHaveBeenCalled();
});

test.each(['disconnected', 'failed'] as const)('restarts ICE in the %s state', async (state) => {
  const { connection, listSentSdp } = await connectOfferer();

  connection.setConnectionState(state);
  await flushOperations();

  expect(listSentSdp()).toEqual(['offer 1', 'offer 2']);
});

test('times out 30 seconds after the audio stops, whatever states follow', async () => {
  const { connection, listeners } = await connectOfferer();

  connection.setConnectionState('disconnected');
  await jest.advanceTimersByTimeAsync(20_000);
  connection.setConnectionState('connecting');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listeners.onTimeout).toHaveBeenCalledTimes(1);
});

test('times out when no offer arrives', async () => {
  const { listeners } = await startNegotiation({ isOfferer: false });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(listeners.onTimeout).toHaveBeenCalledTimes(1);
});

test('does not time out after the audio recovers', async () => {
  const { connection, listeners } = await connectOfferer();

  connection.setConnectionState('disconnected');
  connection.setConnectionState('connected');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listeners.onTimeout).not.toHaveBeenCalled();
});

test('reports a description that WebRTC rejects', async () => {
  const { negotiation, connection, listeners } = await startNegotiation({ isOfferer: false });
  const error = new Error('SDP is malformed');
  jest.spyOn(connection, 'setRemoteDescription').mockRejectedValue(error);

  negotiation.receiveSignal(OFFER);
  await flushOperations();

  expect(listeners.onError).toHaveBeenCalledWith(error);
});

test('closing leaves no timer running', async () => {
  const { negotiation } = await startNegotiation();

  negotiation.closeConnection();

  expect(jest.getTimerCount()).toBe(0);
});
