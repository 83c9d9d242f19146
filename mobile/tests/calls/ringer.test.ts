import type { CallData } from '@engawa/core/api/generated';

import { Ringer } from '@/calls/Ringer';

import { createFakeCallServices } from '../support/fakeCallServices';

const CALL = { startedAt: '2020-04-08T10:00:00Z', ringExpiresAt: '2020-04-08T10:00:30Z' };

test('times out after the ring of the server, whatever the device clock says', () => {
  jest.useFakeTimers();
  const onTimeout = jest.fn();
  new Ringer(createFakeCallServices().callAudio).startRinging(CALL as CallData, onTimeout);

  jest.advanceTimersByTime(30_000);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2000);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});
