import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from blobs.services import build_missing_error, delete_own_blob, get_readable_blob
from blobs.throttling import BlobThrottle
from blobs.uploads import BodyStream, store_blob
from core.database import release_connection

CONTENT_TYPE = "application/octet-stream"
DOWNLOAD_CHUNK_BYTES = 512 * 1024


class AsyncFileReader:
    """Under ASGI, Django buffers a synchronous iterator whole. It calls `close` when it is done."""

    def __init__(self, file: "File[bytes]") -> None:
        self._file = file

    async def __aiter__(self) -> AsyncIterator[bytes]:
        while chunk := await asyncio.to_thread(self._file.read, DOWNLOAD_CHUNK_BYTES):
            yield chunk

    def close(self) -> None:
        self._file.close()


class BlobView(APIView):
    throttle_classes = [BlobThrottle]

    @extend_schema(
        operation_id="uploadBlob",
        request={CONTENT_TYPE: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def put(self, request: Request, key: UUID) -> Response:
        """Stores at most 104,857,600 bytes of ciphertext. A key in use gives `blob_exists`."""
        store_blob(key, get_account(request).id, BodyStream(request.read))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="downloadBlob", responses={(200, CONTENT_TYPE): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, key: UUID) -> StreamingHttpResponse:
        """Returns the ciphertext to a member of the uploader's pair, or `blob_missing`."""
        blob = get_readable_blob(key, get_account(request).id)
        release_connection()
        try:
            file = default_storage.open(blob.storage_name)
        except FileNotFoundError:
            raise build_missing_error(key) from None
        return StreamingHttpResponse(
            AsyncFileReader(file),
            content_type=CONTENT_TYPE,
            headers={"Content-Length": str(blob.size)},
        )

    @extend_schema(operation_id="deleteBlob", responses={204: None})
    def delete(self, request: Request, key: UUID) -> Response:
        """Deletes a blob that the account uploaded, or gives `blob_missing`."""
        delete_own_blob(key, get_account(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)
