from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tests.support.client import sign_in

PERCENT_TABLE = """Edifício Jacarandá - unidades;;
;;
Bloco;Apto;Fração Ideal
A;10;37,5%
;;
A;2;12,50%
Térreo;01;20%
Térreo;1;30%
Total;;100%
"""
EXPECTED_UNITS = [
    ("A", "2", "0.125"),
    ("A", "10", "0.375"),
    ("Térreo", "01", "0.2"),
    ("Térreo", "1", "0.3"),
]


@pytest.fixture
def user(app):
    return sign_in(app)


@pytest.fixture
def preview_file(user):
    def preview_file(content, **options):
        data = content.encode() if isinstance(content, str) else content
        return user.upload("/unit-imports/preview", data, **options)

    return preview_file


def list_units(preview):
    assert preview["errors"] == []
    return [(unit["block"], unit["number"], unit["fraction"]) for unit in preview["units"]]


def list_problems(preview):
    return [(problem["code"], problem["row"], problem["column"]) for problem in preview["errors"]]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_encoding_and_delimiter_do_not_matter(preview_file, encoding, delimiter):
    content = PERCENT_TABLE.replace(";", delimiter).encode(encoding)

    assert list_units(preview_file(content)) == EXPECTED_UNITS


def test_workbook_reads_like_csv(preview_file):
    workbook, output = Workbook(), BytesIO()
    rows = [[0.375, 10, "A"], [0.125, 2, "A"], [0.2, "01", "Térreo"], [0.3, 1, "Térreo"]]
    for row in [["Unidades"], [], ["FRACAO IDEAL", "UNIDADE", "TORRE"], *rows]:
        workbook.active.append(row)
    workbook.save(output)

    assert list_units(preview_file(output.getvalue())) == EXPECTED_UNITS


def test_pasted_table_reads_like_a_file(user):
    preview = user.post("/unit-imports/text-preview", {"text": PERCENT_TABLE})

    assert list_units(preview) == EXPECTED_UNITS


@pytest.mark.parametrize(
    "text", ["A-1\nA-2", "A 1\n\nA 2\n", "A;1;50%\nA;2;50%", "A-1 0,5\nA-2 1/2"]
)
def test_pasted_list_needs_no_header(user, text):
    preview = user.post("/unit-imports/text-preview", {"text": text})

    assert list_units(preview) == [("A", "1", "0.5"), ("A", "2", "0.5")]


def test_fractions_follow_areas(preview_file):
    preview = preview_file('Unidade,Área (m²)\n1,"25,00"\n2,75')

    assert list_units(preview) == [("", "1", "0.25"), ("", "2", "0.75")]


@pytest.mark.parametrize(
    ("fraction", "complement", "expected"),
    [
        ("0,012345", "0,987655", "0.012345"),
        ("1,2345%", "98,7655%", "0.012345"),
        ("59/5244", "5185/5244", "0.011250953471"),
    ],
)
def test_fraction_is_a_decimal_a_percentage_or_a_ratio(
    preview_file, fraction, complement, expected
):
    preview = preview_file(f"Unidade;Fração\n1;{fraction}\n2;{complement}")

    assert list_units(preview)[0] == ("", "1", expected)


@pytest.mark.parametrize(
    ("last_fraction", "expected_sum"), [("0,3285", "0.9853"), ("0,34320038", "1.00000038")]
)
def test_sum_within_two_percent_is_normalized(preview_file, last_fraction, expected_sum):
    preview = preview_file(f"Unidade;Fração\n1;0,3284\n2;0,3284\n3;{last_fraction}")

    assert preview["originalSum"] == expected_sum
    assert sum(Decimal(fraction) for _, _, fraction in list_units(preview)) == 1


def test_sum_outside_two_percent_is_named(preview_file):
    [problem] = preview_file("Unidade;Fração\n1;0,5\n2;0,4")["errors"]

    assert (problem["code"], problem["value"]) == ("fraction_sum", "0.9")


def test_each_bad_row_is_named(preview_file):
    preview = preview_file("Apto;Fração\n1;0,5\n1;0,5\n2;meio\n3;\n4;0\n5;1/0")

    assert list_problems(preview) == [
        ("duplicate_unit", 3, "Apto"),
        ("invalid_number", 4, "Fração"),
        ("missing_value", 5, "Fração"),
        ("not_positive", 6, "Fração"),
        ("not_positive", 7, "Fração"),
    ]


def test_unquoted_decimal_comma_is_not_misread(preview_file):
    assert list_problems(preview_file("Unidade,Área\n1,60,50")) == [("extra_cells", 2, "Área")]


def test_more_than_5000_units_are_refused(preview_file):
    preview = preview_file("Unidade\n" + "\n".join(map(str, range(5001))))

    assert list_problems(preview) == [("too_many_units", None, None)]


def test_zip_bomb_is_refused(preview_file):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(51 << 20))

    assert preview_file(output.getvalue(), expect=413)["code"] == "import_too_large"


def test_export_artifacts_are_not_part_of_a_unit_number(preview_file):
    assert list_units(preview_file("Torre;Apto\nNorte\x00;11.0")) == [("Norte", "11", "1")]


def test_spreadsheet_error_is_not_a_unit_number(preview_file):
    assert list_problems(preview_file("Torre;Apto\nA;#REF!")) == [("missing_value", 2, "Apto")]
