import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getDevicePath = ({ profileId, id }) => `/profiles/${profileId}/devices/${id}`;

export const devicesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Device'] }).injectEndpoints({
  endpoints: (builder) => ({
    listDevices: builder.query({
      query: (profileId) => ({ path: `/profiles/${profileId}/devices` }),
      providesTags: ['Device'],
    }),
    pairDevice: builder.mutation({
      /** @param {{ profileId: string, id: string, body: Schemas['DevicePairingRequest'] }} request */
      query: (request) => ({ path: getDevicePath(request), method: 'PUT', body: request.body }),
      invalidatesTags: ['Device'],
    }),
    updateDevice: builder.mutation({
      /** @param {{ profileId: string, id: string, body: Schemas['PatchedDeviceChangeRequest'] }} request */
      query: (request) => ({ path: getDevicePath(request), method: 'PATCH', body: request.body }),
      invalidatesTags: (device) => (device ? ['Device'] : []),
    }),
    unpairDevice: builder.mutation({
      query: (device) => ({ path: getDevicePath(device), method: 'DELETE' }),
      invalidatesTags: ['Device'],
    }),
  }),
});

export const { useListDevicesQuery, useUnpairDeviceMutation, useUpdateDeviceMutation } = devicesApi;
