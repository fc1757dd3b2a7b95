import pytest

from skillyard.core.errors import ApplicationError
from skillyard.users.roster.rows import parse_roster

CLEAN = (
    "name,email,role,group\n"
    "Zoë Müller,zoe@example.org,participant,Electronics 27\n"
    "José Muñoz,jose@example.org,employee,\n"
)
EXPECTED_PEOPLE = [
    ("Zoë Müller", "zoe@example.org", "participant", "Electronics 27", None),
    ("José Muñoz", "jose@example.org", "employee", None, None),
]

SAVED_FORMS = {
    "clean": CLEAN.encode(),
    "semicolons": CLEAN.replace(",", ";").encode(),
    "tabs in UTF-16": CLEAN.replace(",", "\t").encode("utf-16"),
    "byte-order mark": CLEAN.encode("utf-8-sig"),
    "Windows-1252 with CRLF": CLEAN.replace("\n", "\r\n").encode("cp1252"),
    "CR line ends": CLEAN.replace("\n", "\r").encode(),
    "other header case": CLEAN.replace("name,email,role,group", "NAME, E-Mail (required) ,Role,GROUP").encode(),
    "German headings": CLEAN.replace("name,email,role,group", "Name,E-Mail-Adresse,Rolle,Klasse").encode(),
    "blank rows": CLEAN.replace("\n", "\n\n,,,\n").encode(),
    "title above the header": f'Intake, spring 2027\n"Exported by the office",,,\n\n{CLEAN}'.encode(),
    "separator hint": f"sep=;\n{CLEAN.replace(',', ';')}".encode(),
    "repeated header": CLEAN.replace("José", "name,email,role,group\nJosé").encode(),
    "empty columns around": "".join(f",{line},,\n" for line in CLEAN.splitlines()).encode(),
    "padded and invisible characters": CLEAN.replace(",", " ,\u00a0\u200b").encode(),
    "decomposed accents": CLEAN.replace("ü", "u\u0308").encode(),
    "other value case": CLEAN.replace("zoe@example", "Zoe@Example").replace("employee", "Employee").encode(),
}


def list_people(content):
    return [(row.display_name, row.email, row.role, row.group_name, row.problem) for row in parse_roster(content)]


def parse_one_row(text, encoding="utf-8"):
    [row] = parse_roster(text.encode(encoding, errors="replace"))
    return row


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(form):
    assert list_people(SAVED_FORMS[form]) == EXPECTED_PEOPLE


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize("name", ["Jürgen Weiß", "Ayşe Doğan", "Łukasz Żółć", "Олена Мельник", "أميرة حداد"])
def test_unicode_file_keeps_every_name(name, encoding):
    row = parse_one_row(f"name;email\n{name};a@example.org", encoding)

    assert (row.display_name, row.problem) == (name, None)


@pytest.mark.parametrize("encoding", ["cp1252", "cp1250", "cp1254"])
@pytest.mark.parametrize("name", ["Jürgen Weiß", "Ömer Çelik", "María Król"])
def test_windows_file_keeps_letters_that_its_code_pages_share(name, encoding):
    row = parse_one_row(f"name;email\n{name};a@example.org", encoding)

    assert (row.display_name, row.problem) == (name, None)


@pytest.mark.parametrize(
    ("name", "encoding", "expected_problem"),
    [
        ("Ayşe Doğan", "cp1254", "ambiguousLetters"),
        ("İlker Doğan", "cp1254", "ambiguousLetters"),
        ("Łukasz Żółć", "cp1250", "ambiguousLetters"),
        ("Jan Kamiński", "cp1250", "ambiguousLetters"),
        ("Jędrzej Nowak", "cp1250", "ambiguousLetters"),
        ("Hélène Roux", "cp1252", "ambiguousLetters"),  # The bytes of Czech "Hélčne".
        ("Søren Holm", "cp1252", "ambiguousLetters"),  # The bytes of Czech "Sřren".
        ("Ayşe Doğan", "cp1252", "lostLetters"),
        ("Paweł Nowak", "cp1252", "lostLetters"),
    ],
)
def test_windows_file_never_misspells_a_name_silently(name, encoding, expected_problem):
    assert parse_one_row(f"name;email\n{name};a@example.org", encoding).problem == expected_problem


@pytest.mark.parametrize(
    "text",
    [
        "Last name,First name,E-mail\nWeber,Nora,a@example.org",
        "Name,Vorname,E-Mail\nWeber,Nora,a@example.org",
        "Name,First name,E-mail\nNora Weber,Nora,a@example.org",
        'name,notes,email\nNora Weber,"two\nlines, one cell",a@example.org',
    ],
)
def test_name_is_read_from_its_columns(text):
    assert parse_one_row(text).display_name == "Nora Weber"


@pytest.mark.parametrize(
    ("line", "expected_problem"),
    [
        (",a@example.org", "missingName"),
        (f"{'x' * 101},a@example.org", "invalidName"),
        ("Nora", "missingEmail"),
        ("Nora,nora at example.org", "invalidEmail"),
        ("Nora,a@example.org,boss", "unknownRole"),
        (f"Nora,a@example.org,,{'x' * 61}", "invalidGroup"),
        ("Nora,a@example.org,,Electronics,27", "extraCells"),
    ],
)
def test_invalid_row_names_its_number_and_cause(line, expected_problem):
    row = parse_one_row(f"Intake\nname,email,role,group\n\n{line}")

    assert (row.row_number, row.problem) == (4, expected_problem)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "roster_header_missing"),
        (b"Nora,a@example.org", "roster_header_missing"),
        (b"name,email\n\n", "roster_empty"),
        (b"name,email,E-Mail\nNora,a@example.org,b@example.org", "roster_duplicate_column"),
        (b"PK\x03\x04\x14\x00\x06\x00[Content_Types].xml", "roster_not_text"),
        ("name,email\nNora,a@example.org".encode("utf-16")[:-1], "roster_not_text"),
        (b"name,email\n" + b"Nora,a@example.org\n" * 5001, "roster_too_many_rows"),
        (b"name,email" + b"\n" * 200_000, "roster_too_many_rows"),
    ],
    ids=[
        "empty",
        "no header",
        "only a header",
        "two address columns",
        "xlsx",
        "truncated UTF-16",
        "5,001 rows",
        "200,000 lines",
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(ApplicationError) as refusal:
        parse_roster(content)

    assert refusal.value.code == expected_code


def test_5000_rows_are_accepted():
    assert len(parse_roster(b"name,email\n" + b"Nora,a@example.org\n" * 5000)) == 5000
