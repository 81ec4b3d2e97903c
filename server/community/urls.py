from django.urls import path

from community import moderation_views, views

urlpatterns = [
    path("posts", views.PostListView.as_view()),
    path("posts/<uuid:id>", views.PostView.as_view()),
    path("posts/<uuid:id>/like", views.PostLikeView.as_view()),
    path("posts/<uuid:id>/comments", views.CommentListView.as_view()),
    path("posts/<uuid:id>/reports", moderation_views.PostReportView.as_view()),
    path("comments/<uuid:id>", views.CommentView.as_view()),
    path("post-images", views.PostImageUploadView.as_view()),
    path("post-images/<uuid:id>", views.PostImageView.as_view()),
    path("post-images/<uuid:id>/thumbnail", views.PostImageView.as_view(is_thumbnail=True)),
    path("blocked-members", views.MemberBlockListView.as_view()),
    path("blocked-members/<uuid:id>", views.MemberBlockView.as_view()),
    path("moderation/posts", moderation_views.ModerationQueueView.as_view()),
    path("moderation/posts/<uuid:id>", moderation_views.PostRemovalView.as_view()),
    path("moderation/posts/<uuid:id>/restore", moderation_views.PostRestorationView.as_view()),
]
