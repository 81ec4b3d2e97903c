from rest_framework import serializers

from notifications.models import Notification


class NotificationSerializer(serializers.ModelSerializer):
    route_params = serializers.DictField(child=serializers.CharField())

    class Meta:
        model = Notification
        fields = [
            "id",
            "kind",
            "route_name",
            "route_params",
            "event_count",
            "is_read",
            "occurred_at",
        ]


class UnreadNotificationsSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()
    latest = NotificationSerializer(many=True)
