from dev.seed.illustrations.canvas import (
    BLUE,
    CORAL,
    DARK_TEAL,
    GREEN,
    INK,
    MIST,
    ORANGE,
    SLATE,
    TEAL,
    VIOLET,
    WHITE,
    WOOD,
    YELLOW,
    Canvas,
)
from dev.seed.illustrations.figures import draw_cloud, draw_person, draw_plant, draw_tree


def draw_job_fair() -> Canvas:
    canvas = Canvas("#BFE0FF", "#DAD5FF")
    canvas.draw_box(0, 232, 480, 68, "#F4F1FF")
    for x, color in ((36, CORAL), (180, TEAL), (324, VIOLET)):
        canvas.draw_box(x + 4, 96, 112, 138, "#FFFFFFAA")
        canvas.draw_box(x + 70, 128, 34, 42, color, 4)
        canvas.draw_circle(x + 87, 143, 8, WHITE)
        canvas.draw_box(x + 77, 157, 20, 4, WHITE, 2)
        draw_person(canvas, x + 38, 236, color, x // 144)
        canvas.draw_box(x + 2, 192, 116, 46, WHITE, 3)
        canvas.draw_box(x - 2, 188, 124, 8, color, 4)
        for index in range(5):
            stripe_color = WHITE if index % 2 else color
            canvas.draw_box(x + index * 24, 80, 24, 22, stripe_color)
            canvas.draw_circle(x + index * 24 + 12, 102, 12, stripe_color)
    for index in range(16):
        x, y = index * 30 + 4, 46 - (index - 7.5) ** 2 * 0.45
        canvas.draw_polygon([(x, y), (x + 22, y), (x + 11, y + 19)], (YELLOW, WHITE, CORAL, TEAL)[index % 4])
    draw_person(canvas, 160, 268, YELLOW, 2, hand_offset=34)
    draw_person(canvas, 306, 272, BLUE, 0, hand_offset=32)
    return canvas


def draw_library() -> Canvas:
    canvas = Canvas("#FFE3E0", "#FFEFD6")
    canvas.draw_box(0, 250, 480, 50, "#F6D2B8")
    canvas.draw_box(132, 48, 190, 206, WOOD, 6)
    colors = (TEAL, YELLOW, CORAL, INK, BLUE, WHITE, VIOLET)
    for row in range(3):
        shelf_y = 112 + row * 65
        canvas.draw_box(141, shelf_y - 55, 172, 55, "#B57C46", 2)
        for column in range(10 - row % 2 * 2):
            height = 36 + (column * 5 + row * 3) % 4 * 4
            canvas.draw_box(146 + column * 16, shelf_y - height, 14, height, colors[(column + row * 2) % 7], 2)
            canvas.draw_box(149 + column * 16, shelf_y - height + 7, 8, 3, "#FFFFFF88", 1)
    canvas.draw_polygon([(396, 112), (424, 112), (462, 252), (358, 252)], "#FFFFFF66")
    canvas.draw_line([(410, 110), (410, 254)], INK, 4)
    canvas.draw_polygon([(398, 80), (422, 80), (434, 112), (386, 112)], TEAL)
    canvas.draw_box(394, 252, 32, 6, INK, 3)
    draw_person(canvas, 348, 270, DARK_TEAL, 1, hand_offset=30)
    canvas.draw_box(368, 208, 20, 26, CORAL, 2)
    draw_plant(canvas, 86, 260)
    return canvas


def draw_bicycle() -> Canvas:
    canvas = _draw_park()
    for x in (180, 300):
        canvas.draw_circle(x, 214, 41, INK)
        canvas.draw_circle(x, 214, 35, "#E9F8F1")
        for dx, dy in ((35, 0), (0, 35), (25, 25), (25, -25)):
            canvas.draw_line([(x - dx, 214 - dy), (x + dx, 214 + dy)], MIST, 1.5)
    canvas.draw_line([(232, 214), (180, 214), (214, 158), (282, 158), (232, 214), (209, 144)], CORAL, 7)
    canvas.draw_line([(300, 214), (276, 138)], CORAL, 7)
    canvas.draw_line([(276, 138), (270, 128), (254, 126)], INK, 5)
    canvas.draw_line([(196, 140), (220, 140)], INK, 8)
    canvas.draw_circle(232, 214, 10, SLATE)
    canvas.draw_box(286, 128, 36, 26, WOOD, 6)
    return canvas


def draw_garden() -> Canvas:
    canvas = _draw_park()
    draw_person(canvas, 240, 252, BLUE, 2, hand_offset=32)
    for bed_x in (84, 276):
        for index in range(4):
            x, y = bed_x + 18 + index * 28, 176 + index % 2 * 14
            canvas.draw_line([(x, 230), (x, y)], DARK_TEAL, 3)
            canvas.draw_ellipse(x + 7, y + 24, 7, 4, DARK_TEAL)
            for dx, dy in ((-7, 0), (7, 0), (0, -7), (0, 7)):
                canvas.draw_circle(x + dx, y + dy, 6, (CORAL, WHITE, VIOLET, ORANGE)[index])
            canvas.draw_circle(x, y, 5, YELLOW)
        for plank_y in (226, 244):
            canvas.draw_box(bed_x, plank_y, 120, 16, WOOD, 3)
    return canvas


def draw_lunch() -> Canvas:
    canvas = Canvas("#BDEFE6", "#D5F2D2")
    canvas.draw_circle(244, 156, 104, "#00000012")
    canvas.draw_circle(240, 150, 104, WHITE)
    canvas.draw_circle(240, 150, 82, "#EEF3F5")
    canvas.draw_ellipse(212, 142, 44, 52, "#FFF7E0")
    canvas.draw_ellipse(264, 164, 46, 48, ORANGE)
    for x, y in ((250, 146), (278, 156), (256, 180), (280, 184)):
        canvas.draw_box(x - 9, y - 8, 18, 16, YELLOW, 5)
    for x, y in ((246, 96), (264, 100), (256, 112), (276, 114)):
        canvas.draw_circle(x, y, 11, GREEN)
    for x, y in ((200, 198), (220, 210)):
        canvas.draw_circle(x, y, 10, CORAL)
    canvas.draw_box(76, 72, 48, 156, WHITE, 6)
    canvas.draw_line([(100, 122), (100, 212)], SLATE, 7)
    canvas.draw_line([(90, 90), (90, 116), (100, 124), (100, 90), (100, 124), (110, 116), (110, 90)], SLATE, 4)
    canvas.draw_line([(370, 150), (370, 212)], SLATE, 7)
    canvas.draw_box(366, 88, 14, 70, SLATE, 7)
    canvas.draw_circle(424, 68, 30, WHITE)
    canvas.draw_circle(424, 68, 23, BLUE)
    return canvas


def _draw_park() -> Canvas:
    canvas = Canvas("#B9E6F8", "#F0FAE6")
    canvas.draw_circle(372, 72, 28, YELLOW)
    draw_cloud(canvas, 130, 80)
    draw_cloud(canvas, 332, 100)
    canvas.draw_ellipse(90, 270, 240, 100, "#BDE7BE")
    canvas.draw_ellipse(420, 280, 240, 96, "#9FDBA9")
    canvas.draw_box(0, 250, 480, 50, "#7FCB93")
    draw_tree(canvas, 46, 250, 36, TEAL)
    draw_tree(canvas, 440, 252, 30, GREEN)
    return canvas
