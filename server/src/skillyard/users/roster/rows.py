"""Checks each row of a roster by itself, without the database."""

import re

from pydantic import TypeAdapter, ValidationError

from skillyard.core.schemas import EmailAddress
from skillyard.groups.schemas import MAX_NAME_LENGTH as MAX_GROUP_NAME_LENGTH
from skillyard.models.users import Role
from skillyard.users.roster.columns import Column
from skillyard.users.roster.schemas import RosterRowSchema, RowProblem
from skillyard.users.roster.table import TableRow, read_table
from skillyard.users.schemas import DisplayName

MAX_REPORTED_TEXT_LENGTH = 320

ROLES_BY_WORD = {
    "": Role.PARTICIPANT,
    "trainee": Role.PARTICIPANT,
    "trainer": Role.EMPLOYEE,
    "staff": Role.EMPLOYEE,
    "administrator": Role.ADMIN,
    **{role.value: role for role in Role},
}

# A file does not say which Windows code page it uses: the bytes of Polish "ę" and Turkish "ş" read as "ê" and "þ".
# The listed characters are the same in the Western, Central European and Turkish pages. So, in effect, is "ñ" before
# a vowel, where Polish never writes "ń".
AMBIGUOUS_CHARACTER = re.compile(r"(?!ñ[aeiouáéíóú])[^\x00-\x7f’–äöüßáâçéëíîóôú]", re.IGNORECASE)

DISPLAY_NAME_ADAPTER = TypeAdapter[str](DisplayName)
EMAIL_ADAPTER = TypeAdapter[str](EmailAddress)


def parse_roster(content: bytes) -> list[RosterRowSchema]:
    """Blocks for up to a second: call it in a thread."""
    table = read_table(content)
    return [_parse_row(row, is_unicode=table.is_unicode) for row in table.rows]


def _parse_row(row: TableRow, *, is_unicode: bool) -> RosterRowSchema:
    name = _get_full_name(row.values)
    entered_email = row.values.get(Column.EMAIL, "")
    email = _find_valid_value(EMAIL_ADAPTER, entered_email.removeprefix("mailto:"))
    role = ROLES_BY_WORD.get(row.values.get(Column.ROLE, "").casefold())
    group_name = row.values.get(Column.GROUP, "")

    checks = {
        RowProblem.EXTRA_CELLS: row.has_extra_cells,
        RowProblem.AMBIGUOUS_LETTERS: not is_unicode and AMBIGUOUS_CHARACTER.search(name + entered_email + group_name),
        # Saving in a Windows code page replaces each letter that the page lacks with a question mark.
        RowProblem.LOST_LETTERS: "?" in name or "\ufffd" in name + group_name,
        RowProblem.MISSING_NAME: not name,
        RowProblem.INVALID_NAME: _find_valid_value(DISPLAY_NAME_ADAPTER, name) is None,
        RowProblem.MISSING_EMAIL: not entered_email,
        RowProblem.INVALID_EMAIL: email is None,
        RowProblem.UNKNOWN_ROLE: role is None,
        RowProblem.INVALID_GROUP: len(group_name) > MAX_GROUP_NAME_LENGTH,
    }
    return RosterRowSchema(
        row_number=row.number,
        display_name=name[:MAX_REPORTED_TEXT_LENGTH],
        email=email or entered_email[:MAX_REPORTED_TEXT_LENGTH],
        role=role or Role.PARTICIPANT,
        group_name=group_name[:MAX_REPORTED_TEXT_LENGTH] or None,
        problem=next((problem for problem, is_present in checks.items() if is_present), None),
    )


def _get_full_name(values: dict[Column, str]) -> str:
    name = values.get(Column.NAME, "")
    first_name = values.get(Column.FIRST_NAME, "")
    last_name = values.get(Column.LAST_NAME, "")
    if name and (last_name or name.startswith(f"{first_name} ")):
        return name
    # Beside "First name" alone, a column "Name" holds the last name.
    return f"{first_name} {last_name or name}".strip()


def _find_valid_value(adapter: TypeAdapter[str], text: str) -> str | None:
    try:
        return adapter.validate_python(text)
    except ValidationError:
        return None
