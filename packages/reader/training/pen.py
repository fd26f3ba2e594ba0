"""Pen shapes that can be redrawn a little differently each time."""

from collections import defaultdict
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from scipy.interpolate import CubicSpline

from glyphs import Trace, bank

BUMPS = np.array([(x, y) for x in (0.0, 0.3, 0.6) for y in (-1.0, -0.66, -0.33, 0.0, 0.35)])


class Shape(NamedTuple):
    """`points + bends @ noise` is the same symbol from a less steady hand."""

    points: np.ndarray
    ends: list[int]
    bends: np.ndarray


def smooth_bends(points: np.ndarray) -> np.ndarray:
    x, y = (points - points.mean(0)).T
    bumps = np.exp(-((points[:, None] - BUMPS) ** 2).sum(2) / 0.12)
    return np.column_stack([0.6 * bumps, 1.4 * x, y, 3 * x * y, 2 * x * x, 1.2 * y * y])


def spline_weights(knots: np.ndarray, corners: list[int]) -> np.ndarray:
    """The matrix that takes a stroke's knots to points along it."""
    blocks = []
    for start, end in zip(corners, corners[1:], strict=False):
        steps = np.linalg.norm(np.diff(knots[start : end + 1], axis=0), axis=1) ** 0.7
        times = np.concatenate([[0], np.cumsum(steps)])
        spline = CubicSpline(times, np.eye(len(knots))[start : end + 1], bc_type="natural")
        blocks.append(spline(np.linspace(0, times[-1], 3 * (end - start) + 3)))
    return np.concatenate(blocks)


def drawn_shape(description: str, hurried: bool) -> Shape:
    strokes = [stroke.split() for stroke in description.split("|")]
    knots = [np.array([point.rstrip("!").split(",") for point in stroke], float) * (0.1, -0.1) for stroke in strokes]
    curves, columns = [], []
    for stroke, points in zip(strokes, knots, strict=True):
        corners = [0, *(index for index, point in enumerate(stroke) if point.endswith("!")), len(stroke) - 1]
        weights = spline_weights(points, corners)
        if hurried:
            weights[1:-1] = (weights[:-2] + 2 * weights[1:-1] + weights[2:]) / 4
        curves.append(weights @ points)
        # Each knot moves a little, the loose ends more, and a stroke as a whole may miss the others.
        looseness = np.full(len(points), 0.45)
        looseness[[0, -1]] = 0.8
        looseness *= min(1.0, 3 * float(np.ptp(points, axis=0).max()))
        columns.append(np.column_stack([weights * looseness, np.full(len(weights), 0.7 * (len(strokes) > 1))]))
    own_bends = np.zeros((sum(map(len, columns)), sum(block.shape[1] for block in columns)))
    row = column = 0
    for block in columns:
        own_bends[row : row + block.shape[0], column : column + block.shape[1]] = block
        row, column = row + block.shape[0], column + block.shape[1]
    curve = np.concatenate(curves)
    return Shape(curve, np.cumsum(list(map(len, curves))).tolist(), np.hstack([own_bends, smooth_bends(curve)]))


def traced_shape(trace: Trace) -> Shape:
    points = trace.points.astype(float)
    return Shape(points, trace.ends, smooth_bends(points))


@cache
def drawn_shapes() -> dict[str, list[Shape]]:
    shapes: dict[str, list[Shape]] = defaultdict(list)
    for line in Path(__file__).with_name("strokes.txt").read_text(encoding="utf-8").splitlines():
        if not line.startswith("#"):
            shapes[line[0]] += [drawn_shape(line[2:], hurried) for hurried in (False, True)]
    return dict(shapes)


@cache
def traced_shapes() -> dict[str, list[Shape]]:
    shapes = defaultdict(list)
    for face in bank().hand_strokes:
        for character, trace in face.items():
            shapes[character].append(traced_shape(trace))
    return dict(shapes)
