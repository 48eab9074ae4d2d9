from django.urls import include, path

from config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/", include("dev.calls.urls")),
    path("dev/", include("dev.push.urls")),
    path("dev/", include("dev.subscriptions.urls")),
]
