import math

from dev.seed.illustrations.canvas import (
    BLUE,
    CORAL,
    DARK_TEAL,
    INK,
    MIST,
    ORANGE,
    SLATE,
    TEAL,
    WHITE,
    WOOD,
    YELLOW,
    Canvas,
)
from dev.seed.illustrations.figures import draw_person, draw_plant


def draw_robot_arm() -> Canvas:
    canvas = Canvas("#FFE9A8", "#FFD3A8")
    for x in (60, 330):
        canvas.draw_box(x, 44, 90, 70, "#FFFFFF77", 8)
    canvas.draw_box(0, 246, 480, 54, "#F5BE8B")
    canvas.draw_box(226, 222, 270, 18, INK, 9)
    for x in range(238, 480, 24):
        canvas.draw_circle(x, 231, 4, MIST)
    for x in (256, 420):
        canvas.draw_box(x, 240, 8, 20, SLATE)
    for x, y, color in ((279, 160, CORAL), (344, 190, BLUE), (410, 190, WHITE)):
        canvas.draw_box(x, y, 32, 32, color, 4)
    joints = [(176, 214), (158, 128), (246, 78), (295, 126)]
    for index, width in enumerate((26, 21, 15)):
        canvas.draw_line(joints[index : index + 2], TEAL, width)
    canvas.draw_line([(276, 170), (272, 148), (295, 132), (318, 148), (314, 170)], INK, 6)
    canvas.draw_box(146, 216, 60, 36, DARK_TEAL, 8)
    canvas.draw_box(132, 246, 88, 14, INK, 5)
    for index, (x, y) in enumerate(joints):
        canvas.draw_circle(x, y, 19 - index * 2.5, INK)
        canvas.draw_circle(x, y, 8 - index, WHITE)
    draw_person(canvas, 72, 268, BLUE, 1, hand_offset=32)
    canvas.draw_box(96, 208, 20, 26, INK, 3)
    return canvas


def draw_circuit() -> Canvas:
    canvas = Canvas("#C9F1E4", "#BFE6F5")
    for x in range(0, 480, 20):
        for y in range(0, 300, 20):
            canvas.draw_circle(x + 10, y + 10, 1, "#1F3A4D22")
    canvas.draw_line([(216, 90), (120, 90), (120, 230), (360, 230), (360, 90), (284, 90)], INK, 5)
    canvas.draw_line([(216, 90), (284, 90)], CORAL, 6)
    for x in (216, 284):
        canvas.draw_circle(x, 90, 8, INK)
    canvas.draw_box(111, 118, 18, 10, SLATE, 3)
    canvas.draw_box(99, 126, 42, 70, DARK_TEAL, 7)
    canvas.draw_line([(112, 146), (128, 146), (120, 146), (120, 138), (120, 154)], WHITE, 3)
    canvas.draw_line([(112, 178), (128, 178)], WHITE, 3)
    canvas.draw_box(200, 217, 80, 26, "#F3D9B1", 12)
    for x, color in ((216, CORAL), (232, INK), (248, ORANGE)):
        canvas.draw_box(x, 217, 8, 26, color)
    canvas.draw_circle(360, 156, 44, "#FFC94D55")
    canvas.draw_box(349, 172, 22, 24, SLATE, 5)
    canvas.draw_circle(360, 154, 27, YELLOW)
    canvas.draw_line([(350, 150), (355, 160), (360, 150), (365, 160), (370, 150)], WHITE, 3)
    return canvas


def draw_waveform() -> Canvas:
    canvas = Canvas("#DAD5FF", "#F3D9F5")
    canvas.draw_box(0, 240, 480, 60, WOOD)
    canvas.draw_box(100, 66, 280, 180, WHITE, 14)
    canvas.draw_box(116, 82, 184, 148, INK, 8)
    for offset in range(1, 6):
        canvas.draw_line([(116 + offset * 30.6, 84), (116 + offset * 30.6, 228)], "#35566B", 1)
        canvas.draw_line([(118, 82 + offset * 24.6), (298, 82 + offset * 24.6)], "#35566B", 1)
    canvas.draw_line([(124 + x, 156 - 46 * math.sin(x / 13.4)) for x in range(0, 169, 2)], "#5FE8D8", 4)
    for y, color in ((108, CORAL), (156, YELLOW), (204, TEAL)):
        canvas.draw_circle(340, y, 17, color)
        canvas.draw_line([(340, y), (348, y - 9)], WHITE, 3)
    draw_plant(canvas, 52, 250)
    return canvas
