"""Frames a page as a student would, and draws its ink as each of the two networks will see it."""

import math
from random import choice, gauss, randint, uniform
from typing import NamedTuple

import cv2
import numpy as np

import wording
from chance import chance, log_uniform, weighted
from markup import BLANK, END, LABEL, LABEL_END, RAISE, TOKEN_IDS, UNKNOWN
from pages import doodle, exercise, page, ring, tick
from styles import Hand, Style, any_style
from typeset import Box, text, typeset

# src/locate.ts and src/looks.ts frame real pictures by the same three numbers.
LOCATOR_AREA = 40_000
DIGIT_HEIGHT = 16
RECOGNISER_AREA = 68_000

CELL = 8
OUTSIDE = 255  # marks the pixels beyond the picture's edge
SUPERSAMPLING = 3
SUBPIXEL_BITS = 3


class Scene(NamedTuple):
    """All in digit heights, with the text level."""

    whole: Box  # the problem's marks, then the clutter's
    points: np.ndarray
    starts: np.ndarray  # where each mark begins in `points`
    own_marks: int
    tokens: list[int]
    places: np.ndarray
    frame: np.ndarray  # the picture's four corners
    tilt: float
    handwritten: bool = False


class Sample(NamedTuple):
    ink: np.ndarray
    digit_height: float
    bounds: list[float]  # left, top, right and bottom of the problem, in pixels
    angle: float
    tokens: list[int]
    places: np.ndarray  # of the tokens; for the locator, the box of each glyph; for the finder, its cells
    turns: int = 0
    handwritten: bool = False


def rotation(angle: float) -> np.ndarray:
    """Turns row vectors clockwise on the screen."""
    return np.array([[math.cos(angle), math.sin(angle)], [-math.sin(angle), math.cos(angle)]])


def corners_of(low: np.ndarray, high: np.ndarray) -> np.ndarray:
    return np.array([low, (high[0], low[1]), high, (low[0], high[1])])


def points_of(box: Box) -> tuple[np.ndarray, np.ndarray]:
    counts = [len(mark[0].points) for mark in box.marks]
    moves = np.repeat(np.array([mark[1:] for mark in box.marks]), counts, axis=0)
    points = np.concatenate([mark[0].points for mark in box.marks]) * moves[:, 2:] + moves[:, :2]
    return points, np.cumsum([0, *counts])


def margins(size: np.ndarray) -> np.ndarray:
    """Left, top, right and bottom."""
    kind = weighted({"flush": 2, "tight": 3.2, "near": 5, "loose": 3})
    if kind != "loose":
        return np.random.uniform(*{"flush": (-0.05, 0.08), "tight": (-0.03, 0.4), "near": (0.15, 2)}[kind], 4)
    width = max(size[0] * log_uniform(1.05, 3), size[1] * 1.3)
    room = np.maximum([width - size[0], width * choice((0.3, 0.56, 0.75, 1.33)) - size[1]], 0.6)
    before = room * np.random.uniform(0.15, 0.85, 2)
    return np.concatenate([before, room - before])


