"""Traces the fonts of fonts.txt into .cache/reader/glyphs.pickle: outlines, and centre lines for handwriting."""

import pickle
import string
from pathlib import Path

import cv2
import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont
from skimage.morphology import skeletonize

from glyphs import BANK, HAN_IN_EXERCISES, Bank, Face, Family, Trace
from markup import CACHE

EM = 128
ORIGIN = (EM, 2 * EM)
CHARACTERS = string.ascii_letters + string.digits + "+-−–=<>≤≥≠±×·•÷/*∗^()[]{}|.,:;?!'’$£€%π°#\"“”"
RARE_SYMBOLS = "∫∑∏∞∂∆→⇒⇔∴∈∪∩θααβγδερρλμστφω≈∠∘"
SYMBOL_FONTS = {
    "fonts-stix": ["STIXGeneral-Regular.otf", "STIXGeneral-Italic.otf"],
    "fonts-dejavu-core": ["DejaVuSans.ttf", "DejaVuSerif.ttf"],
    "fonts-linuxlibertine": ["LinLibertine_R.otf", "LinLibertine_RI.otf"],
} | {
    name: [f"{name}-greek-400-normal.woff", f"{name}-greek-400-italic.woff"]
    for name in ("tinos", "arimo", "carlito", "noto-serif", "open-sans")
}
HAN_FONTS = ["noto-serif-sc", "noto-sans-sc"]
HAN = "".join(map(chr, range(0x4E00, 0x9F00, 23))) + HAN_IN_EXERCISES
CYRILLIC = "".join(map(chr, range(0x430, 0x450)))
NEIGHBOURS = [(0, 1), (1, 0), (0, -1), (-1, 0), (1, 1), (1, -1), (-1, 1), (-1, -1)]


def bitmap(font: ImageFont.FreeTypeFont, character: str) -> np.ndarray:
    image = Image.new("L", (3 * EM, 3 * EM))
    ImageDraw.Draw(image).text(ORIGIN, character, 255, font, anchor="ls")
    return (np.asarray(image) > 127).astype(np.uint8)


def outlines(ink: np.ndarray) -> list[np.ndarray]:
    contours, _ = cv2.findContours(ink, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    return [cv2.approxPolyDP(contour, 0.8, True)[:, 0] for contour in contours]


def centre_lines(ink: np.ndarray) -> list[np.ndarray]:
    """Walks the skeleton from its loose ends, joining each walk to what was walked before."""
    pixels = {(int(x), int(y)) for y, x in np.argwhere(skeletonize(ink > 0))}
    left = set(pixels)

    def around(pixel: tuple[int, int], among: set[tuple[int, int]]) -> list[tuple[int, int]]:
        return [near for dx, dy in NEIGHBOURS if (near := (pixel[0] + dx, pixel[1] + dy)) in among]

    lines = []
    while left:
        path = [min(left, key=lambda pixel: (len(around(pixel, left)), pixel))]
        left.remove(path[0])
        while onward := around(path[-1], left):
            path.append(onward[0])
            left.remove(onward[0])
        if len(path) > 5 or not any(around(end, pixels - set(path)) for end in (path[0], path[-1])):
            lines.append(np.array([*path[::5], path[-1]]))
    return lines


def trace_face(path: Path, characters: str = CHARACTERS, as_strokes: bool = False) -> Face:
    font = ImageFont.truetype(str(path), EM)
    present = TTFont(path).getBestCmap()
    rows = np.flatnonzero(bitmap(font, next(tall for tall in "8HНΗ" if ord(tall) in present)).any(1))
    height = float(rows[-1] - rows[0] + 1)
    face: Face = {}
    for character in characters:
        ink = bitmap(font, character)
        if ord(character) not in present or not ink.any():
            continue
        parts = centre_lines(ink) if as_strokes else outlines(ink)
        if parts:
            points = (np.concatenate(parts) - ORIGIN) / height
            ends = np.cumsum([len(part) for part in parts]).tolist()
            face[character] = Trace(points.astype(np.float16), ends, font.getlength(character) / height)
    return face


def find(package: str, name: str) -> Path:
    return next((CACHE / "fonts" / package.removeprefix("@fontsource/")).rglob(name))


def main() -> None:
    rare = [trace_face(find(package, name), RARE_SYMBOLS) for package, names in SYMBOL_FONTS.items() for name in names]
    foreign = [trace_face(find("fonts-ipafont-mincho", "ipam.ttf"), HAN)]
    foreign += [trace_face(find(name, f"{name}-chinese-simplified-400-normal.woff"), HAN) for name in HAN_FONTS]
    foreign_hands = [
        trace_face(find("long-cang", "long-cang-chinese-simplified-400-normal.woff"), HAN, as_strokes=True),
        trace_face(find("fonts-klee", "KleeOne-Regular.ttf"), HAN, as_strokes=True),
        trace_face(find("marck-script", "marck-script-cyrillic-400-normal.woff"), CYRILLIC, as_strokes=True),
    ]
    listed = find("wamerican-small", "american-english-small").read_text(encoding="utf-8").split()
    dictionary = [word for word in listed if word.isascii() and word.isalpha() and len(word) < 12]
    bank = Bank([], [], [], rare, foreign, foreign_hands, dictionary)
    for line in Path(__file__).with_name("fonts.txt").read_text(encoding="utf-8").splitlines():
        if line.startswith("#"):
            continue
        kind, weight, package, *files = line.split()
        faces = [trace_face(find(package, name)) for name in files]
        if kind == "hand":
            bank.hand_outlines.append(Family(faces[0], faces[0], float(weight)))
            bank.hand_strokes.append(trace_face(find(package, files[0]), as_strokes=True))
        else:
            bank.printed.append(Family(faces[0], faces[-1], float(weight)))
    BANK.write_bytes(pickle.dumps(bank))


if __name__ == "__main__":
    main()
