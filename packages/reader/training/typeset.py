"""Lays markup out as glyphs, and records where each token is."""

import math
from dataclasses import dataclass, field
from random import choice, uniform

from chance import chance
from glyphs import Glyph
from markup import (
    BLANK,
    CLOSE,
    DECIMAL,
    FRACTION,
    FUNCTIONS,
    INDEXED_ROOT,
    LABEL,
    LABEL_END,
    LEVEL,
    LOWER,
    OVER,
    RAISE,
    RECURS,
    ROOT,
    SO,
    UNKNOWN,
    WORDS,
    WORDS_END,
)
from problems import BAR_CLOSE, BAR_OPEN, MISSING_TERM
from styles import Style

BRACKETS = {"(": ")", "[": "]", "{": "}", BAR_OPEN: BAR_CLOSE}
READ_AS = {BAR_OPEN: "|", BAR_CLOSE: "|", "•": "·"}
WITHOUT_TOKEN = "∫∫∫∫∑∑∏∂∆∈∩αβγδερλμστφω∠∘"
SPACED = "+-=×÷·<>≤≥≠±≈∪" + SO

type Mark = tuple[Glyph, float, float, float, float]  # a glyph, its x and y, its scale across and down
type Token = tuple[str, float, float]


@dataclass(slots=True)
class Box:
    marks: list[Mark] = field(default_factory=list)
    tokens: list[Token] = field(default_factory=list)
    width: float = 0
    top: float = 0
    bottom: float = 0

    def draw(self, glyph: Glyph, x: float = 0, y: float = 0, across: float = 1, down: float = 1) -> None:
        self.marks.append((glyph, x, y, across, down))
        self.top = min(self.top, y + glyph.top * down)
        self.bottom = max(self.bottom, y + glyph.bottom * down)

    def place(self, other: "Box", x: float, y: float = 0) -> None:
        self.marks += [(glyph, x + dx, y + dy, across, down) for glyph, dx, dy, across, down in other.marks]
        self.tokens += [(token, x + dx, y + dy) for token, dx, dy in other.tokens]
        self.width = max(self.width, x + other.width)
        self.top, self.bottom = min(self.top, y + other.top), max(self.bottom, y + other.bottom)

    def append(self, other: "Box", gap: float = 0) -> None:
        self.place(other, self.width + gap)

    def note(self, token: str) -> None:
        """Adds a token with no ink of its own. It is where the token before it is."""
        self.tokens.append((token, float("nan"), float("nan")))

    def as_token(self, token: str) -> "Box":
        self.tokens = [(token, self.width / 2, (self.top + self.bottom) / 2)] if token else []
        return self

    def as_label(self) -> "Box":
        spelled = self.tokens
        self.as_token(LABEL).tokens += spelled
        self.note(LABEL_END)
        return self


def put(box: Box, glyph: Glyph, token: str, style: Style, size: float, y: float = 0, tall: float = 1) -> None:
    size *= math.exp(style.vary(0.07 if chance(0.9) else 0.16))
    y += style.vary(0.05) * size
    across = size * tall**0.3
    box.draw(glyph, box.width, y, across, size * tall)
    middle = box.width + (glyph.left + glyph.right) / 2 * across, y + (glyph.top + glyph.bottom) / 2 * size * tall
    box.tokens.append((token, *middle))
    box.width += glyph.advance * across + (style.tracking + style.vary(0.045)) * size


def text(characters: str, style: Style, size: float = 1, stretch: float = 1) -> Box:
    box = Box()
    for index, character in enumerate(characters):
        if character == " ":
            box.note(" ")
            box.width += style.word_gap * size * stretch
            continue
        alone = character in "xyzn" and not characters[max(0, index - 1) : index + 2].replace(character, "").strip(
            " .:"
        )
        drawn = style.spelling.get(character, character) if character in "'\"" else character
        put(box, style.glyph(drawn, italic=alone), READ_AS.get(character, character), style, size)
    return box


