from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsAdmin, IsVerifiedStaff
from core.requests import get_user, validate_body
from core.throttles import CreationThrottle
from shop.models import Order, OrderLine
from shop.order_requests import build_cart_quote, create_order
from shop.order_serializers import (
    CartQuoteSerializer,
    CartSerializer,
    NewOrderSerializer,
    OrderSerializer,
    OrderStatusSerializer,
)
from shop.order_status import change_order_status, get_visible_orders
from shop.pagination import StatusQueuePagination


def get_orders_with_lines(request: Request) -> QuerySet[Order]:
    lines = Prefetch("lines", OrderLine.objects.select_related("product"))
    return get_visible_orders(get_user(request)).select_related("user").prefetch_related(lines)


def build_order_response(request: Request, order_id: UUID) -> Response:
    order = get_object_or_404(get_orders_with_lines(request), id=order_id)
    return Response(OrderSerializer(order, context={"request": request}).data)


class CartQuoteView(APIView):
    @extend_schema(request=CartSerializer, responses=CartQuoteSerializer)
    def post(self, request: Request) -> Response:
        """Returns the current prices, stock and limits of a cart's products. Changes nothing."""
        quote = build_cart_quote(user=get_user(request), **validate_body(request, CartSerializer))
        return Response(CartQuoteSerializer(quote, context={"request": request}).data)


class OrderListView(ListAPIView):
    """Lists the user's own orders, newest first."""

    queryset = Order.objects.none()  # Gives the schema generator the model.
    serializer_class = OrderSerializer
    throttle_classes = [CreationThrottle]
    throttle_scope = "order_request"

    def get_queryset(self) -> QuerySet[Order]:
        return get_orders_with_lines(self.request).filter(user=get_user(self.request))

    @extend_schema(request=NewOrderSerializer)
    def post(self, request: Request) -> Response:
        """Requests an order and reserves its stock. A repeated `id` returns the existing order."""
        order = create_order(user=get_user(request), **validate_body(request, NewOrderSerializer))
        return build_order_response(request, order.id)


class OrderView(APIView):
    @extend_schema(responses=OrderSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return build_order_response(request, id)


class OrderStatusView(APIView):
    @extend_schema(request=OrderStatusSerializer, responses=OrderSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Moves the order to one of its `nextStatuses`."""
        body = validate_body(request, OrderStatusSerializer)
        change_order_status(order_id=id, user=get_user(request), **body)
        return build_order_response(request, id)


class OrderQueueView(ListAPIView):
    """Lists all users' orders: unpaid ones for staff, and any for an admin."""

    permission_classes = [IsVerifiedStaff | IsAdmin]
    queryset = Order.objects.none()  # Gives the schema generator the model.
    serializer_class = OrderSerializer
    pagination_class = StatusQueuePagination
    filter_backends = [DjangoFilterBackend]
    filterset_fields = ["status"]

    def get_queryset(self) -> QuerySet[Order]:
        return get_orders_with_lines(self.request)
