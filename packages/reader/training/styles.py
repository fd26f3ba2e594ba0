"""How a problem is set: in a typeface, or in an invented person's hand."""

import math
from abc import ABC, abstractmethod
from functools import cache
from random import choice, choices, gauss, uniform

import numpy as np

from chance import chance, log_uniform, weighted
from glyphs import Family, Glyph, Trace, bank, glyph_of
from pen import Shape, drawn_shapes, traced_shapes

SIGNS = "+-=×÷*·<>≤≥≠±"
SMALL_LETTERS = "abcdefghijklmnopqrstuvwxyzπ"


class Style(ABC):
    """Lengths are in digit heights."""

    handwritten: bool
    tracking: float  # between any two symbols
    sign_gap: float  # on each side of + or =
    word_gap: float
    comma_gap: float  # after a comma that parts two things
    point_gap: float  # after a decimal point
    script_size: float
    script_overlap: float  # how far an exponent reaches below the top of its base, in its own heights
    fraction_size: float
    fraction_gap: float
    fraction_overhang: float
    axis: float  # the height of a minus sign
    unsteadiness: float  # of sizes, gaps and the baseline
    spelling: dict[str, str]  # what is drawn for a token that can be drawn in several ways

    def __init__(self) -> None:
        self.script_spacing = 0.25 if chance(0.55) else uniform(0.4, 2)
        self.recurs_with_dots = chance(0.45)
        self.recurring_height = uniform(1.12, 1.4)

    @abstractmethod
    def glyph(self, character: str, italic: bool = False) -> Glyph: ...

    @abstractmethod
    def line(self, corners: list[tuple[float, float]]) -> Glyph: ...

    def rare_glyph(self, character: str) -> Glyph:
        return outline(choice([face[character] for face in bank().rare_symbols if character in face]))

    def vary(self, amount: float) -> float:
        return gauss(0, amount * self.unsteadiness)


def outline(trace: Trace) -> Glyph:
    return glyph_of(trace.points.astype(float), trace.ends, trace.advance, 0)


def close_set_divide(plus: Glyph) -> Glyph:
    """In metal type the dots of ÷ lie nearer its bar than in most fonts, so that blur makes it much like +."""
    half, thickness, radius = (plus.right - plus.left) / 2, uniform(0.03, 0.06), uniform(0.07, 0.12)
    rise, turns = thickness + radius + uniform(0.04, 0.16), np.linspace(0, 2 * np.pi, 10, endpoint=False)
    bar = np.array([(-half, -thickness), (half, -thickness), (half, thickness), (-half, thickness)])
    dot = radius * np.column_stack([np.cos(turns), np.sin(turns)])
    middle = (plus.left + plus.right) / 2, (plus.top + plus.bottom) / 2
    return glyph_of(np.vstack([bar, dot - (0, rise), dot + (0, rise)]) + middle, [4, 14, 24], plus.advance, 0)


def underlined(plain: Glyph) -> Glyph:
    """≤ or ≥ as some books have it: flat and wide, or with a bar that slopes."""
    flat, thickness = uniform(0.6, 0.95), uniform(0.05, 0.09)
    middle = (plain.top + plain.bottom) / 2
    sign = (plain.points - (0, middle)) * (1, flat) + (0, middle - 0.1)
    y = sign[:, 1].max() + uniform(0.08, 0.18)
    # The bar may follow the lower stroke up to the sign's point.
    rise = (sign[:, 1].max() - middle + 0.1) * chance(0.3)
    points_left = sign[sign[:, 1].argmax(), 0] > (plain.left + plain.right) / 2
    left, right = (y - rise, y) if points_left else (y, y - rise)
    bar = [(plain.left, left), (plain.right, right), (plain.right, right + thickness), (plain.left, left + thickness)]
    return glyph_of(np.vstack([sign, bar]), [*plain.ends, len(sign) + 4], plain.advance, 0)


@cache
def symbol_families() -> list[Family]:
    return [family for family in bank().printed if all(sign in family.upright for sign in "≤≥≠π∗−•#–’")]


