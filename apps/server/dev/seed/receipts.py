"""Draws the paper receipt of a seeded expense."""

from datetime import date
from functools import cache

from PIL import Image, ImageDraw, ImageFont

from varanda.core.i18n import format_money
from varanda.core.pdf import FONT_DIRECTORY, FONT_FILES

INK, MUTED, RULE = "#1F2933", "#6B7480", "#D9D4CC"


@cache
def load_font(size: int, style: str = "") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(str(FONT_DIRECTORY / FONT_FILES[style]), size)


def draw_receipt(supplier: str, description: str, day: date, cents: int) -> Image.Image:
    image = Image.new("RGB", (640, 480), "#D8C7B2")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((66, 36, 586, 456), 10, "#BFAE99")
    draw.rounded_rectangle((60, 28, 580, 448), 10, "#FFFEFB")
    draw.text((92, 54), supplier, INK, load_font(30, "B"))
    draw.text((92, 94), "Recibo de pagamento", MUTED, load_font(19))
    rows = {
        "Pagador": "Condomínio Residencial Ipê",
        "Referente a": description,
        "Data": f"{day:%d/%m/%Y}",
    }
    for index, (label, value) in enumerate(rows.items()):
        top = 142 + index * 52
        draw.line((92, top, 548, top), RULE, 2)
        draw.text((92, top + 14), label, MUTED, load_font(19))
        draw.text((548, top + 14), value, INK, load_font(19), anchor="ra")
    draw.rounded_rectangle((92, 316, 548, 412), 10, "#F3EFE8")
    draw.text((114, 364), "Total pago", MUTED, load_font(21), anchor="lm")
    draw.text((526, 364), format_money(cents).pt, INK, load_font(38, "B"), anchor="rm")
    return image