def add_clutter(whole: Box, style: Style, room: np.ndarray) -> None:
    """Slivers of the neighbouring lines and columns, an underline or a ring, and stray marks."""
    top, bottom, width = whole.top, whole.bottom, whole.width
    extra = Box()
    if chance(0.32):
        for side in (side for side in (1, 3) if chance(0.7)):
            gap = uniform(0.05, 1.1)
            room[side] = gap + uniform(0.08, 0.6)
            hand = Hand() if side == 3 and chance(0.15) else style
            line = (
                typeset(exercise(hand, 24), hand) if chance(0.6) else text(wording.sentence(2 + int(width / 5)), hand)
            )
            y = top - gap - max(0.0, line.bottom - 0.3) if side == 1 else bottom + gap - min(line.top + 0.3, -1)
            extra.place(line, choice((0, uniform(-3, 3))), y)
    if chance(0.05):
        side, gap, line = choice((0, 2)), uniform(1.6, 3) + style.sign_gap, typeset(exercise(style, 12), style)
        room[side] = gap + uniform(0.15, 0.6)
        extra.place(line, width + gap if side else -gap - line.width, uniform(-0.5, 0.5))
    elif chance(0.1) and style.handwritten:
        # The very edge of whatever stands next to it.
        side, gap, line = choice((0, 2)), uniform(0.05, 0.7), typeset(exercise(style, 6), style)
        room[side] = gap + uniform(0.08, 0.22)
        extra.place(line, width + gap if side else -gap - line.width + style.tracking, uniform(-0.6, 0.6))
    elif chance(0.025) and not style.handwritten and bottom < 2:
        gap, line = uniform(0.2, 0.9), text(wording.word() + choice("::,;"), style)
        room[0] = gap + uniform(0.1, 0.5)
        extra.place(line, -gap - line.width)
    if chance(0.025):
        pad = uniform(0.3, 0.9)
        edges = [(-pad, bottom + pad), (width + pad, bottom + pad), (width + pad, top - pad), (-pad, top - pad)]
        extra.draw(style.line(choice((edges[:2], edges[2:], [*edges, edges[0]]))))
    elif chance(0.008):
        extra.place(ring(style, width / 2, (top + bottom) / 2, width * 0.6 + 0.6, (bottom - top) * 0.8 + 0.4), 0)
    if chance(0.04):
        extra.place(tick(), uniform(0, width), uniform(0.5, 4))
    for _ in range(weighted({0: 16, 1: 3, 3: 1})):
        size = log_uniform(0.04, 1.2)
        y = choice((top - size - uniform(0.35, 2.5), bottom + uniform(0.35, 2.5)))
        extra.place(doodle(size), uniform(-2, width + 2), y)
    whole.marks += extra.marks


def bend(points: np.ndarray, box: Box, style: Style) -> np.ndarray:
    """A wandering baseline, a curved page and a camera that is not square on."""
    span = max(box.width, 4.0)
    centred = points - (box.width / 2, (box.top + box.bottom) / 2)
    x, y = centred.T
    y += style.vary(0.09) * np.sin(x * uniform(0.3, 1) + uniform(0, 7))
    if chance(0.55):
        y += gauss(0, 0.05) * x * x / span
        x += gauss(0, 0.06) * y
        centred /= np.maximum(0.6, 1 + (gauss(0, 0.14) * x + gauss(0, 0.14) * y) / max(span, box.bottom - box.top))[
            :, None
        ]
    x *= math.exp(gauss(0, 0.07))
    return centred


def cut_ending(tokens: list[str], room: np.ndarray, seen: np.ndarray, last_mark: np.ndarray) -> None:
    """Now and then, lets the picture's edge cut through the last symbol."""
    if last_mark[:, 0].max() < seen[:, 0].max():
        return
    if "".join(tokens).endswith(("=", "=" + BLANK)) and chance(0.3):
        room[2] = -uniform(0, 0.55) * np.ptp(last_mark[:, 0])
    elif tokens[-1].isalnum() and chance(0.012):
        room[2], tokens[-1] = -uniform(0.45, 0.7) * np.ptp(last_mark[:, 0]), UNKNOWN


def cut_label(tokens: list[str], places: np.ndarray, room: np.ndarray, seen: np.ndarray, tilt: float) -> list[int]:
    """Now and then, lets it cut through the problem's number. Gives the indices of the tokens that are still seen."""
    every = list(range(len(tokens)))
    if tokens[0] != LABEL or LABEL in tokens[1:] or abs(tilt) > 0.1 or chance(0.88):
        return every
    across = (places @ rotation(tilt))[:, 0] - seen[:, 0].min()
    room[0] = -uniform(0, 1) * max(0.0, 2 * across[0] - 0.35)
    places[0, 0] -= room[0] / 2
    return [at for at in every if not (0 < at < tokens.index(LABEL_END) and across[at] < -room[0])]


