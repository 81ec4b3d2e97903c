from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.views import APIView

from core.pagination import NewestFirstPagination
from shop.models import Membership, Order

FINAL_STATUSES = (Order.Status.COMPLETED, Order.Status.CANCELLED, Membership.Status.ACTIVE)


class StatusQueuePagination(NewestFirstPagination):
    """Lists the oldest item first, unless the `status` parameter is a final status."""

    def get_ordering(self, request: Request, queryset: QuerySet, view: APIView) -> tuple[str, ...]:
        is_final = request.query_params.get("status") in FINAL_STATUSES
        return ("-created_at",) if is_final else ("created_at",)
