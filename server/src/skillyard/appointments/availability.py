from sqlalchemy import text

from skillyard.access import require_employee
from skillyard.appointments.invitees import require_invitation_count_within_limit
from skillyard.appointments.recurrence import Period, list_periods
from skillyard.appointments.requests import AvailabilityRequest
from skillyard.appointments.schemas import BusyTimeSchema, BusyUserSchema
from skillyard.core.transaction import Transaction
from skillyard.models.users import User

LISTED_BUSY_TIME_COUNT = 3

SELECT_BUSY_TIMES = text("""
    WITH overlapping AS MATERIALIZED (
        SELECT DISTINCT id, organizer_id, appointments.start, appointments."end"
        FROM unnest(CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])) AS period (start, "end")
        JOIN appointments ON tstzrange(appointments.start, appointments."end") && tstzrange(period.start, period."end")
        WHERE status <> 'cancelled' AND id IS DISTINCT FROM :ignored_appointment_id
    ),
    busy AS (
        SELECT organizer_id AS user_id, start, "end" FROM overlapping WHERE organizer_id = ANY(:user_ids)
        UNION
        SELECT user_id, start, "end" FROM overlapping JOIN invitations ON appointment_id = id
        WHERE user_id = ANY(:user_ids) AND response <> 'declined'
    )
    SELECT
        user_id,
        (array_agg(start ORDER BY start, "end"))[1 : :listed_count] AS starts,
        (array_agg("end" ORDER BY start, "end"))[1 : :listed_count] AS ends,
        count(*) AS busy_time_count
    FROM busy GROUP BY user_id ORDER BY user_id
""")


async def list_busy_users(
    transaction: Transaction, *, request: AvailabilityRequest, actor: User
) -> list[BusyUserSchema]:
    """Return when the users are busy during the requested times, and nothing else about their appointments."""
    require_employee(actor)
    time_zone = transaction.runtime.settings.time_zone
    periods = list_periods(Period(request.start, request.end), series=request.series, time_zone=time_zone)
    require_invitation_count_within_limit(len(periods) * len(request.user_ids))
    parameters = {
        "starts": [period.start for period in periods],
        "ends": [period.end for period in periods],
        "user_ids": request.user_ids,
        "ignored_appointment_id": request.ignored_appointment_id,
        "listed_count": LISTED_BUSY_TIME_COUNT,
    }
    return [
        BusyUserSchema(
            user_id=row.user_id,
            busy_times=[BusyTimeSchema(start=start, end=end) for start, end in zip(row.starts, row.ends, strict=True)],
            busy_time_count=row.busy_time_count,
        )
        for row in await transaction.session.execute(SELECT_BUSY_TIMES, parameters)
    ]
