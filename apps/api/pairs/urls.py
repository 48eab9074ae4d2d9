from django.urls import path

from pairs import views

urlpatterns = [
    path("pair", views.PairView.as_view()),
    path("pair/code", views.PairingCodeView.as_view()),
    path("pair/join", views.JoinView.as_view()),
]
