"""Flat illustrations of shared spaces and of things to repair."""

from collections.abc import Callable

from PIL import Image, ImageDraw

Canvas = ImageDraw.ImageDraw
WIDTH, HEIGHT = 1800, 1000
INK = "#2B4162"


def render_picture(draw_scene: Callable[[Canvas], None]) -> Image.Image:
    """Draw at twice the final size, because Pillow does not antialias shapes."""
    image = Image.new("RGB", (WIDTH, HEIGHT))
    draw_scene(ImageDraw.Draw(image))
    return image.reduce(2)


def draw_backdrop(canvas: Canvas, wall: str, floor: str, horizon: int = 720) -> None:
    canvas.rectangle((0, 0, WIDTH, horizon), wall)
    canvas.rectangle((0, horizon, WIDTH, HEIGHT), floor)


def draw_skyline(canvas: Canvas, color: str, horizon: int) -> None:
    for index, height in enumerate((200, 330, 150, 270, 380, 180, 300, 220, 350, 160)):
        canvas.rectangle((index * 180, horizon - height, index * 180 + 160, horizon), color)


def draw_tree(canvas: Canvas, x: int, y: int) -> None:
    canvas.rectangle((x - 12, y - 160, x + 12, y), "#7A5238")
    for dx, dy, color in ((-60, -200, "#2E8B64"), (60, -210, "#2E8B64"), (0, -280, "#3FA678")):
        canvas.circle((x + dx, y + dy), 95, color)


def draw_table(canvas: Canvas, x: int, width: int, color: str) -> None:
    canvas.rounded_rectangle((x, 610, x + width, 645), 16, color)
    for leg in (x + 40, x + width - 62):
        canvas.rectangle((leg, 645, leg + 22, 810), color)


def draw_lights(canvas: Canvas, colors: tuple[str, ...]) -> None:
    points = [(x, 250 - (x % 900 - 450) ** 2 // 1500) for x in range(0, WIDTH + 1, 75)]
    canvas.line(points, INK, 5)
    for index, (x, y) in enumerate(points):
        canvas.circle((x, y + 20), 17, colors[index % len(colors)])


def draw_barbecue(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#FBCFA8", "#C98B62")
    canvas.circle((1130, 400), 140, "#FFF0C9")
    draw_skyline(canvas, "#EFAC8E", 720)
    canvas.rectangle((430, 0, 560, 300), "#A8452F")
    canvas.polygon([(430, 280), (560, 280), (700, 430), (290, 430)], "#B9533A")
    canvas.rectangle((290, 430, 700, 810), "#C4634A")
    canvas.rounded_rectangle((345, 470, 645, 640), 18, "#3A2420")
    for x, height in ((410, 90), (495, 135), (580, 100)):
        canvas.polygon([(x - 48, 640), (x, 640 - height), (x + 48, 640)], "#F58B3C")
        canvas.polygon([(x - 24, 640), (x, 640 - height // 2), (x + 24, 640)], "#FFD36B")
    draw_table(canvas, 850, 520, "#6E452E")
    draw_tree(canvas, 1590, 800)
    draw_lights(canvas, ("#FFF6D8",))


def draw_party_room(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#F6D9DC", "#B98A78")
    for x in (330, 760, 1190):
        canvas.rounded_rectangle((x, 280, x + 280, 760), 140, INK)
    canvas.rectangle((0, 660, WIDTH, HEIGHT), "#B98A78")
    draw_table(canvas, 560, 680, "#FFFFFF")
    canvas.rounded_rectangle((810, 530, 990, 610), 14, "#E2705F")
    canvas.rounded_rectangle((850, 470, 950, 532), 14, "#FFF0C9")
    for x, y, color in ((150, 450, "#E2705F"), (240, 390, "#E0A030"), (1620, 420, "#2F8FD0")):
        canvas.line((x, y, x + 20, 780), "#FFFFFF", 4)
        canvas.ellipse((x - 60, y - 75, x + 60, y + 75), color)
    draw_lights(canvas, ("#E2705F", "#E0A030", "#2F8FD0"))


def draw_court(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#CDE8F7", "#4E9F78", 500)
    draw_skyline(canvas, "#B2D4EA", 500)
    for x in (150, 420, 1400, 1660):
        draw_tree(canvas, x, 520)
    canvas.polygon([(480, 540), (1320, 540), (1650, 900), (150, 900)], "#2F78B8", "#FFFFFF", 9)
    canvas.line((900, 540, 900, 900), "#FFFFFF", 8)
    for offset in range(0, 100, 20):
        canvas.line((320, 590 + offset, 1480, 590 + offset), "#FFFFFF", 3 if offset else 12)
    for x in (320, 1480):
        canvas.line((x, 570, x, 700), INK, 16)
    canvas.circle((1080, 380), 30, "#F2E04B")


def draw_gym(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#D9EFE6", "#55687E")
    for x in (200, 690, 1180):
        canvas.rounded_rectangle((x, 190, x + 420, 500), 24, "#F4FBFF")
    canvas.rounded_rectangle((300, 650, 920, 674), 12, "#C9D3DE")
    for x, radius in ((350, 75), (400, 115), (790, 115), (840, 75)):
        canvas.rounded_rectangle((x, 662 - radius, x + 44, 662 + radius), 16, INK)
    canvas.circle((1200, 660), 135, "#E2705F")
    canvas.circle((1470, 665), 50, None, "#E0A030", 18)
    canvas.circle((1470, 740), 66, "#E0A030")


def draw_leak(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#DDE2E8", "#8D98A6", 760)
    canvas.rectangle((0, 230, WIDTH, 310), "#B9533A")
    for x in (380, 860, 1380):
        canvas.rounded_rectangle((x, 205, x + 80, 335), 12, "#8F3B28")
    for y in (430, 560, 690):
        canvas.polygon([(876, y - 10), (900, y - 60), (924, y - 10)], "#55B4F2")
        canvas.circle((900, y), 26, "#55B4F2")
    canvas.ellipse((560, 800, 1260, 930), "#8CC8F0")
    canvas.polygon([(1290, 880), (1370, 600), (1450, 880)], "#F58B3C")


def draw_dark_hallway(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#3B4B66", "#273347", 780)
    for x in (450, 900, 1350):
        if x != 900:
            canvas.polygon(
                [(x - 50, 190), (x + 50, 190), (x + 230, 780), (x - 230, 780)], "#7D8292"
            )
        canvas.line((x, 0, x, 150), "#16222F", 8)
        canvas.circle((x, 180), 50, "#566179" if x == 900 else "#FFE7A3")
        canvas.rounded_rectangle((x - 100, 380, x + 100, 780), 10, "#7A5238")
        canvas.circle((x + 68, 590), 10, "#E0A030")
