"""What the recogniser writes: one character a token. src/markup.ts turns it into maths text."""

import json
from pathlib import Path

MODEL = Path(__file__).resolve().parent.parent / "model"
CACHE = MODEL.parents[2] / ".cache" / "reader"
RECOGNISERS = ("print", "hand")

TOKENS: str = json.loads((MODEL / "vocabulary.json").read_text(encoding="utf-8"))["tokens"]
TOKEN_IDS = {token: index for index, token in enumerate(TOKENS)}

END = "∎"
FRACTION, OVER, CLOSE = "⟨", "‖", "⟩"
ROOT, INDEXED_ROOT = "√", "∛"
RAISE, LOWER, LEVEL = "↑", "↓", "↩"
LABEL, LABEL_END = "№", "»"  # around the number of a problem or an option
BLANK, UNKNOWN = "_", "�"
FOREIGN = "文"  # words in another script
RECURS = "‾"  # after each digit that has a bar or a dot over it
SO = "⇒"  # any sign that leads from one step to the next
WORDS, WORDS_END = "“", "”"
FUNCTIONS = {"㏒": "log", "㏑": "ln", "ⓢ": "sin", "ⓒ": "cos", "ⓣ": "tan"}
# Drawn as a decimal point or, as in much of the world, a comma, and read as it is drawn.
DECIMAL = "⸱"


def fraction(top: str, bottom: str) -> str:
    return f"{FRACTION}{top}{OVER}{bottom}{CLOSE}"


def raised(exponent: object) -> str:
    return f"{RAISE}{exponent}{LEVEL}"


def lowered(index: object) -> str:
    return f"{LOWER}{index}{LEVEL}"


def root(radicand: str, index: str = "") -> str:
    return f"{INDEXED_ROOT}{index}{OVER}{radicand}{CLOSE}" if index else f"{ROOT}{radicand}{CLOSE}"


def words(text: str) -> str:
    return f"{WORDS}{text}{WORDS_END}"
