from enum import StrEnum

from skillyard.core.schemas import Schema
from skillyard.models.users import Role


class RowProblem(StrEnum):
    """Why the import skips a row."""

    MISSING_NAME = "missingName"
    INVALID_NAME = "invalidName"
    MISSING_EMAIL = "missingEmail"
    INVALID_EMAIL = "invalidEmail"
    CONFLICTING_DUPLICATE = "conflictingDuplicate"
    UNKNOWN_ROLE = "unknownRole"
    INVALID_GROUP = "invalidGroup"
    AMBIGUOUS_GROUP = "ambiguousGroup"
    FULL_GROUP = "fullGroup"
    CLOSED_GROUP = "closedGroup"
    OWN_MEMBERSHIP = "ownMembership"
    AMBIGUOUS_LETTERS = "ambiguousLetters"
    LOST_LETTERS = "lostLetters"
    EXTRA_CELLS = "extraCells"
    DEACTIVATED_USER = "deactivatedUser"


class RowOutcome(StrEnum):
    CREATED = "created"
    ADDED_TO_GROUP = "addedToGroup"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped"


class RosterRowSchema(Schema):
    row_number: int  # As a spreadsheet counts: the first row of the file is 1.
    display_name: str
    email: str
    role: Role
    group_name: str | None
    outcome: RowOutcome = RowOutcome.SKIPPED
    problem: RowProblem | None = None


class RosterReportSchema(Schema):
    """What an import did, or what it would do in a dry run."""

    rows: list[RosterRowSchema]
    new_group_names: list[str]
