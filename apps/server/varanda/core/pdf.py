"""The page layout shared by every PDF that the server produces."""

from collections.abc import Iterable, Sequence
from importlib.resources import files
from typing import NamedTuple

from fpdf import FPDF, FontFace

from varanda.core.i18n import Language, Text

TEXT_COLOR = (22, 34, 47)
MUTED_COLOR = (95, 104, 119)
PRIMARY_COLOR = (194, 55, 47)
BORDER_COLOR = (238, 229, 222)
TINT_COLOR = (251, 246, 242)
BAR_COLOR = (43, 65, 98)
PAST_BAR_COLOR = (170, 179, 192)
FONT_DIRECTORY = files("font_source_sans_pro") / "files"
FONT_FILES = {"": "SourceSansPro-Regular.ttf", "B": "SourceSansPro-Bold.ttf"}
PAGE_NUMBER = Text("Varanda · page {page}", "Varanda · página {page}")


class ChartBar(NamedTuple):
    label: str
    value: int
    value_text: Text


class PdfDocument(FPDF):
    """An A4 document with a title block and page numbers. Build it inside `run_in_thread`."""

    def __init__(self, language: Language, eyebrow: str, title: Text) -> None:
        super().__init__(format="A4")
        self.language = language
        for style, file_name in FONT_FILES.items():
            self.add_font("body", style, str(FONT_DIRECTORY / file_name))
        self.set_title(title.get(language))
        self.set_margins(18, 18)
        self.set_auto_page_break(True, 20)
        self.add_page()
        self.add_text(eyebrow, size=11, is_bold=True, color=PRIMARY_COLOR)
        self.add_text(title, size=22, is_bold=True)
        self.ln(3)

    def localize(self, text: Text | str) -> str:
        return text.get(self.language) if isinstance(text, Text) else text

    def footer(self) -> None:
        self.set_y(-14)
        self.set_font("body", size=8)
        self.set_text_color(*MUTED_COLOR)
        self.cell(0, 5, self.localize(PAGE_NUMBER.format(page=self.page_no())), align="R")

    def add_text(
        self,
        text: Text | str,
        *,
        size: float = 10.5,
        is_bold: bool = False,
        color: tuple[int, int, int] = TEXT_COLOR,
    ) -> None:
        self.set_font("body", "B" if is_bold else "", size)
        self.set_text_color(*color)
        self.multi_cell(0, size / 2, self.localize(text), align="L", new_x="LMARGIN", new_y="NEXT")

    def add_heading(self, text: Text | str) -> None:
        self.ln(6)
        if self.will_page_break(30):
            self.add_page()
        self.add_text(text, size=13, is_bold=True)
        self.ln(1)

    def add_table(
        self,
        rows: Iterable[Sequence[Text | str]],
        *,
        widths: Sequence[float],
        alignments: str,
        has_total_row: bool = False,
    ) -> None:
        """Draw `rows`, the first being the header. `alignments` has one L, C or R per column."""
        cells = [[self.localize(value) for value in row] for row in rows]
        self.set_font("body", size=9.5)
        self.set_text_color(*TEXT_COLOR)
        self.set_draw_color(*BORDER_COLOR)
        self.set_fill_color(255)
        with self.table(
            col_widths=tuple(widths),
            text_align=tuple(alignments),
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(emphasis="B", color=MUTED_COLOR, fill_color=TINT_COLOR),
            line_height=4.6,
            padding=1.4,
        ) as table:
            for index, row in enumerate(cells):
                is_total = has_total_row and index == len(cells) - 1
                table.row(row, style=FontFace(emphasis="B") if is_total else None)

    def add_label(
        self,
        text: Text | str,
        x: float,
        y: float,
        width: float,
        *,
        size: float,
        is_bold: bool = False,
    ) -> None:
        """Centre one line of `text` in a box of `width` whose top left corner is at `x`, `y`."""
        self.set_xy(x, y)
        self.set_font("body", "B" if is_bold else "", size)
        self.set_text_color(*(TEXT_COLOR if is_bold else MUTED_COLOR))
        self.cell(width, size / 2, self.localize(text), align="C")

    def add_figures(self, figures: Sequence[tuple[Text, Text]]) -> None:
        """Draw a row of tiles, each with a label over a value."""
        top, gap, height = self.y + 4, 3, 19
        width = (self.epw + gap) / len(figures) - gap
        for index, (label, value) in enumerate(figures):
            left = self.l_margin + index * (width + gap)
            self.set_fill_color(*TINT_COLOR)
            self.rect(left, top, width, height, "F", round_corners=True, corner_radius=3)
            self.add_label(label, left, top + 3, width, size=9)
            self.add_label(value, left, top + 9, width, size=13, is_bold=True)
        self.set_y(top + height)

    def add_bar_chart(self, bars: Sequence[ChartBar]) -> None:
        """Draw non-negative `bars`, with the last one emphasized."""
        max_height, width = 26, self.epw / len(bars)
        if self.will_page_break(max_height + 14):
            self.add_page()
        bottom, max_value = self.y + 6 + max_height, max(bar.value for bar in bars) or 1
        for index, bar in enumerate(bars):
            left, is_last = self.l_margin + index * width, index == len(bars) - 1
            height = max_height * bar.value / max_value
            self.set_fill_color(*(BAR_COLOR if is_last else PAST_BAR_COLOR))
            self.rect(left + width / 5, bottom - height, width * 3 / 5, height, "F")
            self.add_label(
                bar.value_text, left, bottom - height - 5, width, size=8, is_bold=is_last
            )
            self.add_label(bar.label, left, bottom + 1, width, size=9, is_bold=is_last)
        self.set_y(bottom + 5)

    def to_bytes(self) -> bytes:
        return bytes(self.output())