class Typesetter:
    def __init__(self, markup: str, style: Style) -> None:
        self.markup, self.style, self.at = markup, style, 0

    def row(self, size: float, closer: str = "", spacing: float = 1) -> Box:
        box, previous, last_top = Box(), "", -size
        while self.at < len(self.markup):
            token = self.markup[self.at]
            self.at += 1
            if token == closer:
                break
            gap = max(0.0, self.style.sign_gap * spacing * (1 + self.style.vary(0.35))) * size
            spaced = token in SPACED or (token == "/" and self.style.handwritten)
            binary = spaced and previous != "" and previous not in SPACED + ",;"
            box.width += gap if binary else 0
            if token in (RAISE, LOWER):
                self.script(box, token, size, last_top)
            elif token == RECURS:
                self.recurring_mark(box, size)
            else:
                piece = self.piece(token, size, spacing)
                last_top = piece.top
                box.append(piece)
            box.width += gap if binary else 0
            previous = token
        return box

    def piece(self, token: str, size: float, spacing: float) -> Box:
        style, box = self.style, Box()
        if token == FRACTION:
            return self.fraction(size, spacing)
        if token in (ROOT, INDEXED_ROOT):
            return self.radical(token, size, spacing)
        if token in BRACKETS and BRACKETS[token] in self.markup[self.at :]:
            return self.brackets(token, size, spacing)
        if token == WORDS:
            end = self.markup.index(WORDS_END, self.at)
            box.note(WORDS)
            box.append(text(self.markup[self.at : end], style, size), style.word_gap * (self.at > 1))
            box.note(WORDS_END)
            box.width += style.word_gap * uniform(0.9, 2.5)
            self.at = end + 1
        elif token in FUNCTIONS:
            box.append(text(FUNCTIONS[token], style, size).as_token(token))
            box.width += uniform(0, 0.3) * (self.markup[self.at : self.at + 1] != LOWER)
        elif token == DECIMAL:
            point = style.spelling[DECIMAL]
            put(box, style.glyph(point), point, style, size)
            box.width += style.point_gap * size
        elif token == MISSING_TERM:
            box.width = uniform(1.5, 3) + 2 * style.sign_gap
        elif token == BLANK:
            return blank(style)
        elif token in UNKNOWN + "ρα":
            name = choice(WITHOUT_TOKEN) if token == UNKNOWN else token
            put(box, style.rare_glyph(name), UNKNOWN, style, size, tall=uniform(1, 1.6) if name == "∫" else 1)
        else:
            glyph = style.glyph(style.spelling.get(token, token), italic=token.isalpha())
            put(box, glyph, READ_AS.get(token, token), style, size)
            box.width += style.comma_gap * size * (1 + style.vary(0.2)) if token == ";" else 0
        return box

    def recurring_mark(self, box: Box, size: float) -> None:
        style, (_, x, _) = self.style, box.tokens[-1]
        y = -style.recurring_height * size
        if style.recurs_with_dots:
            dot = style.glyph(".")
            box.draw(dot, x - (dot.left + dot.right) / 2 * size, y, size, size)
        else:
            box.draw(style.line([(2 * x - box.width, y), (box.width, y)]))
        box.tokens.append((RECURS, x, y))

    def script(self, box: Box, token: str, size: float, base_top: float) -> None:
        style = self.style
        small = max(0.4, size * style.script_size * (1 + style.vary(0.08)))
        inside = self.row(small, LEVEL, style.script_spacing)
        reach = min(base_top, -(0.72 if style.handwritten else 1) * size)
        rise = reach + (style.script_overlap + style.vary(0.1)) * small - max(0.0, inside.bottom - 0.3 * small)
        box.note(token)
        y = min(rise, -0.4 * size) if token == RAISE else uniform(0.18, 0.55) * size
        # A web page sets it against an italic letter, and a pen runs on from it into the next sign.
        drift = abs(style.vary(0.25)) * chance(0.25) - uniform(0, 0.12) * chance(0.25)
        box.place(inside, box.width - style.tracking * size * 0.4 + 0.03 + style.vary(0.05) + drift, y)
        box.width -= uniform(0, style.tracking + 0.15) * chance(0.15) * style.handwritten
        box.note(LEVEL)

    def brackets(self, opener: str, size: float, spacing: float) -> Box:
        style, box = self.style, Box()
        inside = self.row(size, BRACKETS[opener], spacing)
        height = (inside.bottom - inside.top) / size
        tall = height / 1.3 * uniform(0.8, 1.1) if height > 1.8 and chance(0.9) else 1
        y = (inside.top + inside.bottom) / 2 + 0.4 * size * tall if tall > 1 else 0
        left, right = (READ_AS.get(token, token) for token in (opener, BRACKETS[opener]))
        put(box, style.glyph(left), left, style, size, y, tall)
        box.append(inside)
        put(box, style.glyph(right), right, style, size, y, tall)
        return box

    def fraction(self, size: float, spacing: float) -> Box:
        style, box = self.style, Box()
        simple = self.markup[self.at + 1 : self.at + 4 : 2] == OVER + CLOSE and self.markup[self.at].isdigit()
        slanted = simple and chance(0.1 if size > 0.9 else 0.04)
        small = max(0.45, size * (uniform(0.55, 0.9) if slanted else style.fraction_size))
        top, bottom = self.row(small, OVER, spacing), self.row(small, CLOSE, spacing)
        if slanted:
            slash = top.width + 0.1 * size
            box.draw(style.line([(slash + 0.35 * size, -1.1 * size), (slash - 0.35 * size, 0.1 * size)]))
            places = (0.0, -0.5 * size), (slash + 0.15 * size, 0.1 * size)
            start = end = slash, -0.5 * size
        else:
            width = max(top.width, bottom.width) + 2 * style.fraction_overhang * size
            y, gap = (style.vary(0.1) - style.axis) * size, style.fraction_gap * small
            if style.handwritten and size > 0.9 and chance(0.14):
                # The top was written on the line, and became a fraction afterwards.
                y = uniform(0, 0.25) + gap * uniform(0.3, 1)
            early, late = (min(0.25 * width, style.vary(0.3)) * chance(0.4) for _ in "12")
            start, end = (0.08 + max(-0.15, early), y), (width + 0.08 - late, y)
            box.draw(style.line([start, end]))
            drop = max(-bottom.top, 0.75 * small)
            shifts = [(width - part.width) / 2 * (1 + style.vary(0.3)) + 0.08 for part in (top, bottom)]
            # By hand, the tail of a y may cross the bar.
            hanging = top.bottom * (uniform(0.1, 1) if style.handwritten and top.bottom < 0.7 else uniform(0.7, 1))
            above = y - gap - hanging + style.vary(0.04)
            places = (shifts[0], above), (shifts[1], y + gap + drop + style.vary(0.04))
        box.tokens.append((FRACTION, *start))
        box.place(top, *places[0])
        box.tokens.append((OVER, *start))
        box.place(bottom, *places[1])
        box.tokens.append((CLOSE, *end))
        box.width = max(box.width, end[0]) + 0.1 + max(0.0, style.tracking)
        return box

    def radical(self, token: str, size: float, spacing: float) -> Box:
        style, box = self.style, Box()
        index = self.row(max(0.42, size * uniform(0.45, 0.62)), OVER) if token == INDEXED_ROOT else Box()
        inside = self.row(size, CLOSE, spacing)
        top = min(inside.top, -0.8 * size) - uniform(0.14, 0.4) * size
        bottom = inside.bottom + uniform(0, 0.25) * size
        # Some printers lengthen only the upright of a tall root.
        is_upright = not style.handwritten and chance(0.25)
        hook = bottom + max(top - bottom, -2 if is_upright else -99) * uniform(0.35, 0.55)
        left = max(0.0, index.width - 0.35 * size)
        foot = left + uniform(0.3, 0.5) * size
        corner = foot + uniform(*(0.03, 0.2) if is_upright else (0.05 if style.handwritten else 0.25, 0.55)) * size
        end = corner + inside.width + 0.12 - (uniform(-0.2, 0.3) if style.handwritten else 0)
        corners = [(left, hook + 0.1), (left + 0.14, hook), (foot, bottom), (corner, top), (end, top)]
        if style.handwritten:
            # The hook may begin with a stroke up from the line, and the bar may be added afterwards.
            corners[0] = (left - 0.05, bottom - uniform(0, 0.3)) if chance(0.5) else corners[0]
            corners = corners[chance(0.45) :] + [(end + 0.03, top + 0.25)] * chance(0.2)
            if chance(0.25):
                box.draw(style.line([(corner + uniform(0.05, 0.35), top - uniform(0, 0.15)), (end, top)]))
                corners = corners[: corners.index((end, top))]
        else:
            box.draw(style.line([(left + 0.19, hook), (foot + 0.02, bottom - 0.1)]))
        box.draw(style.line(corners))
        box.tokens.append((token, foot, hook))
        if token == INDEXED_ROOT:
            level = bottom + (top - bottom) * uniform(0.3, 0.7 if is_upright else 0.6)
            box.place(index, 0, min(hook, level) - uniform(0.12, 0.3))
            box.tokens.append((OVER, foot, hook))
        box.place(inside, corner + 0.08)
        box.tokens.append((CLOSE, end, top))
        box.width += 0.12
        return box


def blank(style: Style) -> Box:
    """Room for an answer: a line, a box or a question mark."""
    if chance(0.3):
        return text("?", style).as_token("?")
    width = uniform(1.4, 4) if chance(0.7) else uniform(1, 1.4)
    corners = [(0, 0.15), (width, 0.15)] + [(width, -1.1), (0, -1.1), (0, 0.15)] * (width < 1.4)
    box = Box(width=width)
    box.draw(style.line(corners))
    return box.as_token(BLANK)


def typeset(markup: str, style: Style) -> Box:
    return Typesetter(markup, style).row(1)
