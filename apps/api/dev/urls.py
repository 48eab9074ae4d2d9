from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/inbox", views.InboxView.as_view()),
    path("dev/emails", views.RecentEmailsView.as_view()),
    path("dev/clock", views.ClockView.as_view()),
    path("dev/cleanup", views.CleanupView.as_view()),
    path("dev/envelopes", views.StoredEnvelopesView.as_view()),
    path("dev/", include("dev.push.urls")),
    path("dev/", include("dev.subscriptions.urls")),
]
