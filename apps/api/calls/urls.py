from django.urls import path

from calls import views

urlpatterns = [
    path("calls", views.StartCallView.as_view()),
    path("calls/current", views.CurrentCallView.as_view()),
    path("calls/ended", views.EndedCallsView.as_view()),
    path("calls/<uuid:pk>/ringing", views.RingingView.as_view()),
    path("calls/<uuid:pk>/answer", views.AnswerCallView.as_view()),
    path("calls/<uuid:pk>/end", views.EndCallView.as_view()),
]
