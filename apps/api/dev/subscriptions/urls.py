from django.urls import path

from dev.subscriptions.views import PurchaseListView, PurchaseView

urlpatterns = [
    path("store/purchases", PurchaseListView.as_view()),
    path("store/purchases/<slug:token>", PurchaseView.as_view()),
]
