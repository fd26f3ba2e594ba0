"""Random maths in markup: shaped like textbook exercises, but loose enough that only looking gives the answer."""

from collections.abc import Callable
from random import choice, choices, randint, sample

from chance import chance, weighted
from markup import BLANK, DECIMAL, RECURS, UNKNOWN, fraction, lowered, raised, root, words

LETTERS = (
    {"x": 75.0, "y": 9, "a": 6, "b": 3, "n": 3, "m": 2.5, "t": 2.5, "z": 2}
    | dict.fromkeys("cdkpqruvwsh", 1.3)
    | dict.fromkeys("ifgjXY", 0.3)
)
LETTER_SETS = ["xyz"] * 12 + ["abc"] * 4 + ["mnp", "pqr", "uvw", "rst", "cdk", "yxz", "xab"]
# Greek letters have no token, but must not be taken for the Latin ones beside them.
LOOK_ALIKES = ["ρ", "ρp", "pρ", "ρx", "α", "αa", "aα"]
FORMULA_LETTERS = "ABCDEFGHIKLMNPQRSTVWXYabcdefghijklmnpqrstuvwxyzπ"
BAR_OPEN, BAR_CLOSE = "⌈", "⌉"
MISSING_TERM = "␣"  # the gap that keeps a system's terms in columns


def integer() -> str:
    digits = weighted({1: 58, 2: 32, 3: 7, 4: 2, 5: 0.7, 6: 0.3})
    value = randint(10 ** (digits - 1), 10**digits - 1)
    if digits > 1 and chance(0.12):
        value = round(value, 1 - digits)
    return f"{value:,}" if value > 999 and chance(0.25) else str(value)


def number() -> str:
    if chance(0.9):
        return "0" if chance(0.02) else integer()
    whole = weighted({"0": 5, str(randint(1, 9)): 6, str(randint(10, 199)): 4, "": 0.3})
    return whole + DECIMAL + "".join(choices("0123456789", k=weighted({1: 5, 2: 4, 3: 0.8})))


def recurring() -> str:
    lengths: list[dict[int, float]] = [{0: 3, 1: 1}, {1: 5, 2: 3, 3: 1}]
    settled, repeated = (choices("0123456789", k=weighted(counts)) for counts in lengths)
    # As many have no mark, so that only looking tells.
    mark = RECURS * chance(0.45)
    return choice(("0", "0", integer())) + DECIMAL + "".join(settled) + "".join(digit + mark for digit in repeated)


def sign() -> str:
    return choice("+-")


def minus(probability: float = 0.15) -> str:
    return "-" if chance(probability) else ""


def relation() -> str:
    return weighted({"=": 80, "<": 5, ">": 5, "≤": 5, "≥": 5, "≠": 0.5})


