from datetime import timedelta

from consultations.models import Consultation, GlucoseAttachment
from consultations.serializers import AttachedReadingSerializer
from logbook.models import LogEntry


def attach_recent_glucose(*, consultation: Consultation, day_count: int) -> None:
    """Copies the readings of the `day_count` days before the question, if there are any."""
    readings = consultation.profile.entries.filter(
        type=LogEntry.Type.GLUCOSE,
        deleted=False,
        time__gte=consultation.opened_at - timedelta(days=day_count),
    ).order_by("time")
    if readings:
        GlucoseAttachment.objects.create(
            consultation=consultation,
            day_count=day_count,
            readings=AttachedReadingSerializer(readings, many=True).data,
        )
