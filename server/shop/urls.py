from django.urls import path

from shop import address_views, catalog_views, membership_views, order_views

urlpatterns = [
    path("products", catalog_views.ProductListView.as_view()),
    path("products/<uuid:id>", catalog_views.ProductView.as_view()),
    path(
        "products/<uuid:id>/image", catalog_views.ProductImageView.as_view(), name="product-image"
    ),
    path("catalog/products", catalog_views.CatalogListView.as_view()),
    path("catalog/products/<uuid:id>", catalog_views.CatalogProductView.as_view()),
    path("catalog/products/<uuid:id>/image", catalog_views.CatalogImageView.as_view()),
    path("addresses", address_views.AddressListView.as_view()),
    path("addresses/<uuid:id>", address_views.AddressView.as_view()),
    path("cart-quote", order_views.CartQuoteView.as_view()),
    path("orders", order_views.OrderListView.as_view()),
    path("orders/<uuid:id>", order_views.OrderView.as_view()),
    path("orders/<uuid:id>/status", order_views.OrderStatusView.as_view()),
    path("order-queue", order_views.OrderQueueView.as_view()),
    path("membership", membership_views.OwnMembershipView.as_view()),
    path("memberships", membership_views.MembershipListView.as_view()),
    path("memberships/<uuid:user_id>", membership_views.MembershipRequestView.as_view()),
    path(
        "memberships/<uuid:user_id>/activate", membership_views.MembershipActivationView.as_view()
    ),
]
