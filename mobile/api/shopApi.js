import { baseApi, CURSOR_PAGINATION } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const IMAGE_UPLOAD_TIMEOUT_MS = 60_000;

function defineList(builder, path, tag) {
  return builder.infiniteQuery({
    infiniteQueryOptions: CURSOR_PAGINATION,
    query: ({ queryArg, pageParam }) => ({ path, params: { ...queryArg, cursor: pageParam } }),
    providesTags: [tag],
  });
}

const shopApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Address', 'Membership', 'Order', 'Product'] })
  .injectEndpoints({
    endpoints: (builder) => ({
      listProducts: defineList(builder, '/products', 'Product'),
      getProduct: builder.query({
        query: (productId) => ({ path: `/products/${productId}` }),
        providesTags: ['Product'],
      }),

      listCatalogProducts: defineList(builder, '/catalog/products', 'Product'),
      getCatalogProduct: builder.query({
        query: (productId) => ({ path: `/catalog/products/${productId}` }),
        // The editor must not start from a cached copy.
        keepUnusedDataFor: 0,
      }),
      saveProduct: builder.mutation({
        /** @param {{ productId: string, body: Schemas['CatalogProductRequest'] }} request */
        query: ({ productId, body }) => ({
          path: `/catalog/products/${productId}`,
          method: 'PUT',
          body,
        }),
        invalidatesTags: ['Product'],
      }),
      uploadProductImage: builder.mutation({
        query: ({ productId, image }) => {
          const body = new FormData();
          body.append('image', image);
          const path = `/catalog/products/${productId}/image`;
          return { path, method: 'PUT', body, timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS };
        },
        invalidatesTags: ['Product'],
      }),
      deleteProductImage: builder.mutation({
        query: (productId) => ({ path: `/catalog/products/${productId}/image`, method: 'DELETE' }),
        invalidatesTags: ['Product'],
      }),

      listAddresses: builder.query({
        query: () => ({ path: '/addresses' }),
        providesTags: ['Address'],
      }),
      saveAddress: builder.mutation({
        /** @param {{ addressId: string, body: Schemas['AddressRequest'] }} request */
        query: ({ addressId, body }) => ({ path: `/addresses/${addressId}`, method: 'PUT', body }),
        invalidatesTags: ['Address'],
      }),
      deleteAddress: builder.mutation({
        query: (addressId) => ({ path: `/addresses/${addressId}`, method: 'DELETE' }),
        invalidatesTags: ['Address'],
      }),

      getCartQuote: builder.query({
        /** @param {Schemas['CartRequest']} body */
        query: (body) => ({ path: '/cart-quote', method: 'POST', body }),
        providesTags: ['Membership', 'Product'],
      }),
      createOrder: builder.mutation({
        /** @param {Schemas['NewOrderRequest']} body */
        query: (body) => ({ path: '/orders', method: 'POST', body }),
        // A refusal invalidates too, so the cart then shows what has changed.
        invalidatesTags: ['Address', 'Order', 'Product'],
      }),
      listOrders: defineList(builder, '/orders', 'Order'),
      listOrderQueue: defineList(builder, '/order-queue', 'Order'),
      getOrder: builder.query({
        query: (orderId) => ({ path: `/orders/${orderId}` }),
        providesTags: ['Order'],
      }),
      changeOrderStatus: builder.mutation({
        /** @param {{ orderId: string, body: Schemas['OrderStatusRequest'] }} request */
        query: ({ orderId, body }) => ({ path: `/orders/${orderId}/status`, method: 'PUT', body }),
        invalidatesTags: ['Order', 'Product'],
      }),

      getMembership: builder.query({
        query: () => ({ path: '/membership' }),
        providesTags: ['Membership'],
      }),
      requestMembership: builder.mutation({
        query: () => ({ path: '/membership', method: 'POST' }),
        invalidatesTags: ['Membership'],
      }),
      withdrawMembershipRequest: builder.mutation({
        query: () => ({ path: '/membership', method: 'DELETE' }),
        invalidatesTags: ['Membership'],
      }),
      listMemberships: defineList(builder, '/memberships', 'Membership'),
      activateMembership: builder.mutation({
        query: (userId) => ({ path: `/memberships/${userId}/activate`, method: 'POST' }),
        invalidatesTags: ['Membership'],
      }),
      removeMembershipRequest: builder.mutation({
        query: (userId) => ({ path: `/memberships/${userId}`, method: 'DELETE' }),
        invalidatesTags: ['Membership'],
      }),
    }),
  });

export const {
  useActivateMembershipMutation,
  useChangeOrderStatusMutation,
  useCreateOrderMutation,
  useDeleteAddressMutation,
  useDeleteProductImageMutation,
  useGetCartQuoteQuery,
  useGetCatalogProductQuery,
  useGetMembershipQuery,
  useGetOrderQuery,
  useGetProductQuery,
  useLazyGetCatalogProductQuery,
  useListAddressesQuery,
  useListCatalogProductsInfiniteQuery,
  useListMembershipsInfiniteQuery,
  useListOrderQueueInfiniteQuery,
  useListOrdersInfiniteQuery,
  useListProductsInfiniteQuery,
  useRemoveMembershipRequestMutation,
  useRequestMembershipMutation,
  useSaveAddressMutation,
  useSaveProductMutation,
  useUploadProductImageMutation,
  useWithdrawMembershipRequestMutation,
} = shopApi;
