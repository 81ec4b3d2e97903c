from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/sign-in", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