def compose(handwritten: float) -> Scene:
    style = any_style(handwritten)
    box = page(style)
    own_marks = len(box.marks)
    room = margins(np.array([box.width, box.bottom - box.top]))
    add_clutter(box, style, room)
    tokens = [token for token, _, _ in box.tokens]
    points, starts = points_of(box)
    bent = bend(np.concatenate([points, np.array([place for _, *place in box.tokens]).reshape(-1, 2)]), box, style)
    points, places = bent[: len(points)], bent[len(points) :]

    tilt = math.radians(weighted({0.0: 2, gauss(0, 2): 5, uniform(-25, 25): 2.5}))
    if room.max() < 0.1 and chance(0.8):
        tilt = 0.0
    elif len(box.marks) > own_marks + 3:
        tilt = max(-0.7, min(0.7, tilt * box.width)) / max(box.width, 1)
    seen = points[: starts[own_marks]] @ rotation(tilt)
    if len(tokens) > 3:
        cut_ending(tokens, room, seen, seen[starts[own_marks - 1] :])
        kept = cut_label(tokens, places, room, seen, tilt)
        tokens, places = [tokens[at] for at in kept], places[kept]
    frame = corners_of(seen.min(0) - room[:2], seen.max(0) + room[2:]) @ rotation(-tilt)
    ids = [TOKEN_IDS[token] for token in tokens]
    return Scene(box, points, starts, own_marks, ids, places, frame, tilt, style.handwritten)


def shaken(ink: np.ndarray, length: float) -> np.ndarray:
    """Smeared by a camera that moved, mostly sideways."""
    reach = np.array([length / 2, 0]) @ rotation(gauss(0, 0.15) if chance(0.6) else uniform(0, math.pi))
    middle = math.ceil(length / 2) + 1
    path = np.zeros((2 * middle + 1, 2 * middle + 1), np.float32)
    for x, y in np.round(middle + np.linspace(-reach, reach, 24)).astype(int):
        path[y, x] += 1 / 24
    return cv2.filter2D(ink, -1, path)


def draw(scene: Scene, points: np.ndarray, frame: np.ndarray, size: np.ndarray, scale: float) -> np.ndarray:
    width, height = np.maximum(size, 8).astype(int).tolist()
    canvas = np.zeros((height * SUPERSAMPLING, width * SUPERSAMPLING), np.uint8)
    fixed = ((points * SUPERSAMPLING - 0.5) * 2**SUBPIXEL_BITS).astype(np.int32)
    for (glyph, *_), start in zip(scene.whole.marks, scene.starts.tolist(), strict=False):
        parts = [fixed[start + begin : start + end] for begin, end in zip([0, *glyph.ends], glyph.ends, strict=False)]
        if not glyph.pen:
            cv2.fillPoly(canvas, parts, 254, cv2.LINE_8, SUBPIXEL_BITS)
            continue
        thickness = max(1, round(glyph.pen * scale * SUPERSAMPLING - 0.4))
        for part in parts:
            # Dots are pressed harder than strokes, or a fine pen's would vanish.
            is_dot = len(part) < 16 and np.abs(part - part[0]).max() < 0.12 * scale * SUPERSAMPLING * 2**SUBPIXEL_BITS
            cv2.polylines(canvas, [part], False, randint(190, 254), thickness + is_dot, cv2.LINE_8, SUBPIXEL_BITS)
    is_printed = not scene.whole.marks[0][0].pen
    if is_printed and scale > 13 and chance(0.35):
        canvas = choice((cv2.erode, cv2.erode, cv2.dilate))(canvas, np.ones((2, 2), np.uint8))
    ink = cv2.resize(canvas, (width, height), interpolation=cv2.INTER_AREA)
    if scale > 11 and chance(0.3 if is_printed else 0.22):
        is_plain = is_printed and TOKEN_IDS[RAISE] not in scene.tokens
        shrink = uniform(8 - 1.2 * is_plain, 16) / scale
        small = cv2.resize(
            canvas, (max(2, int(width * shrink)), max(2, int(height * shrink))), interpolation=cv2.INTER_AREA
        )
        if shrink * scale > 12 and chance(0.25):
            small = (small > small.max() * 0.3).astype(np.uint8) * 254
        if chance(0.4):
            small = cv2.imdecode(cv2.imencode(".jpg", small, [cv2.IMWRITE_JPEG_QUALITY, randint(35, 85)])[1], 0)
        ink = np.minimum(cv2.resize(small, (width, height), interpolation=cv2.INTER_CUBIC), 254)
    if chance(0.06):
        ink = shaken(ink, scale * uniform(0.12, 0.55))
    inside = np.zeros_like(ink)
    cv2.fillConvexPoly(inside, np.round(frame).astype(np.int32), 1)
    ink[inside == 0] = OUTSIDE
    return ink


