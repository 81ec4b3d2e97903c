from django.urls import path

from dev.demo.video import VIDEO_ROUTE
from dev.video_views import serve_demo_video

urlpatterns = [path(VIDEO_ROUTE, serve_demo_video)]
