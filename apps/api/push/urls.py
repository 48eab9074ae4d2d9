from django.urls import path

from push.views import ApnsTokenView, StreamTokenView

urlpatterns = [
    path("push/apns-token", ApnsTokenView.as_view()),
    path("push/stream-token", StreamTokenView.as_view()),
]
