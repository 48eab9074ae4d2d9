from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/email", views.SignInEmailView.as_view()),
    path("auth/verify", views.VerifyView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("account", views.AccountView.as_view()),
    path("keys", views.DeviceKeyView.as_view()),
]
