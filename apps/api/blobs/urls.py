from django.urls import path

from blobs.views import BlobView

urlpatterns = [path("blobs/<uuid:key>", BlobView.as_view())]
