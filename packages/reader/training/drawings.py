"""Graphs, shapes and rules: ink on a page that is no writing."""

from random import choice, randint, uniform

import numpy as np

from chance import chance
from glyphs import glyph_of
from pages import doodle, ring, tick
from styles import Style
from typeset import Box


def graph(style: Style) -> Box:
    side = uniform(5, 18)
    box, pen = Box(width=side), uniform(0.02, 0.08)
    for at in np.linspace(0, side, randint(6, 20)) if chance(0.6) else ():
        box.draw(glyph_of(np.array([(at, 0), (at, side), (0, at), (side, at)]), [2, 4], 0, pen))
    across, down = uniform(0, side), uniform(0, side)
    box.draw(style.line([(across, -0.5), (across, side)]))
    box.draw(style.line([(0, down), (side + 0.5, down)]))
    x = np.linspace(-1, 1, 20)
    y = np.polyval(np.random.normal(0, 1, randint(2, 4)), x)
    box.draw(glyph_of(np.column_stack([(x + 1) / 2, (y - y.min()) / np.ptp(y)]) * side, [20], 0, uniform(0.05, 0.2)))
    return box


def number_line(style: Style) -> Box:
    box = Box(width=uniform(8, 30))
    box.draw(style.line([(0, 0), (box.width, 0)]))
    for x in np.linspace(0.5, box.width - 0.5, randint(5, 20)):
        box.draw(style.line([(x, -0.35), (x, 0.35)]))
    return box


def shape(style: Style) -> Box:
    box = Box(width=uniform(3, 14))
    if chance(0.3):
        box.place(ring(style, box.width / 2, 0, box.width / 2, box.width * uniform(0.2, 0.5)), 0)
        return box
    high = uniform(1.5, 9)
    corners = [(0.0, high), (box.width, high), *choice(([(uniform(0, box.width), 0)], [(box.width, 0), (0, 0)]))]
    box.draw(style.line([*corners, corners[0]]))
    return box


def rule(style: Style) -> Box:
    box = Box(width=uniform(5, 50))
    for start in np.arange(0, box.width, 0.6) if chance(0.3) else ():
        box.draw(style.line([(start, 0), (start + 0.15, 0)]))
    if not box.marks:
        box.draw(style.line([(0, 0), (box.width, 0)]))
    return box


def drawing(style: Style) -> Box:
    if chance(0.25):
        return choice((tick(), doodle(uniform(0.2, 6))))
    return choice((graph, graph, number_line, shape, rule, rule))(style)
