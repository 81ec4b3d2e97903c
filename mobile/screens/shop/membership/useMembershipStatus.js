import { useGetMembershipQuery } from '../../../api/shopApi';

/** Returns none, requested or active. */
export function useMembershipStatus() {
  return useGetMembershipQuery().data?.membership?.status ?? 'none';
}
