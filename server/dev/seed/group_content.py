from typing import NamedTuple

from dev.seed.images import Illustration
from dev.seed.people import ELECTRONICS_CLASS, MECHATRONICS_CLASS
from dev.seed.timetable import AMIRA, JONAS, LENA, MICHAEL, PRIYA, SARA, TOBIAS


class SeedPost(NamedTuple):
    hours_ago: float
    author: str
    text: str
    illustrations: tuple[Illustration, ...] = ()


class SeedGroup(NamedTuple):
    name: str
    description: str
    members: list[str]  # The owner comes first.
    posts: list[SeedPost]
    unread_counts: dict[str, int]
    muted_by: tuple[str, ...] = ()


GROUPS = [
    SeedGroup(
        "Electronics 26",
        "Second-year electronics technicians",
        [MICHAEL, TOBIAS, *ELECTRONICS_CLASS],
        [
            SeedPost(170, MICHAEL, "Welcome back! Please bring your report books to the next workshop session."),
            SeedPost(98, "Zoë Müller", "Has anyone picked up a blue multimeter? It was on bench 4."),
            SeedPost(97.5, "Kwame Mensah", "It is in the tool cabinet, top shelf."),
            SeedPost(27, TOBIAS, "The data sheets for the relay board are here: https://example.org/relay-board"),
            SeedPost(25, PRIYA, "Thank you, that explains the flyback diode."),
            SeedPost(
                1.5,
                MICHAEL,
                "The safety exam covers chapters 3 to 5. Here are the two diagrams from the lesson.",
                ("circuit", "waveform"),
            ),
            SeedPost(1.2, JONAS, "Can we use a calculator?"),
            SeedPost(0.3, MICHAEL, "Yes, any model that cannot store text."),
        ],
        unread_counts={AMIRA: 1, JONAS: 1, PRIYA: 3},
    ),
    SeedGroup(
        "Mechatronics 26",
        "Second-year mechatronics technicians",
        [TOBIAS, MICHAEL, *MECHATRONICS_CLASS],
        [
            SeedPost(50, TOBIAS, "Work cell 3 is calibrated again. Safety glasses, please.", ("robot_arm",)),
            SeedPost(4, "Elif Kaya", "Our gripper drops the part at the second waypoint. Any ideas?"),
            SeedPost(3.5, "Ben Hartmann", "Check the air pressure. Ours needed 5 bar."),
        ],
        unread_counts={MICHAEL: 2},
    ),
    SeedGroup(
        "Job fair preparation",
        "Applications, CVs and practice interviews",
        [SARA, LENA, AMIRA, JONAS, PRIYA, "Fatima Rahimi", "Luca Romano", "Linh Nguyen", "Yusuf Demir"],
        [
            SeedPost(75, SARA, "This is the hall plan. Choose three stands that you want to visit.", ("job_fair",)),
            SeedPost(73, AMIRA, "Should we bring printed CVs?"),
            SeedPost(22, SARA, "Yes, five copies. You can print them in the library free of charge."),
            SeedPost(21, "Luca Romano", "Who wants to practise interviews with me?"),
        ],
        unread_counts={AMIRA: 2, SARA: 1},
    ),
    SeedGroup(
        "Repair café",
        "Bicycles, lamps and radios, once a month",
        ["Karim Mansour", MICHAEL, AMIRA, "Daniel Kovac", "Marek Horák", "Hannah Vogel"],
        [
            SeedPost(124, "Karim Mansour", "Eleven things repaired last time. Well done, everyone."),
            SeedPost(121, AMIRA, "The lights on this one work again.", ("bicycle",)),
        ],
        unread_counts={},
    ),
    SeedGroup(
        "Roof garden",
        "Watering rota and harvest",
        ["Ingrid Sommer", LENA, AMIRA, PRIYA, "Mia Schäfer", "Sofia Petrova"],
        [
            SeedPost(200, "Ingrid Sommer", "The new raised beds are finished.", ("garden",)),
            SeedPost(196, "Mia Schäfer", "I can take the first week of watering."),
        ],
        unread_counts={AMIRA: 1},
        muted_by=(AMIRA,),
    ),
]
