"""Parts that several illustrations share. `y` is the line that a part stands on."""

from dev.seed.illustrations.canvas import CORAL, DARK_TEAL, GREEN, INK, SKIN_TONES, WHITE, Canvas


def draw_person(canvas: Canvas, x: float, y: float, shirt_color: str, skin_index: int, hand_offset: float = 18) -> None:
    skin_color = SKIN_TONES[skin_index]
    for side in (-1, 1):
        canvas.draw_line([(x + side * 6, y - 40), (x + side * 7, y - 4)], INK, 9)
    for elbow, hand in (((x - 18, y - 56), (x - 18, y - 42)), ((x + 19, y - 58), (x + hand_offset, y - 42))):
        canvas.draw_line([elbow, hand], skin_color, 6)
        canvas.draw_line([((x + elbow[0]) / 2, y - 72), elbow], shirt_color, 8)
    canvas.draw_box(x - 13, y - 78, 26, 42, shirt_color, 9)
    canvas.draw_circle(x, y - 94, 12, INK)
    canvas.draw_ellipse(x + 1, y - 90, 10, 10, skin_color)


def draw_plant(canvas: Canvas, x: float, y: float) -> None:
    for offset, height, color in ((-12, 40, GREEN), (12, 44, GREEN), (0, 54, DARK_TEAL)):
        canvas.draw_line([(x, y - 20), (x + offset, y - height)], DARK_TEAL, 2)
        canvas.draw_ellipse(x + offset, y - height, 8, 15, color)
    canvas.draw_polygon([(x - 14, y - 22), (x + 14, y - 22), (x + 10, y), (x - 10, y)], CORAL)


def draw_tree(canvas: Canvas, x: float, y: float, radius: float, color: str) -> None:
    canvas.draw_circle(x, y - radius * 2, radius, color)
    canvas.draw_line([(x, y), (x, y - radius * 2)], INK, 4)
    canvas.draw_line([(x, y - radius * 1.4), (x + radius * 0.35, y - radius * 1.8)], INK, 3)


def draw_cloud(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_box(x - 34, y - 16, 68, 16, WHITE, 8)
    canvas.draw_circle(x - 8, y - 17, 14, WHITE)
    canvas.draw_circle(x + 12, y - 15, 10, WHITE)
