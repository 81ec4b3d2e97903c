from django.utils import timezone

from accounts.models import User
from dev.demo.accounts import DemoAccounts
from staff.models import StaffApplication

APPLICANTS = [
    ("+12025550181", "Demo Nurse", User.StaffKind.NURSE, "Sample Children's Hospital"),
    ("+12025550182", "Demo Counsellor", User.StaffKind.COUNSELLOR, "Example Family Centre"),
]


def create_demo_staff_applications(accounts: DemoAccounts) -> None:
    for user in (accounts.doctor, accounts.dietitian):
        user.staff_applications.create(
            staff_kind=user.staff_kind,
            full_name=user.display_name,
            workplace="Demo Diabetes Clinic",
            licence_number=f"DEMO-{user.phone[-4:]}",
            status=StaffApplication.Status.APPROVED,
            decided_by=accounts.admin,
            decided_at=timezone.now(),
        )
    for phone, full_name, staff_kind, workplace in APPLICANTS:
        User.objects.create(phone=phone).staff_applications.create(
            staff_kind=staff_kind,
            full_name=full_name,
            workplace=workplace,
            licence_number=f"DEMO-{phone[-4:]}",
        )
