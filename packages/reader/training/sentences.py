"""Lines that mix words and maths, as questions and their options do."""

from collections.abc import Callable
from random import choice, choices, randint, uniform

import numpy as np

import wording
from chance import chance, weighted
from glyphs import HAN_IN_EXERCISES, Glyph, Trace, bank, glyph_of
from markup import BLANK, FOREIGN, WORDS, WORDS_END, fraction, lowered, raised, root
from problems import (
    BAR_CLOSE,
    BAR_OPEN,
    FORMULA_LETTERS,
    LETTERS,
    Author,
    integer,
    minus,
    number,
    problem,
    relation,
    sign,
)
from styles import Hand, Style, Typeface, outline
from typeset import Box, put, text, typeset

LONE_LETTERS = LETTERS | {"x": 12, "t": 8, "θ": 4, "w": 4, "v": 3, "u": 2, "l": 1}
NAMES = "ffffffggghhpqrjkmabcdCPAV"


def value() -> str:
    return minus(0.35) + weighted({integer(): 10, number(): 2, fraction(integer(), integer()): 1})


def listed(items: list[str]) -> str:
    """A comma is one token where a gap follows it, and another where none does."""
    return choice(",;").join(items)


def point() -> str:
    return f"({listed([value() if chance(0.92) else choice('xykw') for _ in 'xy'])})"


def call(author: Author) -> str:
    letter = author.letters[0]
    inside = weighted({letter: 12, value(): 4, letter + sign() + integer(): 1, f"{choice(NAMES)}({letter})": 0.7})
    return choice(NAMES) + raised("-1") * chance(0.04) + f"({inside})"


def recurrence() -> str:
    letter = choice("aaaabtu")
    term, before = (letter + lowered(index) for index in ("n", choice(("n-1", "n-1", "n+1"))))
    rule = choice((number() + before, before + sign() + number(), value() + sign() + before, f"{integer()}n-{value()}"))
    if chance(0.25):
        return f"{letter}{lowered('n+1')}={rule.replace(before, term)}"
    return choice((term, f"{letter}{lowered(randint(0, 12))}={value()}", f"{term}={rule}", f"{term}={rule}"))


def interval() -> str:
    low, high = choice((value(), "-∞")), choice((value(), "∞"))
    return choice("([") + listed([low, high]) + choice(")]")


def growth(author: Author) -> str:
    letter = choice((author.letters[0], "t"))
    power = choice((letter, letter, integer() + letter, letter + sign() + integer(), fraction(letter, integer())))
    power = author.linear() if chance(0.15) else power
    base = weighted({number(): 5, "1" + sign() + number(): 1, "1+" + fraction(number(), integer()): 1})
    text = f"({base}){raised(power)}" if chance(0.85) else "e" + raised(minus(0.5) + number() + letter)
    return integer() + (f"[{text}]" + raised(letter) * chance(0.6) if chance(0.1) else text)


def imaginary(author: Author) -> str:
    surd = integer() * chance(0.4) + root(integer())
    return choice((integer() + "i", "i" + surd, surd + "i", fraction(surd, integer()) + "i", author.radical()))


def about_an_angle() -> str:
    ratio = choice("ⓢⓒⓣ") + choice(("θ", "θ", "(θ)"))
    bounds = [choice(("0", "π", "2π", "90°", "180°", fraction(choice(("π", "3π")), choice("2346")))) for _ in "12"]
    told = ratio + choice(("", "=" + value(), "≈" + number(), ">0", "<0"))
    return weighted({told: 5, "θ": 1.5, f"θ{choice('<>=')}{choice(('0', value()))}": 1, "<θ<".join(bounds): 1})