class Author:
    """Writes maths with one person's habits: their letters, their times sign, their fractions."""

    def __init__(self) -> None:
        self.letters = choice(LETTER_SETS)[: weighted({2: 4, 3: 1})] if chance(0.25) else weighted(LETTERS)
        self.letters = choice("aabcdlmnpqrstuvwwyz") if chance(0.18) else self.letters
        self.letters = choice(LOOK_ALIKES) if chance(0.018) else self.letters
        self.times = weighted({"×": 6, "·": 3})
        self.divide = weighted({"÷": 7, "/": 3})
        self.typed = chance(0.03)
        self.fractional_powers = False

    def power(self, exponent: str) -> str:
        if self.typed:
            return f"^{exponent}" if exponent.isalnum() else f"^({exponent})"
        return raised(exponent)

    def exponent(self) -> str:
        kind = weighted({"square": 50, "small": 34, "large": 7, "negative": 6, "fraction": 3, "letter": 2})
        if kind == "fraction" or (self.fractional_powers and chance(0.8)):
            top, bottom = (str(randint(low, 9) if chance(0.92) else randint(10, 24)) for low in (1, 2))
            top = minus(0.1) + top
            return minus(0.2) * top.isdigit() + (
                fraction(top, bottom) if chance(0.75) and not self.typed else f"{top}/{bottom}"
            )
        small = weighted({3: 8, 4: 5, 5: 3, 6: 2, 7: 2, 8: 2, 9: 2, 0: 1, 1: 0.7})
        by_kind = {"square": 2, "small": small, "large": randint(10, choice((20, 40))), "negative": -randint(1, 9)}
        return str(by_kind.get(kind, choice("xnmk")))

    def over(self, top: str, bottom: str) -> str:
        if self.typed or chance(0.05):
            return "/".join(side if side.isalnum() else f"({side})" for side in (top, bottom))
        return fraction(top, bottom)

    def simple_fraction(self) -> str:
        return self.over(minus(0.04) + integer(), integer())

    def coefficient(self) -> str:
        text = "" if chance(0.25) else self.simple_fraction() if chance(0.06) else number()
        return "" if text in ("0", "1") and chance(0.75) else text

    def monomial(self, powers: float = 0.4) -> str:
        letters = sorted(sample(self.letters, randint(1, len(self.letters)) if chance(powers + 0.1) else 1))
        parts = [letter + (self.power(self.exponent()) if chance(powers) else "") for letter in letters]
        return self.coefficient() + (self.times if chance(0.015) else "") + "".join(parts)

    def joined(self, terms: list[str]) -> str:
        return minus() + terms[0] + "".join(sign() + (f"(-{term})" if chance(0.02) else term) for term in terms[1:])

    def linear(self) -> str:
        terms = [self.monomial(0), self.simple_fraction() if chance(0.04) else number()]
        terms[1] = self.monomial(0) if len(self.letters) > 1 and chance(0.5) else terms[1]
        terms += [choice((self.monomial(0), number())) for _ in range(weighted({0: 12, 1: 2, 2: 0.5}))]
        return self.joined(terms if chance(0.78) else sample(terms, len(terms)))

    def polynomial(self) -> str:
        if chance(0.25):
            return self.joined([self.monomial(0.6) for _ in range(randint(2, 3))])
        letter, degree = self.letters[0], weighted({2: 14, 3: 4, 4: 1.5, 5: 0.7})
        powers = [degree, *(power for power in range(degree - 1, 0, -1) if chance(0.75))]
        terms = [self.coefficient() + letter + (self.power(str(power)) if power > 1 else "") for power in powers]
        return self.joined([*terms, number()] if chance(0.88) else terms)

    def piece(self) -> str:
        return weighted({self.linear: 5, self.monomial: 3, number: 3, self.polynomial: 1.5})()

    def bracketed(self, inside: str, powers: float = 0.15) -> str:
        text = f"[{inside}]" if chance(0.4 if "(" in inside else 0.015) else f"({inside})"
        return text + (self.power(self.exponent()) if chance(powers) else "")

    def product(self) -> str:
        lead = weighted({"": 4, number(): 5, self.monomial(): 1.5, self.simple_fraction(): 0.6})
        count = weighted({1: 6, 2: 1}) if lead else weighted({1: 3, 2: 6, 3: 0.5})
        factors = [weighted({self.linear: 16, self.polynomial: 2, self.monomial: 3})() for _ in range(count)]
        if chance(0.05):
            factors[0] = self.joined([number(), number() + self.bracketed(self.linear())])
        # Some countries print a full stop for "times".
        lead += "." * (lead.isdigit() and chance(0.04))
        return lead + (self.times if chance(0.06) else "").join(self.bracketed(factor) for factor in factors)

    def quotient(self) -> str:
        def side() -> str:
            if chance(0.86):
                return self.piece()
            nested = self.joined([self.over(number(), self.monomial(0.1)), number()][: randint(1, 2)])
            sums = (self.joined([number(), self.radical()]), self.exponential() + sign() + number())
            return choice((self.product(), self.radical(), *sums, nested))

        text = self.over(side(), weighted({number(): 3, self.letters[0]: 1.5, side(): 5.5}))
        return self.bracketed(text, 0.9) if chance(0.07) else text

    def radical(self) -> str:
        inside = self.over(self.monomial(), number()) if chance(0.07) else number() if chance(0.25) else self.piece()
        index = weighted({"": 14, "3": 3, "4": 1.2, str(randint(2, 9)): 1})
        return (number() if chance(0.25) else "") + root(inside, index)

    def absolute(self) -> str:
        inside = weighted({self.linear(): 6, self.monomial(): 2, minus(0.6) + number(): 1})
        return (number() if chance(0.25) else "") + BAR_OPEN + inside + BAR_CLOSE

    def function(self) -> str:
        name = weighted(
            {
                "㏒": 3,
                "㏒" + lowered(choice((randint(2, 12), randint(2, 5), 2, choice("xxab")))): 5,
                "㏑": 3,
                choice("ⓢⓒⓣ"): 1.5,
            }
        )
        angle = f"{randint(1, 24) * 15}°" if name in "ⓢⓒⓣ" else number()
        argument = choice((f"({self.piece()})", f"({self.linear()})", self.letters[0], angle))
        return (integer() if chance(0.15) else "") + name + argument

    def exponential(self) -> str:
        base = weighted({integer(): 6, "e": 3, f"({self.simple_fraction()})": 1})
        squared = self.letters[0] + self.power("2") + choice(("", sign() + self.monomial(0)))
        exponent = weighted({self.linear(): 5, minus() + self.monomial(0): 3, self.letters[0]: 3, squared: 1.5})
        return (integer() + self.times if chance(0.15) else "") + base + self.power(exponent)

    def arithmetic(self, depth: int = 0, fractions: float | None = None) -> str:
        stacked = weighted({0.0: 7, 0.3: 1, 0.9: 2}) if fractions is None else fractions

        def operand() -> str:
            if chance(stacked):
                return (str(randint(1, 12)) if chance(0.15) else "") + fraction(integer(), integer())
            if depth < 2 and chance(0.14):
                inside = self.arithmetic(depth + 1, stacked) if chance(0.7) else "-" + number()
                return (number() if chance(0.2) else "") + self.bracketed(inside)
            if depth < 1 and chance(0.03):
                return fraction(integer() + self.power(self.exponent()), integer())
            if depth < 1 and chance(0.015):
                return number() * chance(0.4) + BAR_OPEN + self.arithmetic(1, 0) + BAR_CLOSE
            if depth < 1 and chance(0.04):
                return fraction(self.arithmetic(2, 0.25), choice((number(), self.arithmetic(2, 0.15))))
            if chance(0.03):
                return choice((root(integer()), number() + "%", f"{BAR_OPEN}-{integer()}{BAR_CLOSE}"))
            return number() + (self.power(self.exponent()) if chance(0.11) else "")

        text = minus(0.07) + operand()
        for _ in range(weighted({1: 10, 2: 7, 3: 3, 4: 1.2, 6: 0.3} if depth == 0 else {1: 6, 2: 1})):
            text += weighted({"+": 3, "-": 3, self.times: 3, self.divide: 3.4}) + operand()
        return text

    def expression(self) -> str:
        terms: dict[Callable[[], str], float] = {
            self.product: 8,
            self.quotient: 9,
            self.radical: 4.5,
            self.absolute: 2,
            self.function: 2.5,
            self.exponential: 3.5,
            self.monomial: 3,
        }
        if chance(0.48):
            return self.linear() if chance(0.5) else self.polynomial()
        term = weighted(terms)
        text = minus(0.08) + term()
        for _ in range(weighted({0: 5, 1: 5, 2: 1})):
            operator = weighted({"+": 5, "-": 5, self.times: 0.8, "÷": 0.5})
            text += operator + weighted({term: 5, number: 3, self.monomial: 2, weighted(terms): 1})()
        return text

    def equation(self) -> str:
        right = weighted({lambda: "0": 5, lambda: minus(0.2) + number(): 9, self.linear: 3, self.expression: 3})()
        sides = [self.expression(), self.simple_fraction() if chance(0.03) else right]
        if chance(0.07):
            term = choice((self.exponential, self.function))
            sides = [term(), choice((term(), term(), fraction(term(), term())))]
        return relation().join(sides if chance(0.92) else sides[::-1])

    def classwork(self) -> str:
        """The short equations in one letter, often with small fractions, that pupils copy out most."""
        letter = self.letters[0]

        def amount() -> str:
            return weighted({number(): 3, fraction(choice(("1", integer())), str(randint(2, choice((9, 20))))): 1.4})

        def multiple() -> str:
            return amount() * chance(0.6) + letter + raised(2) * chance(0.1)

        def pair() -> str:
            return sign().join(sample([integer() * chance(0.4) + letter, integer()], 2))

        def term() -> str:
            quotient = fraction(choice((pair, integer))(), choice((pair(), integer(), letter)))
            rarer = {root(pair()): 0.7, BAR_OPEN + pair() + BAR_CLOSE: 0.6, f"{integer()}%{letter}": 0.2}
            product = amount() + choice("××÷") + amount()
            usual = {multiple(): 8, amount(): 5, f"{amount()}({pair()})": 2, quotient: 2, product: 1.0}
            return weighted(usual | rarer)

        left, right = ([term() for _ in range(weighted(counts))] for counts in ({1: 2, 2: 5, 3: 2.0}, {1: 3, 2: 2.0}))
        return self.joined(left) + relation() + choice((self.joined(right), amount(), choice(("0", amount()))))

    def linear_system(self, in_columns: bool = False) -> list[str]:
        letters = choice(LETTER_SETS)[: weighted({2: 7, 3: 3})]

        def coefficient() -> str:
            return choice("abckmp") if chance(0.04) else self.coefficient()

        def row() -> str:
            terms = [coefficient() + letter for letter in letters]
            if chance(0.1 * len(letters)):
                left_out = randint(0, len(terms) - 1)
                del terms[left_out]
                if in_columns and left_out:
                    before = left_out < len(terms) and chance(0.4)
                    at = left_out if before else left_out - 1
                    terms[at] = MISSING_TERM + terms[at] if before else terms[at] + MISSING_TERM
            if chance(0.15):
                return f"{letters[1]}={self.joined([self.coefficient() + letters[0], number()])}"
            return self.joined(terms) + (self.power("2") if chance(0.03) else "") + "=" + minus(0.25) + number()

        return [row() for _ in letters]

    def compound(self) -> str:
        if chance(0.4):
            return minus(0.5) + number() + choice("<≤") + self.linear() + choice("<≤") + number()
        if chance(0.3):
            return choice((";", words("and"))).join(self.linear_system())
        parts = [choice((self.linear(), self.monomial(0))) + choice("<≤>≥") + number() for _ in "12"]
        return words(choice(("and", "or"))).join(parts)

    def formula(self) -> str:
        if chance(0.3):
            return choice(("y", f"{choice('ffffffghP')}({self.letters[0]})")) + "=" + self.expression()

        def letters() -> str:
            return "".join(choice(choice((FORMULA_LETTERS, "abcdhlmprstuvwxy"))) for _ in range(weighted({1: 5, 2: 2})))

        def term() -> str:
            product = self.coefficient() * chance(0.4) + letters() + self.power("2") * chance(0.12)
            sides = [choice((letters(), letters(), integer(), letters() + sign() + integer())) for _ in "12"]
            return weighted({product: 6, self.over(*sides): 3, fraction("1", choice("23")) + product: 0.6})

        sides = [choice((letters(), term())), self.joined([term() for _ in range(randint(1, 3))])]
        return "=".join(sides if chance(0.7) else sides[::-1])

    def quantity(self) -> str:
        """A number to rewrite, or a sum in scientific notation."""

        def scientific() -> str:
            return (
                f"{randint(1, 9)}{DECIMAL}{randint(0, 99)}{self.times}10{self.power(minus(0.5) + str(randint(1, 15)))}"
            )

        forms = [minus() + number(), number() + "%", scientific(), f"({scientific()})({scientific()})"]
        return choice([*forms, self.over(scientific(), scientific())])

    def with_recurring(self) -> str:
        return recurring() + choice(("", sign() + number(), sign() + recurring(), "x=" + number()))

    def powers(self) -> str:
        """An exercise on the laws of exponents."""

        def term() -> str:
            return self.bracketed(minus() + self.monomial(0.85), 0.8) if chance(0.4) else self.monomial(0.9)

        self.fractional_powers = chance(0.5)
        text = choice((term(), self.times.join((term(), term())), f"({self.monomial(0.8)})({self.monomial(0.8)})"))
        if chance(0.25):
            bases = [weighted({integer(): 6, f"(-{integer()})": 1, f"({self.simple_fraction()})": 0.5}) for _ in "12"]
            text = minus(0.1) + self.times.join(base + self.power(self.exponent()) for base in bases[: randint(1, 2)])
        text = self.over(text, term()) if chance(0.4) else text
        return self.bracketed(text, 1) if chance(0.2) else root(text, choice(("", "3", "4"))) if chance(0.1) else text

    def surds(self) -> str:
        """An exercise on simplifying roots."""
        index = weighted({"": 10, "3": 3, "4": 3, "5": 1.5, str(randint(2, 9)): 1})

        def inside() -> str:
            return choice((integer(), minus(0.1) + self.monomial(0.75)))

        def surd() -> str:
            kinds = {inside(): 12, fraction(inside(), inside()): 3, root(inside()): 0.5, self.arithmetic(2, 0.5): 1.5}
            radicand = weighted(kinds)
            return integer() * chance(0.4) + root(radicand, index)

        def pair() -> str:
            return choice((integer, surd))() + sign() + surd()

        sum_of = self.joined([surd() for _ in range(randint(2, 3))])
        forms = {surd(): 8, sum_of: 2, f"({surd()})({minus()}{surd()})": 1.5, f"({pair()})({pair()})": 1}
        return weighted(forms | {surd() + self.times + surd(): 1, fraction(choice((integer, surd))(), pair()): 1.5})

    def tall_fraction(self) -> str:
        top = choice((self.arithmetic(2, 0.3), self.linear(), self.polynomial()))
        text = fraction(top, choice((integer(), integer(), self.monomial(), self.arithmetic(2, 0.1))))
        return weighted({text: 5, f"{self.letters[0]}={text}": 1, f"{text}={number()}": 2})

    def complex_fraction(self) -> str:
        """Fractions above or below a bar."""

        def short() -> str:
            return choice((integer(), integer(), self.monomial(0.2)))

        def storey() -> str:
            simple, long = (fraction(part(), part()) for part in (short, self.piece))
            pair = fraction(short(), short()) + sign() + choice((fraction(short(), short()), integer()))
            return weighted({simple: 3, pair: 4, long: 2.5})

        sides = [storey(), choice((storey(), storey(), choice((number(), choice("0123"), self.linear()))))]
        return fraction(*sample(sides, 2))

    def rational(self) -> str:
        def part() -> str:
            if chance(0.25):
                return fraction(self.monomial(0.8), self.monomial(0.8))
            return fraction(self.piece(), choice((self.linear, self.polynomial))())

        return part() + choice(("+", "-", "÷", self.times, "=")) + part() + (choice("+-=") + part()) * chance(0.3)

    def jumble(self) -> str:
        """Signs in no sensible order, so that nonsense is read as nonsense and not mended."""
        return "".join(choices("0123456789" * 2 + "+-=×÷/()<>xxyab±!" + BLANK, k=randint(1, 9)))

    def beyond_algebra(self) -> str:
        """A subscript, a prime or a symbol with no token: leaving it out would make another problem."""
        text = choice((self.equation, self.equation, self.expression, self.formula))()
        places = [index + 1 for index, token in enumerate(text) if token.isalpha() and token.isascii()] or [0]
        place = choice([0, choice(places), choice(places)])
        if place and chance(0.4):
            return text[: place - 1] + UNKNOWN + text[place:]
        extra = choice((UNKNOWN, lowered(choice("012n")), "'")) if place else UNKNOWN
        if not place and chance(0.4):
            extra = "lim" + lowered(self.letters[0] + UNKNOWN + integer())
        return text[:place] + extra + text[place:]

    def problem(self) -> str:
        kinds = {self.equation: 46, self.arithmetic: 33, self.expression: 17, self.compound: 2.5, self.formula: 8}
        return weighted(
            kinds
            | {
                self.jumble: 1,
                self.beyond_algebra: 5,
                self.with_recurring: 4.5,
                self.quantity: 1.2,
                self.powers: 13,
                self.surds: 8,
                self.rational: 4,
                self.complex_fraction: 8,
                self.tall_fraction: 5,
            }
        )()


def problem(longest: int) -> str:
    while len(text := Author().problem()) > longest:
        pass
    return text
