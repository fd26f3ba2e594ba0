"""What a student's crop holds: a problem with its number and instruction, several lines, prose, or no problem."""

from random import choice, randint, uniform

import numpy as np

import wording
from chance import chance, weighted
from glyphs import glyph_of
from markup import BLANK, SO, words
from problems import Author, integer, minus, number, problem
from sentences import foreign_words, option, row_of_options, sentence
from styles import Hand, Style, Typeface
from typeset import Box, text, typeset

EVERYDAY = set("0123456789xyzab+-×·÷/=<>()⸱⟨‖⟩√↑↩")


def ring(style: Style, x: float, y: float, across: float, down: float) -> Box:
    box = Box()
    turns = np.linspace(0, 2 * np.pi, 17)
    box.draw(style.line([(x + across * np.cos(turn), y + down * np.sin(turn)) for turn in turns]))
    return box


def labelled(box: Box, style: Style) -> Box:
    own = Typeface() if chance(0.08 if style.handwritten else 0.5) else style
    if not style.handwritten and chance(0.07):
        # Numbered with a pen afterwards, wherever there was room.
        line, count = Box(), str(randint(1, 60)) + weighted({"": 3, ".": 1, ")": 1})
        line.place(text(count, Hand(), uniform(0.9, 1.7)), 0, uniform(-1.4, 0.3))
    elif chance(0.12):
        line, inside = Box(), text(choice((str(randint(1, 20)), choice("abcd"))), own, uniform(0.65, 0.9))
        line.place(inside, 0.25)
        line.place(ring(own, 0.25 + inside.width / 2, -0.4, inside.width / 2 + 0.35, 0.75), 0)
        line.width += 0.35
    elif not style.handwritten and chance(0.07):
        line = text(choice((str(randint(1, 30)), choice("abcdef"))), Typeface())
        line.width += 1.2 + 2 * style.sign_gap
    else:
        line = text(wording.label(), own, uniform(0.8, 1.05) if chance(0.4) else 1)
    least = 0.15 if own is not style else 0.35 + 2 * max(0.0, style.tracking) + 0.2 * style.handwritten
    line.as_label().append(box, least + uniform(0, choice((0.15, 0.4, 1, 2))))
    return line


def stacked(lines: list[Box], style: Style, align: float = 0, gap: float | None = None) -> Box:
    """`align` is 0 for left, 0.5 for centre and 1 for right."""
    box, width, y = Box(), max(line.width for line in lines), 0.0
    gap = uniform(0.25, 1.3) if gap is None else gap
    for index, line in enumerate(lines):
        if index:
            y = max(box.bottom, y + 0.25) + gap + style.vary(0.08) - min(line.top, -1)
            box.note("\n")
        box.place(line, (width - line.width) * align + style.vary(0.3), y)
    return box


def instructed(markup: str, style: Style) -> Box:
    words_style = Typeface() if not style.handwritten and chance(0.4) else style
    said = wording.instruction()
    place = weighted({"before": 4, "above": 4, "after": 2.5, "around": 1})
    if place == "around":
        author = Author()
        values = ";".join(f"{letter}={minus()}{number()}" for letter in author.letters)
        joiner = choice(("when", "for", "if", "at", "where", "and", wording.word()))
        return typeset(words(said) * chance(0.8) + author.expression() + words(joiner) + values, style)
    if place == "after":
        box = typeset(markup + choice((";", ";", ".", "")), style)
        box.append(typeset(words(said.lower() + choice(("", ".", "?"))), words_style), style.word_gap * uniform(1, 2))
        return box
    box = typeset(words(said + weighted({":": 4, "": 4, ".": 2})), words_style)
    if place == "above":
        return stacked([box, typeset(markup, style)], style, choice((0, 0, 0.5, uniform(0, 1))))
    box.append(typeset(markup + "." * chance(0.2), style))
    return box


def exercise(style: Style, longest: int = 70) -> str:
    markup = problem(longest)
    # What people write out by hand is mostly short and plain.
    while style.handwritten and (len(markup) > 30 or not EVERYDAY.issuperset(markup)) and chance(0.72):
        markup = problem(longest)
    if style.handwritten and chance(0.35) and len(usual := Author().classwork()) <= min(longest, 34):
        return usual
    if chance(0.1) and not style.handwritten:
        return markup + choice(".;;")
    if any(sign in markup for sign in "=<>≤≥≠"):
        return markup
    return markup + weighted({"": 14, "=": 5, "=" + BLANK: 2, "=" + number(): 1})


