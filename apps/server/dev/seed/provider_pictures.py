"""Draws the photos of the seeded providers' work."""

from dev.seed.amenity_pictures import INK, Canvas, draw_backdrop


def draw_bathroom(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#CFE7E6", "#E9DDD0", 820)
    for x in range(0, 1800, 120):
        canvas.line((x, 0, x, 820), "#E4F3F2", 6)
        canvas.line((0, x % 840, 1800, x % 840), "#E4F3F2", 6)
    canvas.circle((900, 250), 170, "#F4FAFD", "#E0A030", 14)
    canvas.line(((900, 560), (900, 460), (970, 460), (970, 490)), INK, 20, "curve")
    canvas.pieslice((730, 440, 1070, 640), 0, 180, "#FFFFFF")
    canvas.rounded_rectangle((600, 630, 1200, 860), 20, "#B9835A")
    canvas.line((900, 630, 900, 860), "#966641", 8)
    canvas.rounded_rectangle((1110, 550, 1170, 630), 12, "#E2705F")
    canvas.ellipse((1090, 450, 1190, 560), "#4FA873")


def draw_copper_pipes(canvas: Canvas) -> None:
    draw_backdrop(canvas, "#F3E6D8", "#D9C8B6", 880)
    for x, y in ((800, 700), (1000, 780)):
        end_x = 0 if x < 900 else 1800
        canvas.line(((x, 520), (x, y), (end_x, y)), "#C9784A", 40, "curve")
        canvas.circle((x, 640), 40, "#C2372F" if x < 900 else "#2F8FD0")
    canvas.rounded_rectangle((700, 90, 1100, 560), 48, "#FFFFFF")
    canvas.rounded_rectangle((820, 380, 980, 450), 16, INK)
    canvas.circle((900, 240), 60, "#E6F0FC", INK, 10)
    canvas.line((900, 240, 930, 205), "#C2372F", 10)
