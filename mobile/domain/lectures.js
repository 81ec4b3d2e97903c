import moment from 'moment';

import { MINUTE_MS } from './time';

export const LECTURE_MAX_LENGTHS = {
  title: 120,
  description: 1000,
  streamUrl: 1000,
  replayUrl: 1000,
};

const REMINDER_LEAD_TIME_MS = 10 * MINUTE_MS;

/** Advances the status that the server last reported to the Date `now`. */
export function getLectureStatus({ status, startAt, endAt }, now) {
  if (status === 'ended' || now >= new Date(endAt)) return 'ended';
  return now >= new Date(startAt) ? 'live' : status;
}

/** Returns the instants that bound a Monday-to-Sunday week in this phone's time zone. */
export function getWeekRange(now, weekOffset) {
  const getWeekStart = (offset) =>
    moment(now).add(offset, 'weeks').startOf('isoWeek').toISOString();
  return { since: getWeekStart(weekOffset), before: getWeekStart(weekOffset + 1) };
}

export function computeCountdown(startAt, now) {
  const duration = moment.duration(Math.ceil((new Date(startAt) - now) / 1000), 'seconds');
  return {
    days: Math.floor(duration.asDays()),
    hours: duration.hours(),
    minutes: duration.minutes(),
    seconds: duration.seconds(),
  };
}

/** The reminder's `time` is ten minutes before the start or, if that has passed, the start. */
export function createLectureReminder({ id, title, startAt }, now) {
  const earlyTime = new Date(Date.parse(startAt) - REMINDER_LEAD_TIME_MS);
  const time = earlyTime > now ? earlyTime : new Date(startAt);
  return { lectureId: id, title, startAt, time: time.toISOString() };
}

/**
 * Applies the current lectures to `reminders`. In `lecturesById`, null is a deleted lecture, and a
 * missing value is one that could not be fetched.
 */
export function updateLectureReminders(reminders, lecturesById, now) {
  return reminders.flatMap((reminder) => {
    const lecture = lecturesById[reminder.lectureId];
    if (lecture === undefined) return reminder;
    if (lecture === null || lecture.status === 'ended') return [];
    if (lecture.startAt === reminder.startAt) return { ...reminder, title: lecture.title };
    return createLectureReminder(lecture, now);
  });
}
