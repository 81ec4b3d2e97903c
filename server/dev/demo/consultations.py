import uuid
from datetime import date, timedelta

from django.utils import timezone

from accounts.models import User
from consultations.attachments import attach_recent_glucose
from consultations.models import Consultation, DutyStatus
from dev.demo.accounts import DemoAccounts
from profiles.models import PatientProfile, ProfileAccessGrant

Status = Consultation.Status
REPLY_INTERVAL = timedelta(minutes=12)

# The owner and the staff member take turns.
SCHOOL_TRIP_TEXTS = [
    "Mia has a school trip on Friday with a packed lunch. How do we help her teacher count it?",
    "Write the grams of carbs on a sticker on each item. Her teacher adds up what Mia eats.",
    "That worked well, thank you!",
]
BREAKFAST_TEXTS = [
    "Leo is often above 10 two hours after breakfast. Is that expected this early on?",
    "It is common in the first weeks. What does he usually eat, and when does he get his insulin?",
    "Rice porridge and an egg. We inject as he sits down.",
    "Thank you. Please log breakfast for three more days, and we will go through it together.",
]
WAITING_QUESTIONS = [
    ("Sensor keeps peeling off at swimming", "It lasts two lessons at most. What can we do?", 27),
    ("Low at night after football", "I went low at 3 am twice this week after training.", 2),
]


def create_demo_consultations(accounts: DemoAccounts) -> None:
    DutyStatus.objects.create(user=accounts.doctor, is_on_duty=True)
    create_chat(
        accounts.sensor_profile,
        "Counting carbs on a school trip",
        SCHOOL_TRIP_TEXTS,
        age=timedelta(days=9),
        status=Status.CLOSED,
        staff_user=accounts.dietitian,
        rating=5,
    )
    assigned_consultation = create_chat(
        accounts.meter_profile,
        "High after breakfast",
        BREAKFAST_TEXTS,
        age=timedelta(hours=1),
        status=Status.ASSIGNED,
        staff_user=accounts.doctor,
        grant=accounts.meter_profile.grants.create(
            user=accounts.doctor, role=ProfileAccessGrant.Role.CARE_TEAM
        ),
    )
    attach_recent_glucose(consultation=assigned_consultation, day_count=3)

    owner = User.objects.create(phone="+12025550161", display_name="Demo Swimmer")
    profile = owner.profiles.create(
        name="Sam",
        birth_date=date(2004, 5, 17),
        diagnosis_date=date(2019, 3, 2),
        sex=PatientProfile.Sex.MALE,
    )
    for subject, text, wait_hours in WAITING_QUESTIONS:
        create_chat(profile, subject, [text], age=timedelta(hours=wait_hours))
    profile.consultations.filter(opened_at__lt=timezone.now() - timedelta(days=1)).update(
        escalated_at=timezone.now()
    )


def create_chat(
    profile: PatientProfile, subject: str, texts: list[str], *, age: timedelta, **fields: object
) -> Consultation:
    opened_at = timezone.now() - age
    consultation = profile.consultations.create(
        subject=subject,
        opened_at=opened_at,
        last_activity_at=opened_at + (len(texts) - 1) * REPLY_INTERVAL,
        last_message_id=len(texts),
        owner_read_message_id=len(texts),
        staff_read_message_id=len(texts),
        **fields,
    )
    for index, text in enumerate(texts):
        consultation.messages.create(
            id=index + 1,
            client_id=uuid.uuid4(),
            sender=consultation.staff_user if index % 2 else profile.owner_user,
            text=text,
            created_at=opened_at + index * REPLY_INTERVAL,
        )
    return consultation
