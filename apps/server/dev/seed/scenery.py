"""Draws the pictures of the seeded posts."""

from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 1800, 1200


def draw_sky(top: str, bottom: str) -> Image.Image:
    mask = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    size = (WIDTH, HEIGHT)
    return Image.composite(Image.new("RGB", size, bottom), Image.new("RGB", size, top), mask)


def draw_sunset() -> Image.Image:
    image, random = draw_sky("#5B4B8A", "#FFC27A"), Random(4)
    draw = ImageDraw.Draw(image)
    draw.circle((1120, 700), 170, "#FFE9B0")
    for color, min_top in (("#B0657A", 620), ("#2B2D52", 760)):
        left = -40
        while left < WIDTH:
            width, top = random.randint(130, 230), min_top + random.randint(0, 240)
            draw.rectangle((left, top, left + width, HEIGHT), color)
            for x in range(left + 24, left + width - 30, 44):
                for y in range(top + 30, HEIGHT, 60):
                    if min_top > 700 and random.random() < 0.3:
                        draw.rounded_rectangle((x, y, x + 20, y + 28), 4, "#FFD98A")
            left += width + random.randint(0, 24)
    return image.reduce(2)


def draw_ipe_tree(blossom_colors: tuple[str, ...]) -> Image.Image:
    image, random = draw_sky("#7DB9EE", "#EAF5FD"), Random(blossom_colors[0])
    draw = ImageDraw.Draw(image)
    draw.ellipse((-400, 960, 2200, 1700), "#6DBB84")
    for branch_end in ((900, 420), (690, 520), (1110, 500)):
        draw.line(((900, 1040), (900, 780), branch_end), "#6B4A38", 44, "curve")
    for _ in range(420):
        center = (random.gauss(900, 170), random.gauss(440, 95))
        draw.circle(center, random.randint(16, 44), random.choice(blossom_colors))
    for _ in range(70):
        draw.circle((random.gauss(900, 260), random.uniform(1030, 1170)), 9, blossom_colors[0])
    return image.reduce(2)
