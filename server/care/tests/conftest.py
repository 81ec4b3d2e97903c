from datetime import datetime

import pytest


@pytest.fixture
def set_clinic_date(time_machine):
    return lambda day: time_machine.move_to(datetime.fromisoformat(f"{day}T12:00+08:00"))
