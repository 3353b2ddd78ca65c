"""Draws the paper receipt of a seeded expense."""

from datetime import date
from functools import cache
from zlib import crc32

from PIL import Image, ImageDraw, ImageFont

from varanda.core.i18n import format_money
from varanda.core.pdf import FONT_DIRECTORY, FONT_FILES

INK, MUTED, RULE = "#1F2933", "#6B7480", "#D9D4CC"
# Accent and background.
COLOR_SCHEMES = (
    ("#1F5BA8", "#C9D3DC"),
    ("#0B7350", "#D8C7B2"),
    ("#8F5300", "#CFD6C4"),
    ("#5B3A8C", "#DCCFC6"),
)


@cache
def load_font(size: int, style: str = "") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(str(FONT_DIRECTORY / FONT_FILES[style]), size)


def draw_receipt(supplier: str, description: str, day: date, cents: int) -> Image.Image:
    """The supplier's name selects the colours, so that one supplier's receipts look alike."""
    accent, background = COLOR_SCHEMES[crc32(supplier.encode()) % len(COLOR_SCHEMES)]
    image = Image.new("RGB", (720, 480), background)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((100, 30, 620, 450), 10, "#FFFEFB")
    draw.rectangle((100, 58, 108, 118), accent)
    draw.text((132, 54), supplier, accent, load_font(30, "B"))
    number = crc32(f"{supplier}{description}{day}".encode()) % 100_000
    draw.text((132, 94), f"Recibo de pagamento nº {number:05}", MUTED, load_font(19))
    rows = {
        "Pagador": "Condomínio Residencial Ipê",
        "Referente a": description,
        "Data": f"{day:%d/%m/%Y}",
    }
    for index, (label, value) in enumerate(rows.items()):
        top = 142 + index * 52
        draw.line((132, top, 588, top), RULE, 2)
        draw.text((132, top + 14), label, MUTED, load_font(19))
        draw.text((588, top + 14), value, INK, load_font(19), anchor="ra")
    draw.rounded_rectangle((132, 318, 588, 414), 10, "#F3EFE8")
    draw.text((154, 366), "Total pago", MUTED, load_font(21), anchor="lm")
    draw.text((566, 366), format_money(cents).pt, INK, load_font(38, "B"), anchor="rm")
    return image
