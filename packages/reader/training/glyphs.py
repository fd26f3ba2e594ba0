"""Shapes to draw with. Lengths are in digit heights, from the baseline, with y pointing down."""

import pickle
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

import numpy as np

from markup import CACHE

BANK = CACHE / "glyphs.pickle"
HAN_IN_EXERCISES = "解原式计算方程化简求值组不等下列各题分因得当时"


class Trace(NamedTuple):
    points: np.ndarray
    ends: list[int]  # where each contour or stroke ends in `points`
    advance: float


type Face = dict[str, Trace]


class Family(NamedTuple):
    upright: Face
    italic: Face
    weight: float


class Bank(NamedTuple):
    printed: list[Family]
    hand_outlines: list[Family]
    hand_strokes: list[Face]
    rare_symbols: list[Face]
    foreign_print: list[Face]
    foreign_hands: list[Face]
    dictionary: list[str]


@cache
def bank() -> Bank:
    return pickle.loads(BANK.read_bytes())


@dataclass(slots=True)
class Glyph:
    points: np.ndarray
    ends: list[int]
    advance: float
    pen: float  # the width of its strokes, or 0 for a filled outline
    left: float
    top: float
    right: float
    bottom: float


def glyph_of(points: np.ndarray, ends: list[int], advance: float, pen: float) -> Glyph:
    (left, top), (right, bottom) = points.min(0).tolist(), points.max(0).tolist()
    return Glyph(points, ends, advance, pen, left, top, right, bottom)
