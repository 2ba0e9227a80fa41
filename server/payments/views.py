from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed, NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_store_scope
from core.serializers import ErrorSerializer
from core.views import PublicView, validate_input
from orders.models import Payment, PaymentMethod
from orders.money_serializers import RefundSerializer
from payments.gateway import GatewayPaymentSerializer
from payments.refunds import start_refund
from payments.serializers import PaymentRequestSerializer
from payments.services import cancel_payment, record_gateway_status, refresh_payment, start_payment
from payments.signatures import is_valid_signature
from sync.changes import Record
from sync.schema import describe_confirmed_record
from sync.serializers import serialize_confirmed_record

SIGNATURE_HEADER = "Gateway-Signature"
ORDER_RESPONSES = {200: describe_confirmed_record(), "4XX": ErrorSerializer}


def _get_online_payment(**lookup: object) -> Payment:
    payments = Payment.objects.select_related("order").filter(method=PaymentMethod.ONLINE)
    payment = payments.filter(**lookup).first()
    if payment is None:
        raise NotFound("This payment was not found.")
    return payment


def _get_store_payment(request: Request, payment_id: UUID) -> Payment:
    return _get_online_payment(id=payment_id, order__store_id=get_store_scope(request).store_id)


def _respond_with_order(order: Record) -> Response:
    return Response(serialize_confirmed_record("order", order))


class PaymentsView(APIView):
    @extend_schema(
        operation_id="createPayment", request=PaymentRequestSerializer, responses=ORDER_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Start an online payment. Returns its order, in which the payment has a QR payload."""
        scope = get_store_scope(request)
        payment = validate_input(PaymentRequestSerializer, request.data)
        order_id = payment.pop("order_id")
        return _respond_with_order(start_payment(scope=scope, order_id=order_id, payment=payment))


class PaymentView(APIView):
    @extend_schema(operation_id="getPayment", responses=ORDER_RESPONSES)
    def get(self, request: Request, id: UUID) -> Response:
        """Confirm a pending payment with the gateway, by its providerRef. Returns its order."""
        return _respond_with_order(refresh_payment(_get_store_payment(request, id)))


class PaymentCancelView(APIView):
    @extend_schema(operation_id="cancelPayment", request=None, responses=ORDER_RESPONSES)
    def post(self, request: Request, id: UUID) -> Response:
        """Cancel a payment, unless the customer has already paid. Returns its order."""
        return _respond_with_order(cancel_payment(_get_store_payment(request, id)))


class PaymentRefundsView(APIView):
    @extend_schema(
        operation_id="refundPayment", request=RefundSerializer, responses=ORDER_RESPONSES
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Refund an online payment through the gateway. Returns its order."""
        payment = _get_store_payment(request, id)
        refund = validate_input(RefundSerializer, request.data)
        return _respond_with_order(
            start_refund(scope=get_store_scope(request), payment=payment, refund=refund)
        )


class WebhookView(PublicView):
    @extend_schema(
        operation_id="receivePaymentWebhook",
        parameters=[OpenApiParameter(SIGNATURE_HEADER, location="header", required=True)],
        request=GatewayPaymentSerializer,
        responses={204: None, "4XX": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Receive a payment's status from the gateway."""
        if not is_valid_signature(
            body=request.body, signature=request.headers.get(SIGNATURE_HEADER, "")
        ):
            raise AuthenticationFailed(f"The {SIGNATURE_HEADER} header does not match the body.")
        gateway_payment = validate_input(GatewayPaymentSerializer, request.data)
        record_gateway_status(
            _get_online_payment(provider_ref=gateway_payment["provider_ref"]), gateway_payment
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
