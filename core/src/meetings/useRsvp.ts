import { useMemo, useRef, useState } from 'react';

import { type AppError, toAppError } from '../api/errors';
import type { GroupData, MeetingData, RsvpAnswer } from '../api/generated';
import { selectProfiles } from '../chat/chatsSlice';
import { selectIsOnline } from '../realtime/connectionSlice';
import { getServerEventAction } from '../realtime/events';
import type { AppThunk } from '../store/context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { applyRsvp, type Attendance, buildAttendance, findAnswer } from './attendance';
import { hasMeetingStarted } from './schedule';
import { useServerTime } from './useServerTime';

interface RsvpRequest {
  meetingId: string;
  answer: RsvpAnswer;
}

interface RsvpAttempt extends RsvpRequest {
  /** The meeting's revision with this answer, once the server has accepted it. */
  revision?: number;
  error?: AppError;
}

export interface RsvpState {
  answer: RsvpAnswer | null;
  attendance: Attendance;
  hasStarted: boolean;
  canAnswer: boolean;
  /** Why the last answer was rolled back. */
  error: AppError | undefined;
  setAnswer: (answer: RsvpAnswer) => void;
}

function sendRsvp(request: RsvpRequest): AppThunk<Promise<RsvpAttempt>> {
  return async (dispatch, getState, { connection }) => {
    // An answer often follows a launch from a notification, before the socket has connected.
    if (!selectIsOnline(getState())) {
      await connection.restartSocket();
    }
    try {
      const meeting = await connection.emitEvent('rsvp:set', request);
      dispatch(getServerEventAction('rsvp:set')(meeting));
      return { ...request, revision: meeting.revision };
    } catch (error) {
      return { ...request, error: toAppError(error) };
    }
  };
}

function isAttemptPending(attempt: RsvpAttempt, meeting: MeetingData): boolean {
  return !attempt.error && meeting.revision < (attempt.revision ?? Infinity);
}

/** A new answer is shown over the stored meeting until it is stored or refused. */
export function useRsvp(group: GroupData, meeting: MeetingData): RsvpState {
  const dispatch = useAppDispatch();
  const profiles = useAppSelector((state) => selectProfiles(state, group.id));
  const hasStarted = hasMeetingStarted(meeting, useServerTime());
  const [lastAttempt, setLastAttempt] = useState<RsvpAttempt>();
  const requestQueue = useRef(Promise.resolve());

  const profileId = group.currentProfile.id;
  const attempt = lastAttempt?.meetingId === meeting.id ? lastAttempt : undefined;
  const answer =
    attempt && isAttemptPending(attempt, meeting) ? attempt.answer : findAnswer(meeting, profileId);
  const attendance = useMemo(() => {
    const answeredMeeting = answer ? applyRsvp(meeting, { profileId, answer }) : meeting;
    return buildAttendance(answeredMeeting, Object.values(profiles ?? {}), profileId);
  }, [answer, meeting, profileId, profiles]);

  function setAnswer(newAnswer: RsvpAnswer) {
    const request = { meetingId: meeting.id, answer: newAnswer };
    setLastAttempt(request);
    // The server can finish concurrent events in any order.
    requestQueue.current = requestQueue.current.then(async () => {
      const result = await dispatch(sendRsvp(request));
      setLastAttempt((current) => (current === request ? result : current));
    });
  }

  const canAnswer = !hasStarted && !group.isReadOnly;
  return { answer, attendance, hasStarted, canAnswer, error: attempt?.error, setAnswer };
}
