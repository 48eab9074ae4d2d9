from django.urls import path

from subscriptions.views import SubscriptionView

urlpatterns = [path("subscription", SubscriptionView.as_view())]
