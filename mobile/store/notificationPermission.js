import { useServices } from './dependencies';
import { baseApi, serializeError } from '../api/baseApi';

const permissionApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    readNotificationPermission: builder.query({
      queryFn: (_, { extra }) =>
        extra.services.localNotifications.getPermissionStatus().then(
          (data) => ({ data }),
          (error) => ({ error: serializeError(error) }),
        ),
    }),
  }),
});

/**
 * Returns the permission's `status` (granted, undetermined, denied, or undefined while it loads),
 * which all callers share, and `requestPermission()`, which resolves to the new status.
 */
export function useNotificationPermission() {
  const { localNotifications } = useServices();
  // Like every query, it is refetched in the foreground, so it follows the system's settings.
  const { data: status, refetch } = permissionApi.useReadNotificationPermissionQuery();

  async function requestPermission() {
    const newStatus = await localNotifications.requestPermission();
    await refetch();
    return newStatus;
  }

  return { status, requestPermission };
}