class Typeface(Style):
    handwritten = False

    def __init__(self, like_handwriting: bool = False) -> None:
        super().__init__()
        families = bank().hand_outlines if like_handwriting else bank().printed
        family = choices(families, [family.weight for family in families])[0]
        self.upright = family.italic if chance(0.03) else family.upright
        self.italic = family.italic if chance(0.72) else self.upright
        self.italic = choice(families).italic if chance(0.12) else self.italic
        self.symbols = choice(symbol_families()).upright
        self.borrowed = SIGNS + "−" if chance(0.15) else ""
        self.glyphs: dict[tuple[str, bool], Glyph] = {}
        # Chinese and Japanese books give a sign a whole square.
        self.sign_width = uniform(1.15, 1.7) if chance(0.14) else 1.0
        self.brace_width = uniform(0.5, 1.1)
        self.rule = uniform(0.04, 0.11)
        if chance(0.4):
            self.glyphs["÷", False] = close_set_divide(self.glyph("+"))
        if chance(0.5):
            self.glyphs["θ", True] = self.glyph("θ")
        if chance(0.3):
            self.glyphs |= {(sign, False): underlined(self.glyph(plain)) for sign, plain in ("≤<", "≥>")}
        self.tracking = weighted({0.0: 10, uniform(-0.06, 0.1): 6, uniform(0.1, 0.45): 0.7})
        self.sign_gap = weighted({uniform(0.22, 0.45): 7, uniform(0, 0.2): 3, uniform(0.45, 0.9): 0.7})
        self.word_gap = uniform(0.24, 0.55) if self.glyph("i").advance < 0.7 else self.glyph("i").advance
        self.comma_gap = self.word_gap * uniform(0.7, 1.4) if chance(0.75) else uniform(0.6, 1.5)
        self.point_gap = uniform(0.25, 0.6) * chance(0.07)
        self.script_size = uniform(0.56, 0.8) if chance(0.85) else uniform(0.46, 0.58)
        self.script_overlap = uniform(0.58, 0.92) if chance(0.7) else uniform(0.35, 0.6)
        self.fraction_size = 1 if chance(0.7) else uniform(0.66, 0.85)
        self.fraction_gap = uniform(0.12, 0.45)
        self.fraction_overhang = uniform(0, 0.2)
        self.axis = -(self.glyph("+").top + self.glyph("+").bottom) / 2
        self.unsteadiness = 0.6 if like_handwriting else 0
        self.spelling = {
            "-": weighted({"−": 6, "-": 2.5, "–": 1.5}),
            "×": weighted({"×": 10, "x": 1.6, "X": 0.3, "*": 1.5, "∗": 0.5}),
            "·": weighted({"·": 3, "•": 1}),
            "÷": weighted({"÷": 12, ":": 1}),
            "⸱": weighted({".": 12, ",": 1}),
            "⇒": choice("⇒⇒⇔→∴"),
            '"': choice('"“”'),
            "'": choice("'’"),
            ";": choice(",,,,;"),
        }

    def glyph(self, character: str, italic: bool = False) -> Glyph:
        if (character, italic) not in self.glyphs:
            face = self.symbols if character in self.borrowed else self.italic if italic else self.upright
            trace = face.get(character) or self.upright.get(character) or self.symbols.get(character)
            if not trace:
                return self.rare_glyph(character)
            if character in "+-−=<>":
                trace = Trace(trace.points * (self.sign_width, 1), trace.ends, trace.advance * self.sign_width)
            elif character in "{}":
                trace = Trace(trace.points * (self.brace_width, 1), trace.ends, trace.advance * self.brace_width)
            self.glyphs[character, italic] = outline(trace)
        return self.glyphs[character, italic]

    def line(self, corners: list[tuple[float, float]]) -> Glyph:
        return glyph_of(np.array(corners), [len(corners)], 0, self.rule)


