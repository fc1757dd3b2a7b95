from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

WIDTH = 480
HEIGHT = 300
# Pillow draws without anti-aliasing, so shapes are drawn large and the picture is then halved.
SCALE = 6

INK = "#1F3A4D"
SLATE = "#5B7C8F"
MIST = "#D5E3EA"
WHITE = "#FFFFFF"
TEAL = "#12A39A"
DARK_TEAL = "#007A74"
GREEN = "#5DBB7A"
YELLOW = "#FFC94D"
ORANGE = "#FF9248"
CORAL = "#F2685F"
BLUE = "#5A9BF0"
VIOLET = "#8F84EE"
WOOD = "#D9A066"
SKIN_TONES = ("#F5C9A6", "#C98E63", "#8A5A3C")

Point = tuple[float, float]


class Canvas:
    """Draws flat shapes in a coordinate system of WIDTH × HEIGHT units."""

    def __init__(self, top_color: str, bottom_color: str) -> None:
        gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
        self._image = gradient.resize((WIDTH * SCALE, HEIGHT * SCALE), Image.Resampling.NEAREST)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_box(self, x: float, y: float, width: float, height: float, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(_scale([(x, y), (x + width, y + height)]), radius * SCALE, color)

    def draw_ellipse(self, x: float, y: float, radius_x: float, radius_y: float, color: str) -> None:
        self._draw.ellipse(_scale([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)]), color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse(x, y, radius, radius, color)

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon(_scale(points), color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        self._draw.line(_scale(points), color, round(width * SCALE))
        for x, y in points:
            self.draw_circle(x, y, width / 2, color)

    def encode_jpeg(self) -> bytes:
        output = BytesIO()
        self._image.reduce(2).save(output, "JPEG", quality=95)
        return output.getvalue()


def _scale(points: Sequence[Point]) -> list[Point]:
    return [(x * SCALE, y * SCALE) for x, y in points]