def single(style: Style) -> Box:
    box = (
        instructed(problem(choice((16, 32))), style)
        if chance(0.06 if style.handwritten else 0.3)
        else typeset(exercise(style), style)
    )
    if chance(0.05):
        said = foreign_words(style)
        said.append(box, uniform(0.1, 1))
        box = said
    if not style.handwritten and chance(0.015):
        marks = choice(("[{}]", "({})", "({} marks)", "[{} marks]")).format(randint(1, 6))
        box.append(text(marks, style).as_token(""), uniform(2.5, 5))
    return labelled(box, style) if chance(0.08 if style.handwritten else 0.32) else box


def step(style: Style) -> Box:
    """A line of working that goes on from the one before."""
    box = foreign_words(style) if chance(0.25) else Box()
    markup = weighted({"=": 6, SO: 1.5, exercise(style, 14) + SO: 0.7}) + exercise(style, 24)
    box.append(typeset(markup, style), uniform(0, 0.4))
    return box


def worded(style: Style, longest: int = 60) -> Box:
    """A line of a question in words."""
    longest = 22 if style.handwritten else longest
    if chance(0.65):
        return sentence(style, randint(4, longest))
    box = sentence(style, randint(12, longest), begins=True)
    if chance(0.35):
        return labelled(box, style)
    number = text(str(randint(1, choice((19, 40)))), Typeface() if chance(0.8) else style).as_label()
    number.append(box, style.word_gap + uniform(0.05, 0.7))
    return number


def lone_label(style: Style) -> Box:
    return text(choice((wording.label, wording.option_label))().replace("•", "1."), style).as_label()


def braced(box: Box, style: Style) -> Box:
    top, bottom, width = box.top - uniform(-0.2, 0.3), box.bottom + uniform(-0.1, 0.3), uniform(0.2, 0.8)
    middle, curl = (top + bottom) / 2, uniform(0.15, 0.4)
    upper = [(width, top), (width * 0.6, top + curl / 3), (width / 2, top + curl), (width / 2, middle - curl)]
    lower = [(x, top + bottom - y) for x, y in reversed(upper)]
    brace = [*upper, (width * 0.4, middle - curl / 3), (0, middle), (width * 0.4, middle + curl / 3), *lower]
    whole, gap = Box(), uniform(-0.1, 0.45)
    whole.draw(style.line(brace))
    whole.place(box, width + gap)
    if chance(0.25):
        whole.width += gap + width
        whole.draw(style.line([(whole.width - x, y) for x, y in brace]))
    return whole


def system(style: Style) -> Box:
    # Textbooks line terms up in columns, which leaves wide gaps.
    rows = Author().linear_system(in_columns=chance(0.6))
    if chance(0.2) and not style.handwritten:
        style.sign_gap = uniform(0.5, 1.2)
    if chance(0.2):
        rows = [row + ";" for row in rows[:-1]] + [rows[-1] + choice(("", ".", ";"))]
    box = stacked([typeset(row, style) for row in rows], style, choice((0, 0, 1, 1, 0.5)))
    if chance(0.1):
        x, form = box.width + uniform(1.8, 4), choice(("({})", "({})", "...({})", "--({})", "[{}]"))
        for count, (_, _, y) in enumerate([token for token in box.tokens if token[0] == "="], 1):
            box.place(text(form.format(count), style).as_token(""), x, y + style.axis)
    box = braced(box, style) if chance(0.65) else box
    if chance(0.15):
        centred = Box()
        centred.place(box, 0, choice((0, -0.4 - (box.top + box.bottom) / 2)))
        box = labelled(centred, style)
    return stacked([typeset(words(wording.instruction()), style), box], style) if chance(0.1) else box


def several(style: Style) -> Box:
    """Lines of working, or a run of exercises."""
    author, numbered = Author(), chance(0.35)
    if numbered or chance(0.4):
        lines = [typeset(exercise(style, 22), style) for _ in range(randint(2, 4))]
    else:
        steps = [f"{author.linear()}={choice((number, author.linear))()}" for _ in range(randint(1, 2))]
        steps += [f"{author.monomial(0)}={minus()}{number()}", f"{author.letters[0]}={minus()}{number()}"]
        lines = [typeset(step, style) for step in steps[: randint(2, 4)]]
    lines = [labelled(line, style) for line in lines] if numbered else lines
    if chance(0.15):
        lines[0].note("\n")
        lines[0].append(lines[1], uniform(3, 6) + 2 * style.sign_gap)
        return lines[0]
    return stacked(lines, style, choice((0, 0, 0.5)))


