"""Draws product pictures: three copies of a product on a tinted background."""

from collections.abc import Callable
from dataclasses import dataclass

from PIL import Image, ImageDraw

SIZE = (1500, 750)
WHITE = "#FFFFFF"


@dataclass(frozen=True)
class Brush:
    """Draws in product coordinates: x from the centre, y upwards from the base, about 100 high."""

    canvas: ImageDraw.ImageDraw
    center_x: float
    scale: float

    def scale_point(self, x: float, y: float) -> tuple[float, float]:
        return self.center_x + x * self.scale, 670 - y * self.scale

    def draw_box(
        self, width: float, bottom: float, top: float, color: str, radius: int = 0
    ) -> None:
        corners = (self.scale_point(-width / 2, top), self.scale_point(width / 2, bottom))
        self.canvas.rounded_rectangle(corners, radius * self.scale, color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.canvas.circle(self.scale_point(x, y), radius * self.scale, color)

    def draw_polygon(self, points: list[tuple[float, float]], color: str) -> None:
        self.canvas.polygon([self.scale_point(x, y) for x, y in points], color)

    def draw_drop(self, y: float, color: str) -> None:
        self.draw_circle(0, y, 6, color)
        self.draw_polygon([(-5, y + 3.4), (0, y + 11), (5, y + 3.4)], color)


def draw_water(brush: Brush) -> None:
    brush.draw_box(14, 70, 94, "#6FAEF0")
    brush.draw_box(50, 20, 82, "#6FAEF0", 20)
    brush.draw_box(50, 0, 50, "#6FAEF0", 7)
    brush.draw_box(18, 92, 100, "#1F5BA8", 2)
    brush.draw_box(50, 24, 52, WHITE)
    brush.draw_drop(35, "#1F5BA8")


def draw_coffee(brush: Brush) -> None:
    brush.draw_polygon([(-27, 10), (-23, 86), (23, 86), (27, 10)], "#8A5635")
    brush.draw_box(54, 0, 16, "#8A5635", 5)
    brush.draw_box(52, 82, 93, "#5B3620", 2)
    brush.draw_box(36, 20, 66, "#FFF6E8", 6)
    brush.draw_circle(0, 47, 10, "#5B3620")
    brush.draw_polygon([(-4, 38), (-1, 48), (4, 56), (1, 46)], "#FFF6E8")
    brush.draw_box(20, 27, 31, "#E2705F", 1)


def draw_oil(brush: Brush) -> None:
    brush.draw_box(11, 60, 96, "#4C7031")
    brush.draw_box(36, 20, 74, "#4C7031", 15)
    brush.draw_box(36, 0, 50, "#4C7031", 5)
    brush.draw_box(14, 90, 102, "#E0A030", 2)
    brush.draw_box(36, 14, 48, "#FFFBEA")
    brush.draw_drop(28, "#E0A030")


def draw_detergent(brush: Brush) -> None:
    brush.draw_box(20, 74, 94, WHITE, 3)
    brush.draw_box(54, 0, 80, "#8571D6", 13)
    brush.draw_box(26, 62, 70, "#E9E4FA", 3)
    brush.draw_circle(0, 32, 19, WHITE)
    for x, y, radius in ((-4, 29, 7), (7, 37, 4), (-2, 42, 2.5)):
        brush.draw_circle(x, y, radius, "#55B4F2")


def draw_honey(brush: Brush) -> None:
    brush.draw_box(44, 60, 74, "#F7D27E")
    brush.draw_box(56, 0, 68, "#EBA825", 14)
    brush.draw_box(50, 72, 84, "#7A4A21", 3)
    brush.draw_box(56, 18, 50, "#FFF9EC")
    hexagon: list[tuple[float, float]] = [
        (0, 45),
        (10, 39),
        (10, 29),
        (0, 23),
        (-10, 29),
        (-10, 39),
    ]
    brush.draw_polygon(hexagon, "#C77F0A")


def draw_carton(brush: Brush) -> None:
    brush.draw_box(60, 0, 56, "#D5A56E", 3)
    brush.draw_box(64, 50, 64, "#C08D53", 2)
    brush.draw_box(12, 38, 64, "#F6E6CB")
    brush.draw_box(30, 9, 27, WHITE, 2)
    brush.draw_box(20, 19, 22, "#454E5C")
    brush.draw_box(20, 13, 16, "#A3AEBC")


# Name -> drawing function, background colour, colour of the background's circles.
PRODUCTS: dict[str, tuple[Callable[[Brush], None], str, str]] = {
    "water": (draw_water, "#DCEBFB", "#C6DDF7"),
    "coffee": (draw_coffee, "#F7E7D5", "#EFD5B8"),
    "oil": (draw_oil, "#E8F1D9", "#D6E6BC"),
    "detergent": (draw_detergent, "#E9E4FA", "#D9D0F5"),
    "honey": (draw_honey, "#FDF0D0", "#FAE2A8"),
    "carton": (draw_carton, "#FDE8E2", "#FAD4CA"),
}


def draw_product(name: str) -> Image.Image:
    draw_shape, background, accent = PRODUCTS[name]
    image = Image.new("RGB", SIZE, background)
    canvas = ImageDraw.Draw(image)
    canvas.circle((1330, 90), 320, accent)
    canvas.circle((130, 760), 280, accent)
    canvas.ellipse((330, 645, 1170, 700), accent)
    for center_x, scale in ((475, 4.0), (1025, 4.0), (750, 5.2)):
        draw_shape(Brush(canvas, center_x, scale))
    return image.resize((1000, 500), Image.Resampling.HAMMING)
