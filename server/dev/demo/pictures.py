"""Draws the demo photos and avatars. Subjects are centered, since an avatar is a square crop."""

import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = SIZE = (1600, 1200)
# ImageDraw does not antialias, so a picture is drawn larger than it is saved.
OUTPUT_SIZE = (1200, 900)

GO_POSITION = [
    "...........",
    "....o...o..",
    ".x.o..x....",
    "..xoo..xo..",
    "..xxo.oxoo.",
    ".xooxx..xo.",
    "..xo..x.xo.",
    "...xoo...x.",
    ".o..x..o...",
]
BRANCHES = [
    [(-40, 820), (380, 640), (800, 560), (1200, 380), (1640, 300)],
    [(380, 640), (560, 400), (760, 220)],
    [(800, 560), (1060, 700), (1340, 760)],
    [(1200, 380), (1260, 160)],
]


def draw_gradient(top: str, middle: str, bottom: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L"), top, bottom, middle).resize(SIZE)


def draw_wood(top: str, middle: str, bottom: str) -> Image.Image:
    image = draw_gradient(top, middle, bottom)
    canvas, random = ImageDraw.Draw(image, "RGBA"), Random(1)
    for y in random.sample(range(-40, HEIGHT), 150):
        canvas.line(
            [(0, y), (WIDTH, y + random.randint(20, 50))], "#4a2a0a12", random.randint(2, 7)
        )
    return image


def paste_sphere(
    image: Image.Image, center: tuple[int, int], radius: int, colors: tuple[str, str]
) -> None:
    """`colors` are the highlight and the shade."""
    x, y = center
    canvas = ImageDraw.Draw(image, "RGBA")
    for spread in range(-6, 10, 2):
        canvas.circle((x + 8, y + 11), radius + spread, "#00000012")
    size = (radius * 2, radius * 2)
    lighting = Image.radial_gradient("L").crop((75, 70, 245, 240)).resize(size)
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).circle((radius, radius), radius - 1, 255)
    image.paste(
        ImageOps.colorize(lighting, *colors, whitepoint=170), (x - radius, y - radius), mask
    )


def draw_go_board() -> Image.Image:
    image = draw_wood("#efc887", "#e2b26a", "#cf9a4f")
    canvas, spacing, margin = ImageDraw.Draw(image), 138, 48
    for offset in range(margin, WIDTH, spacing):
        canvas.line([(offset, 0), (offset, HEIGHT)], "#5b3d16", 4)
        canvas.line([(0, offset), (WIDTH, offset)], "#5b3d16", 4)
    stone_colors = {"x": ("#53565e", "#000000"), "o": ("#ffffff", "#cbc5b6")}
    for row_index, row in enumerate(GO_POSITION):
        for column_index, stone in enumerate(row):
            if stone in stone_colors:
                center = (margin + column_index * spacing, margin + row_index * spacing)
                paste_sphere(image, center, 66, stone_colors[stone])
    return image.rotate(7, Image.Resampling.BILINEAR).crop((120, 90, 1480, 1110))


def draw_mountain() -> Image.Image:
    image = draw_gradient("#4b4a9e", "#f7a99a", "#fff0b0")
    canvas, horizon, random = ImageDraw.Draw(image, "RGBA"), 820, Random(2)
    for radius in range(90, 240, 6):
        canvas.circle((1160, 400), radius, "#fff3d008")
    canvas.circle((1160, 400), 85, "#fff6dc")
    canvas.polygon(
        [(60, horizon), (420, 640), (720, 350), (880, 350), (1180, 640), (1540, horizon)], "#3f4685"
    )
    snow_line = [
        (1004, 470),
        (920, 450),
        (870, 520),
        (800, 455),
        (730, 525),
        (685, 450),
        (596, 470),
    ]
    canvas.polygon([(720, 350), (880, 350), *snow_line], "#fdf1f3")
    hills = [
        (x, 770 + 24 * math.sin(x / 130) + 9 * math.sin(x / 47)) for x in range(0, WIDTH + 1, 8)
    ]
    canvas.polygon([(0, horizon), *hills, (WIDTH, horizon)], "#252b5c")
    reflection = ImageOps.flip(image.crop((0, 200, WIDTH, horizon))).resize(
        (WIDTH, HEIGHT - horizon)
    )
    image.paste(reflection.filter(ImageFilter.BoxBlur((18, 3))), (0, horizon))
    canvas.rectangle((0, horizon, WIDTH, HEIGHT), "#2f3a8060")
    for y in random.sample(range(horizon, HEIGHT), 45):
        x = random.randrange(WIDTH)
        canvas.line([(x - 90, y), (x + 90, y)], "#ffffff28", 3)
    return image