def rule_off(box: Box, style: Style) -> float:
    """Draws the line that an answer goes under, and gives its height."""
    y = box.bottom + uniform(0.15, 0.6)
    box.draw(style.line([(uniform(-0.3, 0.3), y), (box.width + uniform(0, 0.4), y)]))
    return y


def column_sum(style: Style) -> Box:
    operator = choice("++--×")
    numbers = [choice((number(), str(randint(10, 9999)))) for _ in range(3 if operator == "+" and chance(0.15) else 2)]
    rows = [typeset(digits, style) for digits in numbers]
    width, step = max(row.width for row in rows), uniform(1.3, 1.9)
    sign, box = typeset(operator, style), Box()
    left = sign.width + uniform(0, 0.8)
    for index, row in enumerate(rows):
        if index == len(rows) - 1:
            box.place(sign, choice((0, width - row.width)), index * step)
        elif index:
            box.note(operator)
        box.place(row, left + width - row.width, index * step)
    rule_off(box, style)
    return box


def column_polynomials(style: Style) -> Box:
    """The rule is written as a blank, on a line of its own."""
    author = Author()
    first, second = (choice((author.polynomial, author.polynomial, author.linear))() for _ in "12")
    operator = weighted({"+": 5, "-": 3, "×": 1.5, "": 1})
    second = f"({second})" if operator and (second[0] == "-" or chance(0.3)) else second
    first = f"({first})" if second[0] == "(" and chance(0.5) else first
    style.sign_gap = max(style.sign_gap, uniform(0, 0.8))
    lower = typeset(operator, style)
    lower.append(typeset(second, style), uniform(0, 1))
    box = stacked([typeset(first, style), lower], style, weighted({1: 4, uniform(0.5, 1): 1}))
    box.note("\n")
    box.tokens.append((BLANK, box.width / 2, rule_off(box, style)))
    return box


def long_division(style: Style) -> Box:
    divisor, dividend, box = typeset(integer(), style), typeset(str(randint(10, 9999)), style), Box()
    x, bulge, top = divisor.width + 0.1, choice((0, 0.25, 0.3)), uniform(-1.45, -1.2)
    box.place(dividend, x + bulge + 0.2)
    box.tokens.append(("÷", x + bulge, -0.5))
    box.place(divisor, 0)
    box.draw(style.line([(x, 0.2), (x + bulge, -0.25), (x + bulge, -0.8), (x, top), (box.width + 0.2, top)]))
    return box


def doodle(size: float) -> Box:
    """A scribble, a tick, a loop or a speck."""
    count = choice((3, 8, 25, 80))
    heading = np.cumsum(np.random.normal(uniform(-0.5, 0.5), uniform(0.1, 1.2), count)) + uniform(0, 7)
    points = np.cumsum(np.column_stack([np.cos(heading), np.sin(heading)]), axis=0)
    points = (points - points.min(0)) / np.ptp(points, axis=0).max() * size
    box = Box(width=float(points[:, 0].max()))
    box.draw(glyph_of(points, [count], 0, uniform(0.03, 0.14)))
    return box


def tick() -> Box:
    """A teacher's, which may run across the writing."""
    size, rise = uniform(3, 14), uniform(0.35, 0.9)
    along = np.linspace(0, 1, 8)
    stroke = np.column_stack([along, -rise * along ** uniform(0.7, 1.2)]) * size
    box = Box(width=size)
    box.draw(glyph_of(np.vstack([(-0.1 * size, -0.15 * size), stroke]), [9], 0, uniform(0.02, 0.06)))
    return box


def doodles(_: Style) -> Box:
    box = Box()
    for _count in range(randint(1, 5)):
        box.place(doodle(uniform(0.1, 5)), uniform(0, 8), uniform(-2, 0))
    return box


def page(style: Style) -> Box:
    blocks = {system: 6, several: 2, column_sum: 1, long_division: 0.4, column_polynomials: 1, doodles: 1.2}
    lines = {single: 70, foreign_words: 1, lone_label: 0.5}
    own = {step: 12, worded: 3} if style.handwritten else {step: 1.5, worded: 80, option: 22, row_of_options: 10}
    return weighted(blocks | lines | own)(style)
