"""Random problem numbers, instructions and prose."""

from random import choice, choices, randint

from chance import chance, weighted
from glyphs import bank
from markup import DECIMAL
from problems import LETTERS, number

COMMON = """
the the the the the of of of a a a is is is and and to to in for than that if it he she his her their they are was has
have had how many much what find more less times twice number numbers sum difference product quotient consecutive even
odd integers integer first second third one two three four five six seven eight nine ten eleven twelve fifteen twenty
thirty forty fifty hundred half each per total cost costs price sold bought paid spent left miles hours minutes speed
train car feet inches meters cm km kg length width height area perimeter rectangle triangle square angle years old older
younger age ago will be as at by from with on does did percent interest rate tax discount tickets adult child coins
dimes nickels quarters dollars cents pounds solution mixture equal equals increased decreased added subtracted divided
larger smaller greater another other same all there students class store apples books value negative result when
which which what what expression equation equivalent function graph graphs table shown below above following given value
values solution solutions point points line slope passes through zeros roots factors factored completely form standard
sequence term terms common ratio arithmetic geometric domain range vertex axis symmetry parabola parallel perpendicular
represents represent could would can not only always true statement correct written simplest solved defined where then
polynomial degree coefficient constant leading rational irrational real imaginary inverse average change interval units
maximum minimum intercept inequality system set least most every after before week month year day hour money account
increase decrease initial amount model using used formula remainder right up down shift about nearest tenth hundredth
sec csc cot Quadrant January June July John Julia
Name Date Class Period Score Worksheet Directions Answer Chapter Lesson Practice Homework Page Total marks Show
"""
INSTRUCTIONS = """
Solve|Solve|Solve for {}|Solve for {}|Solve for {}|Simplify|Simplify|Factor|Factorise|Factor completely|Evaluate|Expand
Calculate|Find {}|Find the value of {}|Solve the equation|Solve the inequality|Solve the system|Multiply|Divide|Work out
Expand and simplify|Simplify the expression|Solve by factoring|Solve each equation|Solve the following equation|Add
What is|Compute|Problem|Question|Example|Solve the system of equations|Use the quadratic formula to solve|Subtract
Solve by completing the square|Rationalize the denominator|Write as a fraction|Make {} the subject|Find the roots of
Combine like terms|Solve by substitution|Solve by elimination|Find the sum|Differentiate|Graph|Factorize|If|Given
"""
VERBS = """
solve solve solve simplify simplify evaluate find find factor expand calculate determine compute multiply divide add
write express rewrite use check show state give reduce convert complete perform estimate identify round verify
"""
TERMS = """
the the the the the each each a this these following following given indicated equation equations expression expressions
inequality system value values of of for for by in to and as if with using all real exact solution solutions answer your
unknown variable root roots zeros fraction fractions decimal simplest lowest terms form fully completely possible below
linear quadratic polynomial radical rational exponent exponents positive product quotient operation operations sum work
out factoring formula method nearest steps working number set interval notation when where which is x x y
"""
LEADS = "if if of of to to and and and is by as when for where at than from let given that equation function expression"
OPENERS = "If If If Given When What Which Which The The A An Let Find For In"
COMMON_WORDS = COMMON.split()
INSTRUCTION_FORMS = INSTRUCTIONS.strip().replace("\n", "|").split("|")


def label() -> str:
    count, letter = randint(1, 9) if chance(0.55) else randint(10, weighted({60: 4, 400: 1})), choice("abcdefgh")
    forms = {f"{count}.": 12, f"{count})": 7, f"({count})": 2.5, f"{letter})": 3, f"({letter})": 3, f"{letter}.": 1.5}
    rarer = [f"Q{count}.", f"Q{count}", f"#{count}", f"{count}.)", f"Q{count})", f"Ex {count}:", "Q.", "Q:", "•"]
    forms |= {f"{count}. {letter})": 1.2, f"{count}. ({randint(1, 4)})": 0.5}
    return weighted(forms | {choice(rarer): 3, f"({choice(('i', 'ii', 'iii', 'iv'))})": 0.7, f"{count}{letter})": 0.3})


def option_label() -> str:
    mark = weighted({str(randint(1, 5)): 4, choice("ABCDE"): 4, choice("abcde"): 2, choice("FGHJ"): 0.3})
    if chance(0.04):
        return choice(("I.", "II.", "III.", "IV."))
    return weighted({f"({mark})": 5, f"{mark})": 3, f"{mark}.": 2.5})


def word() -> str:
    if chance(0.16):
        rarer = {str(randint(1000, 2040)): 1.0, f"{randint(1000, 99999):,}": 1, f"{randint(5, 9999) / 100:.2f}": 1.5}
        amount = weighted({number().replace(DECIMAL, "."): 12.0} | rarer)
        return weighted({amount: 10, choice("$$$$£€") + amount: 3, f"{amount}%": 2})
    if chance(0.025):
        plain, count = choice(COMMON_WORDS), randint(4, 30)
        asides = (f"({plain})", f'"{plain}"', f"{plain}'s", f"{count}th", f"{count}-{plain}", "I", "II", "III", "IV")
        return choice((*asides, f"{choice('xy')}-{choice(('axis', 'intercept', 'value', 'coordinate'))}"))
    text = choice(COMMON_WORDS) if chance(0.68) else choice(bank().dictionary)
    return text.capitalize() if chance(0.09) else f"{text}-{choice(COMMON_WORDS)}" if chance(0.015) else text


def sentence(length: int) -> str:
    text = " ".join(word() + ("," if chance(0.05) else "") for _ in range(length)).rstrip(",")
    return text[0].upper() + text[1:]


def instruction() -> str:
    """Often in no sensible order, so that the network learns to spell by looking."""
    shuffled = [choice(VERBS.split()).capitalize(), *choices(TERMS.split(), k=randint(0, 4))]
    usual = choice(INSTRUCTION_FORMS).format(weighted(LETTERS))
    text = weighted({usual: 40, " ".join(shuffled): 42, sentence(randint(1, 4)): 18})
    if chance(0.05):
        heading = choice(("Problem", "Question", "Example", "Exercise")) + f" {randint(1, 20)}" * chance(0.6)
        text = f"{heading}{choice(':.')} {text}"
    return weighted({text: 16, text.lower(): 3, text.upper(): 1})
