from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from accounts.code_serializers import (
    InvitationAcceptanceSerializer,
    InvitationPreviewSerializer,
    InvitationRequestSerializer,
    InvitationSerializer,
    MailedCodeSerializer,
)
from accounts.invitations import accept_invitation, invite_manager, preview_invitation
from accounts.models import Invitation
from accounts.selectors import filter_open_invitations
from accounts.throttling import ThrottledPublicView
from core.serializers import ErrorSerializer
from core.views import validate_input


class InvitationsView(APIView):
    @extend_schema(
        operation_id="listInvitations",
        responses={200: InvitationSerializer(many=True), "4XX": ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return the store's invitations that have not been accepted."""
        invitations = filter_open_invitations().filter(store_id=get_store_scope(request).store_id)
        return Response(InvitationSerializer(invitations.order_by("email"), many=True).data)

    @extend_schema(
        operation_id="inviteManager",
        request=InvitationRequestSerializer,
        responses={201: InvitationSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Mail an invitation. Repeat the request to resend it with a new code."""
        scope = get_store_scope(request)
        body = validate_input(InvitationRequestSerializer, request.data)
        invitation = invite_manager(scope=scope, **body)
        return Response(InvitationSerializer(invitation).data, status=status.HTTP_201_CREATED)


class InvitationView(APIView):
    @extend_schema(operation_id="withdrawInvitation", responses={204: None, "4XX": ErrorSerializer})
    def delete(self, request: Request, invitation_id: UUID) -> Response:
        """Withdraw one of the store's invitations."""
        store_id = get_store_scope(request).store_id
        deleted_count, _ = Invitation.objects.filter(store_id=store_id, id=invitation_id).delete()
        if deleted_count == 0:
            raise NotFound("This invitation has already been accepted, resent or withdrawn.")
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationPreviewView(ThrottledPublicView):
    @extend_schema(
        operation_id="previewInvitation",
        request=MailedCodeSerializer,
        responses={200: InvitationPreviewSerializer, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Check a code without redeeming it, and return what accepting it requires."""
        preview = preview_invitation(**validate_input(MailedCodeSerializer, request.data))
        return Response(InvitationPreviewSerializer(preview).data)


class InvitationAcceptanceView(ThrottledPublicView):
    @extend_schema(
        operation_id="acceptInvitation",
        request=InvitationAcceptanceSerializer,
        responses={204: None, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Redeem a code with a new account's password, or an existing account's current one."""
        accept_invitation(**validate_input(InvitationAcceptanceSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
