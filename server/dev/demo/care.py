from datetime import UTC, date, datetime, time, timedelta

from accounts.models import User
from care.dates import INTENSIVE_DURATION, add_months, compute_first_due_date
from care.models import CarePlan, FollowUp
from core.dates import get_clinic_today
from dev.demo.accounts import DemoAccounts
from profiles.models import PatientProfile, ProfileAccessGrant

# An empty text stands for a missed follow-up.
FOLLOW_UP_NOTES = {
    "Mia": [
        "Went through the first sensor reports together. Lows follow swimming on most weeks.",
        "Fewer lows since the snack before swimming. We will look at breakfast next time.",
    ],
    "Ava": ["Settled in at university. Logs most meals.", ""],
    "Noah": ["Practised rotating injection sites."],
}


def create_demo_care_plans(accounts: DemoAccounts) -> None:
    doctor = accounts.doctor
    accounts.guardian.profiles.update(share_log_with_care_team=True)
    create_intensive_plan(accounts.meter_profile, doctor)
    create_follow_up_plan(accounts.sensor_profile, doctor, days_until_due=18)
    create_follow_up_plan(create_adult_profile("+12025550171", "Ava"), doctor, days_until_due=40)
    create_follow_up_plan(create_adult_profile("+12025550172", "Noah"), doctor, days_until_due=-3)


def create_adult_profile(phone: str, name: str) -> PatientProfile:
    return User.objects.create(phone=phone, display_name=f"Demo {name}").profiles.create(
        name=name,
        birth_date=date(2005, 6, 14),
        diagnosis_date=date(2018, 11, 3),
        sex=PatientProfile.Sex.OTHER,
    )


def create_intensive_plan(profile: PatientProfile, staff_user: User) -> None:
    start = get_clinic_today() - timedelta(days=8)
    plan = create_plan(
        profile,
        staff_user,
        intensive_start=start,
        interval_months=1,
        next_follow_up=compute_first_due_date(start, 1),
        notes="Check before each meal and at bedtime. Keep fast-acting sugar in the school bag.",
    )
    create_past_follow_up(
        plan, start + timedelta(days=3), "Both parents can use the meter and pen."
    )


def create_follow_up_plan(profile: PatientProfile, staff_user: User, days_until_due: int) -> None:
    interval_months = 2
    due_date = get_clinic_today() + timedelta(days=days_until_due)
    past_notes = FOLLOW_UP_NOTES[profile.name]
    phase_start = add_months(due_date, -interval_months * (len(past_notes) + 1))
    plan = create_plan(
        profile,
        staff_user,
        phase=CarePlan.Phase.FOLLOW_UP,
        intensive_start=phase_start - INTENSIVE_DURATION,
        interval_months=interval_months,
        next_follow_up=due_date,
        notes="Aim for 70% of readings in range, with fewer than 4% below it.",
    )
    for number, notes in enumerate(past_notes, start=1):
        create_past_follow_up(plan, add_months(phase_start, interval_months * number), notes)
    plan.follow_ups.create(due_date=due_date)


def create_plan(profile: PatientProfile, staff_user: User, **fields: object) -> CarePlan:
    grant = profile.grants.create(user=staff_user, role=ProfileAccessGrant.Role.CARE_TEAM)
    return profile.care_plans.create(staff_user=staff_user, grant=grant, **fields)


def create_past_follow_up(plan: CarePlan, due_date: date, notes: str) -> None:
    plan.follow_ups.create(
        due_date=due_date,
        notes=notes,
        status=FollowUp.Status.DONE if notes else FollowUp.Status.MISSED,
        done_at=datetime.combine(due_date, time(8), UTC) if notes else None,
    )
