"""Recognises a roster's header row."""

from enum import StrEnum

from skillyard.core.errors import InvalidInputError


class Column(StrEnum):
    NAME = "name"
    FIRST_NAME = "first name"
    LAST_NAME = "last name"
    EMAIL = "e-mail"
    ROLE = "role"
    GROUP = "group"


HEADINGS = {
    Column.NAME: ["name", "fullname", "displayname"],
    Column.FIRST_NAME: ["firstname", "givenname", "forename", "vorname"],
    Column.LAST_NAME: ["lastname", "surname", "familyname", "nachname"],
    Column.EMAIL: ["email", "emailaddress", "mail", "emailadresse"],
    Column.ROLE: ["role", "rolle"],
    Column.GROUP: ["group", "groupname", "class", "gruppe", "klasse"],
}
COLUMNS_BY_HEADING = {heading: column for column, headings in HEADINGS.items() for heading in headings}

ColumnIndexes = dict[Column, int]


def parse_header(cells: list[str], *, row_number: int) -> ColumnIndexes | None:
    """Return None unless `cells` holds the headings of a name and an e-mail address. Other headings are ignored."""
    columns = [COLUMNS_BY_HEADING.get(_normalize_heading(cell)) for cell in cells]
    indexes = {column: index for index, column in enumerate(columns) if column}
    has_name = Column.NAME in indexes or {Column.FIRST_NAME, Column.LAST_NAME} <= indexes.keys()
    if not (has_name and Column.EMAIL in indexes):
        return None
    for column in indexes:
        if columns.count(column) > 1:
            raise InvalidInputError(
                f"row {row_number}: column {column} occurs twice",
                code="roster_duplicate_column",
                details={"rowNumber": row_number},
            )
    return indexes


def _normalize_heading(cell: str) -> str:
    """Reduce "E-Mail (required)" to "email"."""
    return "".join(filter(str.isalpha, cell.partition("(")[0].casefold()))
