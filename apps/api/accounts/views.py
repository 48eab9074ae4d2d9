from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session
from accounts.device_keys import register_device_key
from accounts.serializers import (
    AccountSerializer,
    AccountUpdateSerializer,
    DeviceKeyRequestSerializer,
    DeviceKeySerializer,
    SessionSerializer,
    SignInRequestSerializer,
    VerifyRequestSerializer,
)
from accounts.services import delete_account, delete_session, update_locale
from accounts.sign_in import request_sign_in_code, verify_sign_in_code
from core.http import get_client_network
from core.views import PublicView


class SignInEmailView(PublicView):
    @extend_schema(
        operation_id="requestSignInCode", request=SignInRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Sends a six-digit code, whether or not the address has an account."""
        data = SignInRequestSerializer.parse_data(request.data)
        request_sign_in_code(**data, client_network=get_client_network(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyView(PublicView):
    @extend_schema(
        operation_id="verifySignInCode",
        request=VerifyRequestSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchanges the code for a session token, and revokes the account's previous token."""
        data = VerifyRequestSerializer.parse_data(request.data)
        account, token = verify_sign_in_code(**data, client_network=get_client_network(request))
        return Response(SessionSerializer({"token": token, "account_id": account.id}).data)


class SessionView(APIView):
    @extend_schema(operation_id="deleteSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Signs out: revokes the token, closes its socket and removes its push tokens."""
        delete_session(get_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(request)).data)

    @extend_schema(
        operation_id="updateAccount", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        account = get_account(request)
        update_locale(account, **AccountUpdateSerializer.parse_data(request.data))
        return Response(AccountSerializer(account).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the account with its keys, pair, envelopes and blobs."""
        delete_account(get_account(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceKeyView(APIView):
    @extend_schema(
        operation_id="registerDeviceKey",
        request=DeviceKeyRequestSerializer,
        responses=DeviceKeySerializer,
    )
    def put(self, request: Request) -> Response:
        """A new key deletes the envelopes addressed to the old one. A repeat keeps its id."""
        data = DeviceKeyRequestSerializer.parse_data(request.data)
        device_key = register_device_key(get_account(request).id, **data)
        return Response(DeviceKeySerializer(device_key).data)
