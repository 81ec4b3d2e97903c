import { computeCountdown, getLectureStatus } from '../../../domain/lectures';
import { formatInstant, joinDetails } from '../../../locales/formatters';

const APPEARANCES = {
  scheduled: { icon: 'time', tone: 'primary' },
  live: { icon: 'radio', tone: 'danger' },
  replay: { icon: 'play-circle', tone: 'insulin' },
  ended: { icon: 'checkmark-circle', tone: 'neutral' },
};

/** Returns the `icon`, `tone` and `label` of the lecture's state at the Date `now`. */
export function getLectureAppearance(t, lecture, now) {
  const status = getLectureStatus(lecture, now);
  const state = status === 'ended' && lecture.replayUrl ? 'replay' : status;
  return { ...APPEARANCES[state], label: t(`learn.lectures.states.${state}`) };
}

export function formatLectureStart(t, startAt) {
  return joinDetails([formatInstant(t, startAt, 'weekday'), formatInstant(t, startAt, 'time')]);
}

export function formatCountdown(t, startAt, now) {
  const countdown = computeCountdown(startAt, now);
  const largestUnit = ['days', 'hours', 'minutes'].find((unit) => countdown[unit] > 0) ?? 'seconds';
  return t(`learn.countdown.${largestUnit}`, { ...countdown, count: countdown.days });
}
