from rest_framework.routers import SimpleRouter

from profiles.views import ProfileViewSet

router = SimpleRouter(trailing_slash=False)
router.register("profiles", ProfileViewSet)

urlpatterns = router.urls
