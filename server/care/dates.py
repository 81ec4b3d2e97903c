from calendar import monthrange
from datetime import date, timedelta

INTENSIVE_DURATION = timedelta(days=30)
FOLLOW_UP_GRACE_PERIOD = timedelta(days=14)


def add_months(day: date, month_count: int) -> date:
    """Clamps the result to the last day of a shorter month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month = month_index + 1
    return date(year, month, min(day.day, monthrange(year, month)[1]))


def compute_first_due_date(intensive_start: date, interval_months: int) -> date:
    return add_months(intensive_start + INTENSIVE_DURATION, interval_months)


def compute_due_date_after_miss(missed_date: date, interval_months: int, today: date) -> date:
    """Returns the first date after `today` that is a whole number of intervals from `missed_date`.

    Dates that passed while the job was down are skipped: the family was never told of them.
    """
    month_count = interval_months
    while add_months(missed_date, month_count) <= today:
        month_count += interval_months
    return add_months(missed_date, month_count)