def recogniser_sample(handwritten: float) -> Sample:
    """The problem cut out, levelled and scaled, as well as the locator would have."""
    scene = compose(handwritten)
    upside_down = chance(0.012)
    error = math.radians(gauss(0, 1.3) if chance(0.8) else gauss(0, 4)) * min(1, 11 / max(scene.whole.width, 1))
    # The reader does not turn a picture that is nearly level.
    error = scene.tilt if abs(scene.tilt) < 0.02 and chance(0.7) else error
    turn = rotation(error + math.pi * upside_down)
    points, frame = scene.points @ turn, scene.frame @ turn
    own = points[: scene.starts[scene.own_marks]]
    room = np.random.uniform((0.4, 0.2), (2, 1.2) if chance(0.93) else (4, 2.5), (2, 2))
    low, high = np.maximum(own.min(0) - room[0], frame.min(0)), np.minimum(own.max(0) + room[1], frame.max(0))
    scale = DIGIT_HEIGHT * math.exp(gauss(0.14, 0.14))
    scale = min(scale, math.sqrt(RECOGNISER_AREA * uniform(0.75, 1.1) / np.prod(high - low)), 1020 / (high - low)[0])
    ink = draw(scene, (points - low) * scale, (frame - low) * scale, (high - low) * scale, scale)
    bounds = ((np.array([own.min(0), own.max(0)]) - low) * scale).flatten().tolist()
    tokens, places = ([], scene.places[:0]) if upside_down else (scene.tokens, (scene.places @ turn - low) * scale)
    places = np.vstack([places, (np.nan, np.nan)])
    return Sample(ink, scale, bounds, error, [*tokens, TOKEN_IDS[END]], places, handwritten=scene.handwritten)


def locator_sample() -> Sample:
    """The whole picture, shrunk, and sometimes on its side or upside down."""
    scene = compose(handwritten=0.47)
    turns = weighted({0: 76, 1: 8, 2: 8, 3: 8})
    turn = rotation(scene.tilt + turns * math.pi / 2)
    points, frame = scene.points @ turn, scene.frame @ turn
    low, size = frame.min(0), np.ptp(frame, axis=0)
    scale = math.sqrt(LOCATOR_AREA * uniform(0.75, 1.1) / np.prod(size))
    points = (points - low) * scale
    ink = draw(scene, points, (frame - low) * scale, size * scale, scale)
    own, starts = points[: scene.starts[scene.own_marks]], scene.starts[: scene.own_marks]
    boxes = np.hstack([np.minimum.reduceat(own, starts), np.maximum.reduceat(own, starts)])
    bounds = [*own.min(0), *own.max(0)]
    return Sample(ink, scale, bounds, scene.tilt, scene.tokens, boxes if scene.tokens else boxes[:0], turns)
