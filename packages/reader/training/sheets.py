"""Parts of whole pages, with what the finder should say of each cell: whether a line runs through it, and what kind."""

import math
from random import choice, gauss, randint, uniform
from typing import NamedTuple

import cv2
import numpy as np

from chance import chance, log_uniform, weighted
from drawings import drawing
from pages import braced, exercise, labelled, single, step, tick, worded
from problems import Author, problem
from scenes import Sample, Scene, corners_of, draw, points_of, rotation
from sentences import foreign_words, option
from styles import Hand, Style, Typeface, any_style
from typeset import Box, typeset

# src/lines.ts reads the finder's answer by the same numbers. Lengths are in digit heights.
FINDER_CELL = 4
AXIS = -0.45
WIDEST_GAP = 2.1
SIZE = np.array([256, 160])


class Line(NamedTuple):
    box: Box
    x: float
    y: float
    size: float
    handwritten: bool


def one_line(style: Style, kind: str, room: float) -> Box:
    while True:
        if kind == "words":
            box = foreign_words(style) if chance(0.06) else worded(style, max(13, min(70, int(room * 1.4))))
        elif kind == "options":
            box = option(style)
        elif kind == "working":
            box = step(style) if chance(0.4) else typeset(exercise(style, 30), style)
        elif kind == "tall":
            box = typeset(choice((Author().complex_fraction, Author().rational, Author().tall_fraction))(), style)
            box = labelled(box, style) if chance(0.4) else box
        else:
            box = single(style) if chance(0.5) else labelled(typeset(problem(30), style), style)
        if all(token != "\n" for token, _, _ in box.tokens):
            return box


def column(left: float, room: np.ndarray, style: Style, most: int, extra: Box) -> list[Line]:
    """Blocks of lines, from the top down. Drawings and braces go to `extra`."""
    lines: list[Line] = []
    y, hand, airy = uniform(-1.5, 2), Hand(), log_uniform(0.3, 4)
    while y < room[1] and len(lines) < most:
        kind = weighted({"words": 3, "options": 1.2, "working": 2, "exercises": 3, "tall": 0.8, "drawing": 1})
        own = hand if kind == "working" and chance(0.8) else style
        size = uniform(1, 1.6) if own is not style else weighted({1.0: 8, uniform(0.75, 1.7): 1})
        x = left + choice((0, 0, uniform(-1, 6)))
        if kind == "drawing":
            figure = drawing(own)
            extra.place(figure, x, y - figure.top)
            y += figure.bottom - figure.top + uniform(0.3, 2)
            continue
        gap, first = uniform(-0.1, 0.9) if own is hand else uniform(0.12, 1) * choice((1, 1, max(1, airy))), y
        for _ in range(randint(1, 4)):
            box = one_line(own, kind, room[0])
            y -= min(box.top, -1) * size
            lines.append(Line(box, x + own.vary(0.5), y, size, own.handwritten))
            y += (max(box.bottom, 0.25) + gap) * size
            if y > room[1] or len(lines) >= most:
                break
        if kind == "working" and chance(0.15):
            extra.place(braced(Box(top=first, bottom=y - gap), own), x - 1)
        elif kind == "working" and chance(0.25):
            extra.place(tick(), x + uniform(0, 6), y)
        y += uniform(0, airy)
    return lines


def cores_of(line: Line) -> list[np.ndarray]:
    """Each run of a line with no wide gap, as rows of x, top and bottom: how far the ink near x reaches."""
    points, starts = points_of(line.box)
    (left, top), (right, bottom) = (extreme.reduceat(points, starts[:-1]).T for extreme in (np.minimum, np.maximum))
    order = np.argsort(left)
    reached = np.maximum.accumulate(right[order])
    runs = []
    for run in np.split(order, np.flatnonzero(left[order][1:] - reached[:-1] > WIDEST_GAP) + 1):
        start, end = left[run].min() - 0.1, right[run].max() + 0.1
        x = np.linspace(start, end, 2 + int((end - start) / 1.5))[:, None]
        near = (left[run] < x + 1.5) & (right[run] > x - 1.5)
        reach = np.where(near, top[run], -1).min(1), np.where(near, bottom[run], 0).max(1)
        runs.append(np.column_stack([x, np.minimum(reach[0], -1), np.maximum(reach[1], 0)]))
    return runs


def sheet_sample() -> Sample:
    style = any_style(handwritten=0.28)
    # Writing that is far too small or too large only has to give its size away, for a second look.
    scale = log_uniform(*weighted({(5.5, 13): 7, (3.8, 30): 1.8, (1.3, 4): 1.2}))
    room, is_sparse = SIZE / scale, chance(0.4)
    most, extra = weighted({0: 1, 1: 5, 2: 2, 3: 1}) if is_sparse else 14, Box()
    lines = column(uniform(-4, 4), room, style, most, extra)
    reach = max((line.x + line.box.width * line.size for line in lines), default=0.0)
    if not is_sparse and reach < room[0] - 4:
        beside = column(reach + uniform(2.6, 8), room, style if chance(0.8) else Typeface(), most, extra)
        lines += beside
    whole = Box()
    for box, x, y, size, _ in lines:
        whole.marks += [(glyph, x + dx * size, y + dy * size, a * size, d * size) for glyph, dx, dy, a, d in box.marks]
    whole.marks += extra.marks or ([] if lines else drawing(style).marks)
    points, starts = points_of(whole)

    tilt = math.radians(weighted({0.0: 2, gauss(0, 2.5): 5, uniform(-24, 24): 1.5}))
    middle = (points.min(0) + points.max(0)) / 2 + np.random.normal(0, 0.1, 2) * room
    centre = middle if is_sparse or scale < 4 else room / 2
    curl, stretch = gauss(0, 0.0015) * chance(0.5), math.exp(gauss(0, 0.08))

    def seen(flat: np.ndarray) -> np.ndarray:
        x, y = (flat - centre).T
        return np.column_stack([x * stretch, y + curl * x * x]) @ rotation(tilt) * scale + SIZE / 2

    planes = np.zeros((5, *(SIZE[::-1] // 2)), np.float32)
    for line in lines:
        half = max(0.27, 2.3 / scale / line.size)
        for run in cores_of(line):
            edges = [np.column_stack([run[:, 0], np.full(len(run), AXIS + side)]) for side in (-half, half)]
            upper, lower = ((seen(edge * line.size + (line.x, line.y)) / 2 - 0.5) * 8 for edge in edges)
            for at in range(len(run) - 1):
                corners = np.array([upper[at], upper[at + 1], lower[at + 1], lower[at]]).astype(np.int32)
                above, below = AXIS - run[at : at + 2, 1].min(), run[at : at + 2, 2].max() - AXIS
                values = (1, *(np.array([above, below, 1]) * line.size * scale), line.handwritten)
                for plane, value in zip(planes, values, strict=True):
                    cv2.fillConvexPoly(plane, corners, float(value), cv2.LINE_8, 3)
    sums = np.stack([cv2.resize(plane, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA) for plane in planes])
    sums[1:] /= np.maximum(sums[0], 1e-3)

    placed = seen(points)
    low, high = placed.min(0), placed.max(0)
    frame = corners_of(np.zeros(2), SIZE)
    if is_sparse and chance(0.35):
        frame = corners_of(low - np.random.uniform(0, 1.5, 2) * scale, high + np.random.uniform(0, 1.5, 2) * scale)
    ink = draw(Scene(whole, points, starts, 0, [], points[:0], frame, tilt), placed, frame, SIZE, scale)
    return Sample(ink, scale, [*low, *high], tilt, [1] * bool(lines), sums)