class Hand(Style):
    handwritten = True

    def __init__(self) -> None:
        super().__init__()
        self.habits: dict[str, tuple[Shape, np.ndarray]] = {}
        # A pupil in a hurry writes small, so that the pen is thick, and runs the symbols together.
        hurried = chance(0.55)
        self.pen = uniform(0.05, 0.16) if hurried else log_uniform(0.022, 0.16)
        self.quirk = uniform(0.015, 0.055) + 0.008 * hurried
        self.tremor = uniform(0.01, 0.038)
        self.slant = gauss(0.08, 0.15)
        self.stretch = log_uniform(0.7, 1.45)
        self.small_height = uniform(0.52, 0.85) if chance(0.75) else uniform(0.85, 1.05)
        self.sign_size = log_uniform(0.68, 1.35) if chance(0.9) else uniform(1.3, 1.65)
        self.bracket_size = uniform(0.88, 1.35)
        self.hooks = weighted({0.0: 5, 0.15: 3, 0.5: 1})
        self.tracking = weighted(
            {uniform(0.08, 0.3): 6, uniform(-0.03, 0.1): 2, uniform(0.3, 0.55): 1.2, uniform(0.55, 1): 0.4}
        )
        self.sign_gap = weighted({uniform(0, 0.25): 4, uniform(0.2, 0.6): 5, uniform(0.6, 1.1): 1.2})
        self.word_gap = uniform(0.5, 1)
        self.comma_gap = uniform(0.4, 1.5)
        self.point_gap = 0
        self.script_size = uniform(0.42, 0.85)
        self.script_overlap = uniform(-0.3, 0.5)
        self.fraction_size = uniform(0.7, 1.05)
        self.fraction_gap = log_uniform(0.1, 0.85)
        self.fraction_overhang = uniform(-0.05, 0.5)
        self.axis = uniform(0.33, 0.56)
        self.unsteadiness = uniform(0.4, 1.5) if chance(0.85) else uniform(1.5, 2.1)
        self.shake = uniform(0.004, 0.018) * chance(0.15)
        self.drag = weighted({0.0: 6, 0.05: 3, 0.3: 1})
        self.spelling = {
            "×": weighted({"×": 8, "*": 1.5}),
            "÷": weighted({"÷": 5, ":": 1}),
            "⸱": weighted({".": 7, ",": 1}),
            ";": choice(",,;"),
        }
        if hurried:
            self.tracking, self.sign_gap = uniform(-0.06, 0.2), uniform(-0.05, 0.25)
            self.small_height, self.sign_size = uniform(0.65, 1.2), uniform(0.6, 1.15)
            self.fraction_size = uniform(0.62, 1)
            self.fraction_gap, self.drag = uniform(0.04, 0.3), choice((0, 0.1, 0.4))

    def habit(self, character: str) -> tuple[Shape, np.ndarray]:
        """This writer's own form of a symbol: a shape, bent the same way each time and sized to their hand."""
        drawn = drawn_shapes().get(character)
        if not drawn or (character.isalnum() and character.isascii() and chance(0.2 if character in "1x" else 0.35)):
            shape = choice(traced_shapes().get(character) or traced_shapes()["#"])
            return shape, shape.points + shape.bends @ np.random.normal(0, self.quirk, (shape.bends.shape[1], 2))
        shape = choice(drawn)
        points = shape.points + shape.bends @ np.random.normal(0, self.quirk, (shape.bends.shape[1], 2))
        if character in SMALL_LETTERS:
            heights = [-max(1.05, self.small_height + 0.4), -self.small_height, 0, uniform(0.5, 1.1)]
            points[:, 1] = np.interp(points[:, 1], [-1.05, -0.6, 0, 0.6], heights)
            points[:, 0] *= (self.small_height / 0.6) ** 0.8
        elif character in SIGNS:
            points = (points + (0, 0.5)) * self.sign_size * uniform(0.85, 1.15) - (0, self.axis)
        elif character in "()[]|/":
            points = (points + (0, 0.5)) * self.bracket_size - (0, 0.5)
        return shape, points

    def glyph(self, character: str, italic: bool = False) -> Glyph:
        if character not in self.habits or chance(0.08):
            shape, points = self.habit(character)
            # Each symbol has a width and a lean of its own.
            lean = gauss(0, 0.1) * (character not in "1/|")
            self.habits[character] = shape, points @ np.array([[math.exp(gauss(0.03, 0.15)), 0], [lean, 1]])
        shape, habit = self.habits[character]
        points = habit + shape.bends @ np.random.normal(0, self.tremor, (shape.bends.shape[1], 2))
        if chance(self.hooks) and shape.ends[0] > 5:
            points[choice((0, -1))] += np.random.normal(0, 0.05, 2)
        ends = shape.ends
        if self.shake:
            points += np.random.normal(0, self.shake, points.shape)
        if len(ends) == 2 and character in "45xyab+=" and chance(self.drag):
            ends = ends[1:]
        elif chance(0.015):
            # Gone over twice.
            again = points + shape.bends @ np.random.normal(0, 0.02, (shape.bends.shape[1], 2))
            points, ends = np.vstack([points, again]), ends + [end + ends[-1] for end in ends]
        x = points[:, 0]
        x -= x.min()
        x *= self.stretch * (1 + self.vary(0.08))
        advance = float(x.max()) + self.pen + (0.1 if character in "1.,·|:" else 0)
        x -= (points[:, 1] + 0.5) * (self.slant + self.vary(0.05))
        pen = max(0.09, 1.4 * self.pen) if character in ".·:" else self.pen
        return glyph_of(points, ends, advance, pen)

    def line(self, corners: list[tuple[float, float]]) -> Glyph:
        knots = np.array(corners) + np.random.normal(0, 0.04 * self.unsteadiness, (len(corners), 2))
        steps = np.linspace(0, len(knots) - 1, 4 * len(knots) - 3)
        points = np.column_stack([np.interp(steps, np.arange(len(knots)), values) for values in knots.T])
        return glyph_of(points + np.random.normal(0, 0.012, points.shape), [len(points)], 0, self.pen)


def any_style(handwritten: float) -> Style:
    if chance(handwritten):
        return Hand() if chance(0.92) else Typeface(like_handwriting=True)
    return Typeface()
