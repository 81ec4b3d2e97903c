from django.urls import path
from rest_framework.routers import SimpleRouter

from staff.admin_views import AdminSummaryView, PendingApplicationViewSet, VerifiedStaffViewSet
from staff.views import OwnApplicationView

router = SimpleRouter(trailing_slash=False)
router.register("admin/staff-applications", PendingApplicationViewSet)
router.register("admin/staff", VerifiedStaffViewSet)

urlpatterns = [
    *router.urls,
    path("admin/summary", AdminSummaryView.as_view()),
    path("me/staff-application", OwnApplicationView.as_view()),
]