def draw_flower(canvas: ImageDraw.ImageDraw, x: float, y: float, random: Random) -> None:
    radius, rotation = random.uniform(20, 31), random.random()
    color = random.choice(["#fff0f5", "#ffdde9", "#ffc9dc"])
    for petal_index in range(5):
        angle = rotation + petal_index * math.tau / 5
        center = (x + 1.2 * radius * math.cos(angle), y + 1.2 * radius * math.sin(angle))
        canvas.circle(center, radius, color, "#f5b0c8", 2)
        canvas.line([(x, y), center], "#ec7fa5", 3)
    canvas.circle((x, y), radius / 2.6, "#d94f82")


def draw_blossoms() -> Image.Image:
    image = draw_gradient("#5fa8ec", "#a9d4f7", "#eaf3fc")
    canvas, random = ImageDraw.Draw(image, "RGBA"), Random(3)
    for x in range(0, WIDTH, 30):
        canvas.circle((x, random.randint(980, HEIGHT)), random.randint(40, 110), "#ffc4d990")
    image.paste(image.filter(ImageFilter.BoxBlur(16)))
    for branch in BRANCHES:
        canvas.line(branch, "#54382e", 6 * len(branch), "curve")
    for x, y in [point for branch in BRANCHES for point in branch[1:]]:
        for _ in range(8):
            draw_flower(
                canvas, x + random.uniform(-170, 130), y + random.uniform(-100, 100), random
            )
    return image


def draw_tea() -> Image.Image:
    image = draw_wood("#7a4b30", "#633a25", "#4a2a1b")
    canvas = ImageDraw.Draw(image)
    paste_sphere(image, (520, 470), 290, ("#fffaf0", "#d9cdb8"))
    paste_sphere(image, (520, 470), 228, ("#b7d266", "#62922c"))
    canvas.rounded_rectangle((860, 380, 1380, 1060), 70, "#22385c", "#35507d", 14)
    dumpling_colors = [("#ffd6e2", "#ee8fae"), ("#ffffff", "#e0d6c2"), ("#cfe6a0", "#83ad55")]
    for x in (1030, 1210):
        canvas.line([(x, 500), (x, 1130)], "#dfbd85", 14)
        for index, colors in enumerate(dumpling_colors):
            paste_sphere(image, (x, 550 + index * 140), 76, colors)
    return image


def draw_cat() -> Image.Image:
    image = draw_gradient("#fde29a", "#f9d276", "#f3bd55")
    canvas, fur_color, center = ImageDraw.Draw(image), "#2b2d36", WIDTH // 2
    canvas.ellipse((470, 780, 1130, 1600), fur_color)
    canvas.ellipse((690, 940, 910, 1400), "#faf6ee")
    canvas.ellipse((440, 330, 1160, 930), fur_color)
    for side in (-1, 1):
        ear = [(center + side * 345, 560), (center + side * 320, 170), (center + side * 70, 360)]
        canvas.polygon(ear, fur_color)
        eye_x = center + side * 150
        canvas.circle((eye_x, 600), 68, "#dbe665")
        canvas.ellipse((eye_x - 20, 545, eye_x + 20, 655), fur_color)
        for y in (700, 770, 840):
            canvas.line([(center + side * 130, 760), (center + side * 440, y)], "#faf6ee", 6)
    canvas.polygon([(760, 700), (840, 700), (center, 750)], "#f29db1")
    return image


DRAWING_BY_NAME = {
    "blossoms": draw_blossoms,
    "cat": draw_cat,
    "go-board": draw_go_board,
    "mountain": draw_mountain,
    "tea": draw_tea,
}


@cache
def encode_picture(name: str) -> bytes:
    output = BytesIO()
    DRAWING_BY_NAME[name]().resize(OUTPUT_SIZE).save(output, "JPEG", quality=92)
    return output.getvalue()


def open_picture(name: str) -> BytesIO:
    return BytesIO(encode_picture(name))
