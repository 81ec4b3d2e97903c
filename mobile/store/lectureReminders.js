import { readDocument, updateDocument } from './documents';
import { serializeError } from '../api/baseApi';
import { learningApi } from '../api/learningApi';
import { updateLectureReminders } from '../domain/lectures';

const REFRESH_INTERVAL_MS = 5 * 60_000;

export const LECTURE_REMINDERS_DOCUMENT = {
  name: 'lectureReminders',
  defaultValue: [],
  keepAfterSignOut: true,
};

/** Moves or removes the stored reminders whose lecture was rescheduled, ended or deleted. */
function refreshLectureReminders() {
  return async (dispatch, getState, { apiClient }) => {
    const reminders = await dispatch(readDocument(LECTURE_REMINDERS_DOCUMENT));
    if (reminders.length === 0) return reminders;
    const lecturesById = {};
    for (const { lectureId } of reminders) {
      lecturesById[lectureId] = await apiClient
        .sendRequest({ path: `/lectures/${lectureId}` })
        .catch((error) => (error.code === 'not_found' ? null : undefined));
    }
    return dispatch(
      updateDocument(LECTURE_REMINDERS_DOCUMENT, (currentReminders) =>
        updateLectureReminders(currentReminders, lecturesById, new Date()),
      ),
    );
  };
}

const reminderApi = learningApi.injectEndpoints({
  endpoints: (builder) => ({
    refreshLectureReminders: builder.query({
      queryFn: (_, { dispatch }) =>
        dispatch(refreshLectureReminders()).then(
          (data) => ({ data }),
          (error) => ({ error: serializeError(error) }),
        ),
      providesTags: ['LectureList'],
    }),
  }),
});

/** Fetches the lectures and their reminders again. */
export function invalidateLectures() {
  return learningApi.util.invalidateTags(['Lecture', 'LectureList']);
}

/** As a query, the refresh also runs at start-up, in the foreground and on reconnecting. */
export function useLectureReminderRefresh() {
  reminderApi.useRefreshLectureRemindersQuery(undefined, { pollingInterval: REFRESH_INTERVAL_MS });
}
