from django.urls import path

from learning import views

urlpatterns = [
    path("articles", views.ArticleListView.as_view()),
    path("articles/<uuid:id>", views.ArticleView.as_view()),
    path("lectures", views.LectureListView.as_view()),
    path("lectures/<uuid:id>", views.LectureView.as_view()),
    path("lectures/<uuid:id>/end", views.LectureEndView.as_view()),
]
