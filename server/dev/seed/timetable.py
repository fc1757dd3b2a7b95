"""The seeded centre's weekly lessons and single appointments."""

from dataclasses import dataclass

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = range(1, 6)
ELECTRONICS = "Electronics 26"
MECHATRONICS = "Mechatronics 26"
AMIRA, JONAS, PRIYA = "Amira Yilmaz", "Jonas Novak", "Priya Shah"
MICHAEL, TOBIAS, SARA = "Michael Okafor", "Tobias Brandt", "Sara Lindqvist"
INGRID, KARIM, LENA, RUTH = "Ingrid Sommer", "Karim Mansour", "Lena Haddad", "Ruth Eckert"


@dataclass(frozen=True)
class Entry:
    title: str
    start: str
    end: str
    location: str | None  # None is online.
    organizer: str
    invitees: tuple[str, ...]  # Names of people and of at most one group.
    description: str | None = None


CIRCUIT_NOTES = "Safety shoes are required in the workshop. Multimeters are provided."
MATHS_NOTES = "Bring a calculator and the formula booklet."
CAD_NOTES = "Bring your bracket drawing from last week. We will prepare it for the laser cutter."

WEEKLY_LESSONS = [
    (MONDAY, Entry("Circuit basics", "08:00", "10:00", "Workshop 2", MICHAEL, (ELECTRONICS,), CIRCUIT_NOTES)),
    (MONDAY, Entry("Applied maths", "10:30", "12:00", "Room A 201", INGRID, (ELECTRONICS,), MATHS_NOTES)),
    (MONDAY, Entry("Project work", "13:00", "15:30", "Lab 1", TOBIAS, (ELECTRONICS,))),
    (TUESDAY, Entry("Circuit basics", "08:00", "09:30", "Workshop 2", MICHAEL, (ELECTRONICS,), CIRCUIT_NOTES)),
    (TUESDAY, Entry("CAD practice", "10:00", "11:30", "Room B 114", TOBIAS, (ELECTRONICS,), CAD_NOTES)),
    (WEDNESDAY, Entry("PLC training", "08:00", "11:00", "Lab 3", MICHAEL, (ELECTRONICS,))),
    (WEDNESDAY, Entry("Applied maths", "12:30", "14:00", "Room A 201", INGRID, (ELECTRONICS,), MATHS_NOTES)),
    (THURSDAY, Entry("Circuit basics", "08:30", "12:00", "Workshop 2", MICHAEL, (ELECTRONICS,), CIRCUIT_NOTES)),
    (THURSDAY, Entry("Business English", "13:00", "14:30", "Room A 105", KARIM, (ELECTRONICS,))),
    (FRIDAY, Entry("Workshop safety", "09:00", "11:30", "Hall 1", TOBIAS, (ELECTRONICS,))),
    (MONDAY, Entry("Pneumatics", "10:30", "12:30", "Lab 3", MICHAEL, (MECHATRONICS,))),
    (TUESDAY, Entry("CNC milling", "13:00", "16:00", "Workshop 1", TOBIAS, (MECHATRONICS,))),
    (THURSDAY, Entry("Drive technology", "13:00", "15:00", "Lab 2", MICHAEL, (MECHATRONICS,))),
    (FRIDAY, Entry("Team meeting", "12:00", "13:00", "Staff room", RUTH, (MICHAEL, TOBIAS, SARA, INGRID, KARIM, LENA))),
]

PROGRESS_REVIEW = Entry(
    "Progress review",
    "15:45",
    "16:30",
    None,
    SARA,
    (AMIRA, MICHAEL),
    "We will look at your first assessment and plan the spring placement.",
)
FIRST_AID = Entry("First aid refresher", "14:00", "15:30", "Sports hall", LENA, (AMIRA, JONAS, PRIYA, MICHAEL))
JOB_FAIR = Entry(
    "Job fair briefing",
    "15:00",
    "16:00",
    "Hall 1",
    SARA,
    (AMIRA, JONAS, PRIYA, "Daniel Kovac", "Elif Kaya", "Ben Hartmann"),
    "Twelve local employers are coming. We will go through your CV and what to ask them.",
)
COMPANY_VISIT = Entry(
    "Visit to Nordlicht Energy",
    "12:00",
    "16:30",
    "Main entrance",
    MICHAEL,
    (ELECTRONICS, SARA),
    "The coach leaves on time. Bring your ID card.",
)
