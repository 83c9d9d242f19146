import { expect, test } from 'vitest';

import { buildGroup, buildMeeting } from '../tests/factories';
import { buildAgenda } from './agenda';

const NOW = Date.parse('2027-04-08T12:00');

function buildGroups(...startTimes: string[]) {
  return startTimes.map((startsAt) => buildGroup({ meeting: buildMeeting({ startsAt }) }));
}

test('lists the upcoming meetings, earliest first', () => {
  const groups = buildGroups('2027-05-01T10:00', '2027-04-08T11:00', '2027-04-09T10:00');

  const startTimes = buildAgenda([buildGroup(), ...groups], NOW).map(
    ({ meeting }) => meeting.startsAt,
  );

  expect(startTimes).toEqual(['2027-04-09T10:00', '2027-05-01T10:00']);
});

test('the first period includes the whole seventh day', () => {
  const entries = buildAgenda(buildGroups('2027-04-15T23:59', '2027-04-16T00:00'), NOW);

  expect(entries.map(({ period }) => period)).toEqual(['soon', 'later']);
});
