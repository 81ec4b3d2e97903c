from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from consultations.access import get_accessible_consultations, get_owned_consultations
from consultations.messages import mark_messages_read, send_message
from consultations.models import Consultation, GlucoseAttachment
from consultations.serializers import (
    ConsultationRatingSerializer,
    ConsultationSerializer,
    GlucoseAttachmentSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    MessageSerializer,
    NewConsultationSerializer,
    ReadPositionSerializer,
)
from consultations.services import close_consultation, open_consultation, rate_consultation
from core.pagination import NewestFirstPagination
from core.requests import get_user, validate_body, validate_query
from core.throttles import CreationThrottle

MESSAGE_PAGE_SIZE = 200


class LatestActivityPagination(NewestFirstPagination):
    ordering = "-last_activity_at"


def get_consultation(request: Request, consultation_id: UUID) -> Consultation:
    consultations = get_accessible_consultations(get_user(request))
    return get_object_or_404(consultations, id=consultation_id)


def build_consultation_response(
    request: Request, consultation: Consultation, status_code: int = status.HTTP_200_OK
) -> Response:
    serializer = ConsultationSerializer(consultation, context={"request": request})
    return Response(serializer.data, status=status_code)


class ConsultationListView(ListAPIView):
    queryset = Consultation.objects.none()  # Gives the schema generator the model.
    serializer_class = ConsultationSerializer
    pagination_class = LatestActivityPagination
    throttle_classes = [CreationThrottle]
    throttle_scope = "consultation_creation"

    def get_queryset(self) -> QuerySet[Consultation]:
        consultations = get_owned_consultations(get_user(self.request))
        return consultations.select_related("profile", "staff_user")

    @extend_schema(request=NewConsultationSerializer, responses={201: ConsultationSerializer})
    def post(self, request: Request) -> Response:
        """Opens a consultation about a profile that the user owns."""
        body = validate_body(request, NewConsultationSerializer)
        consultation = open_consultation(user=get_user(request), **body)
        return build_consultation_response(request, consultation, status.HTTP_201_CREATED)


class ConsultationView(APIView):
    @extend_schema(responses=ConsultationSerializer)
    def get(self, request: Request, consultation_id: UUID) -> Response:
        return build_consultation_response(request, get_consultation(request, consultation_id))


class AttachmentView(APIView):
    @extend_schema(responses=GlucoseAttachmentSerializer)
    def get(self, request: Request, consultation_id: UUID) -> Response:
        consultation = get_consultation(request, consultation_id)
        attachments = GlucoseAttachment.objects.filter(consultation=consultation)
        attachment = attachments.values("day_count", "readings").first()
        return Response(attachment or {"day_count": 0, "readings": []})


class ClosingView(APIView):
    @extend_schema(request=None, responses=ConsultationSerializer)
    def post(self, request: Request, consultation_id: UUID) -> Response:
        consultation = close_consultation(consultation_id=consultation_id, user=get_user(request))
        return build_consultation_response(request, consultation)


class RatingView(APIView):
    @extend_schema(request=ConsultationRatingSerializer, responses=ConsultationSerializer)
    def put(self, request: Request, consultation_id: UUID) -> Response:
        """Sets the owner's rating of a closed consultation."""
        body = validate_body(request, ConsultationRatingSerializer)
        user = get_user(request)
        consultation = rate_consultation(consultation_id=consultation_id, user=user, **body)
        return build_consultation_response(request, consultation)


class MessageListView(APIView):
    throttle_classes = [CreationThrottle]
    throttle_scope = "chat_message"

    @extend_schema(parameters=[MessageQuerySerializer], responses=MessagePageSerializer)
    def get(self, request: Request, consultation_id: UUID) -> Response:
        """Lists the messages after id `after`, oldest first."""
        consultation = get_consultation(request, consultation_id)
        after_id = validate_query(request, MessageQuerySerializer)["after"]
        messages = consultation.messages.filter(id__gt=after_id).select_related("sender")
        page = {
            "messages": messages.order_by("id")[:MESSAGE_PAGE_SIZE],
            "has_more": consultation.last_message_id > after_id + MESSAGE_PAGE_SIZE,
        }
        return Response(MessagePageSerializer(page).data)

    @extend_schema(request=MessageSerializer, responses={201: MessageSerializer})
    def post(self, request: Request, consultation_id: UUID) -> Response:
        """Stores and broadcasts a message, once for each `clientId`."""
        body = validate_body(request, MessageSerializer)
        message = send_message(consultation_id=consultation_id, sender=get_user(request), **body)
        return Response(MessageSerializer(message).data, status=status.HTTP_201_CREATED)


class ReadPositionView(APIView):
    @extend_schema(request=ReadPositionSerializer, responses={204: None})
    def put(self, request: Request, consultation_id: UUID) -> Response:
        consultation = get_consultation(request, consultation_id)
        body = validate_body(request, ReadPositionSerializer)
        mark_messages_read(consultation=consultation, user=get_user(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)