def phrase(style: Style, longest: int) -> str:
    """Maths of the kinds that stand in a sentence."""
    author = Author()
    letter = author.letters[0]
    forms: dict[Callable[[], str], float] = {
        lambda: problem(longest): 22.0,
        author.polynomial: 7,
        author.product: 5,
        lambda: f"{call(author)}={choice((author.polynomial, author.linear, author.expression, value))()}": 14,
        lambda: f"y={choice((author.polynomial, author.linear, author.product))()}": 5,
        lambda: call(author) + choice(("", "", choice("=+-·") + call(author))): 8,
        lambda: letter + relation() + minus(0.3) + "±" * chance(0.08) + choice((number, author.radical))(): 6,
        lambda: "-" + number(): 7,
        lambda: choice(FORMULA_LETTERS) + "=": 2.5,
        lambda: minus() + fraction(integer(), integer()): 3,
        point: 7,
        lambda: ";".join(value() for _ in range(randint(2, 5))) + choice(("", ";...", ";...")): 4,
        lambda: "{" + "±" * chance(0.1) + listed([value() for _ in range(randint(1, 4))]) + "}": 3.5,
        lambda: "{" + ";".join(point() for _ in range(randint(2, 3))) + "}": 1,
        lambda: "{" + letter + "|" + letter + choice("<≤>≥≠") + value() + "}": 1,
        lambda: BAR_OPEN + choice((letter, author.linear())) + BAR_CLOSE: 1.5,
        author.formula: 10,
        author.exponential: 6,
        recurrence: 7,
        lambda: choice(("", call(author) + "=", "A=")) + growth(author): 5,
        lambda: value() + choice("+-±") + imaginary(author): 4,
    }
    if isinstance(style, Typeface) and not style.unsteadiness:
        forms[lambda: "∪".join(interval() for _ in range(weighted({1: 3, 2: 1})))] = 2
        forms[about_an_angle] = 6
    while len(markup := weighted(forms)()) > longest:
        pass
    return markup


def spelled(word: str, style: Style) -> Box:
    word = word.replace("θ", "t") if style.unsteadiness else word
    if len(word.rstrip(",.?:")) == 1 and word[0] in LONE_LETTERS and (word[0] != "a" or chance(0.2)):
        box = typeset(word[0], style)
        box.append(text(word[1:], style))
        return box
    if word[0].isdigit() and word.endswith("th") and chance(0.5):
        box = text(word[:-2], style)
        box.place(text("th", style, 0.7), box.width, -0.45)
        return box
    return text(word, style)


def has_letters(word: str) -> bool:
    return sum(character.isalpha() for character in word) > 1 or word in ("a", "A", "I")


def set_in_line(parts: list[list[str] | str], style: Style) -> Box:
    """Each part is a run of words, or maths. A plain number or a lone letter among words is one of them."""
    box, gap = Box(), style.word_gap * (uniform(0.8, 2) if chance(0.3) else 1)
    for part in parts:
        box.width += gap * bool(box.marks)
        if isinstance(part, str):
            box.append(typeset(part, style))
            continue
        box.note(WORDS)
        for at, word in enumerate(part):
            if at:
                box.note(" ")
            box.append(spelled(word, style), gap * bool(at))
        box.note(WORDS_END)
    return box


def run_of_words(count: int, begins: bool) -> list[str]:
    while True:
        run = [weighted(LONE_LETTERS) if chance(0.1) else wording.word() for _ in range(count)]
        run[-1] = choice(wording.LEADS.split()) if chance(0.35) else run[-1]
        run[0] = choice(wording.OPENERS.split()) if begins and chance(0.6) else run[0]
        if any(map(has_letters, run)) and (run[0].isalpha() or not begins):
            break
    for at, word in enumerate(run):
        is_first = run[at - 1][-1] in ".?" if at else begins
        stop = weighted({"": 86, ",": 6, ".": 5, "?": 1.5, ":": 1})
        run[at] = (word[0].upper() + word[1:] if is_first and word.isascii() else word) + stop
    return run


def sentence(style: Style, length: int, begins: bool = False) -> Box:
    """About `length` characters from anywhere in a question, or from where it begins."""
    parts: list[list[str] | str] = []
    is_prose, in_words = chance(0.3), begins or chance(0.75)
    while length > 0 or len(parts) < 2 - in_words:
        if in_words or is_prose:
            run = run_of_words(max(1, length // 6) if is_prose else randint(1, 2 + length // 12), begins and not parts)
            parts.append(run)
            length -= len(" ".join(run))
            if is_prose:
                break
        else:
            markup = phrase(style, max(12, min(26, length))) + weighted({"": 12, ";": 4, ".": 2, "?": 3})
            parts.append(markup)
            length -= len(markup) + 2
        in_words = not in_words
    if isinstance(parts[-1], list) and parts[-1][-1][-1].isalnum():
        parts[-1][-1] += weighted({"": 6, ".": 2, "?": 2})
    if isinstance(parts[-1], list) and chance(0.04):
        parts.append(BLANK)
    return set_in_line(parts, style)


def enumeration() -> list[list[str] | str]:
    """Such as "-4, 0, and 4" or "I and II, only"."""
    joiner, only = choice(("and", "and", "and", "or")), chance(0.3)
    items = [choice(("I", "II", "III")) for _ in "123"] if chance(0.15) else [value() for _ in "123"]
    before, last = items[: randint(1, 2)], items[2]
    stop = "," * (len(before) > 1 and chance(0.7))
    parts: list[list[str] | str] = []
    if all(item.isalnum() for item in before):
        run = (", ".join(before) + stop).split()
    else:
        run = []
        parts.append(";".join(before) + stop.replace(",", ";"))
    if last.isalnum():
        return [*parts, [*run, joiner, last + "," * only, *["only"] * only]]
    return [*parts, [*run, joiner], last + ";" * only, *[["only"]] * only]


def option(style: Style) -> Box:
    """One answer of a multiple choice, or two side by side."""

    def answer() -> Box:
        if chance(0.14):
            return sentence(style, randint(4, 24))
        if chance(0.18):
            return set_in_line(enumeration(), style)
        return typeset(weighted({phrase(style, 24): 7, value(): 2, "$" + number(): 0.6, number() + "%": 0.2}), style)

    box = Box()
    for _ in range(weighted({1: 9, 2: 1})):
        box.width += uniform(1.2, 3) * bool(box.marks)
        box.append(text(wording.option_label(), style).as_label())
        box.append(answer(), style.word_gap * uniform(0.8, 2.5))
    return box


def row_of_options(style: Style) -> Box:
    """All the answers of a multiple choice, where they are short enough to share a line."""
    box, form = Box(), choice(("({})", "{})", "{}."))
    within = style.word_gap * uniform(0.8, 1.6)
    between = within + uniform(0.2, 1.6)
    for mark in choice(("ABCD", "ABCD", "abcd", "1234", "ABCDE", "abc")):
        box.append(text(form.format(mark), style).as_label(), between * bool(box.marks))
        box.append(typeset(weighted({value(): 4, phrase(style, 7): 1}), style), within)
    return box


def foreign_glyph(trace: Trace, style: Style) -> Glyph:
    if not isinstance(style, Hand):
        return outline(trace)
    points = trace.points + np.random.normal(0, 0.025, trace.points.shape)
    return glyph_of(points, trace.ends, trace.advance * 0.9, style.pen)


def foreign_words(style: Style) -> Box:
    box, size = Box(), uniform(0.9, 1.35 if style.handwritten else 1.1)
    face = choice(bank().foreign_hands if isinstance(style, Hand) else bank().foreign_print)
    usual = [face[character] for character in HAN_IN_EXERCISES if character in face and chance(0.9)]
    among = usual if usual and chance(0.6) else list(face.values())
    for trace in choices(among, k=weighted({1: 1, 2: 3, 3: 3, 5: 1, 9: 1})):
        put(box, foreign_glyph(trace, style), "", style, size)
    box.append(text(":" * chance(0.6), style), uniform(0, 0.3))
    return box.as_token(FOREIGN)
