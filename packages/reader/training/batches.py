"""Endless batches of samples, sorted into a few canvas sizes so that little is padding."""

import random
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Callable, Iterator

import cv2
import numpy as np
import torch

from markup import RECOGNISERS
from scenes import CELL, OUTSIDE, Sample, locator_sample, recogniser_sample
from sheets import sheet_sample

type Batch = dict[str, torch.Tensor]
type Canvas = tuple[int, int]

# Padding costs as much as ink, but each shape of batch is planned anew, so the sides grow in small steps.
SIDES = [24, 32, 40, 48, 56, 64, 72, 80, 96, 112, 128, 144, 160, 176, 192, 224, 256, 288, 320, 368, 416, 480, 560]
SIDES += [640, 752, 880, 1024]
BATCH_PIXELS = 90_000
# A larger picture is drawn less often, in step with what it costs.
CHEAP_PIXELS = 16_000
IGNORED = -100
SMALLEST_DIGITS = {"locator": 3, "finder": 1, "print": 10, "hand": 10}
# Each recogniser sees a little of the other's writing, to tell the two apart and to read a line that has both.
SAMPLERS: dict[str, Callable[[], Sample]] = {
    "locator": locator_sample,
    "finder": sheet_sample,
    "print": lambda: recogniser_sample(handwritten=0.12),
    "hand": lambda: recogniser_sample(handwritten=0.93),
}


def token_targets(samples: list[Sample], offsets: np.ndarray) -> dict[str, np.ndarray]:
    length = -(-max(len(sample.tokens) for sample in samples) // 8) * 8
    tokens = np.full((len(samples), length), IGNORED)
    places = np.full((len(samples), length + 1, 2), np.nan, np.float32)
    places[:, 0] = 0
    for row, sample in enumerate(samples):
        tokens[row, : len(sample.tokens)] = sample.tokens
        places[row, 1 : len(sample.tokens) + 1] = (sample.places + offsets[row]) / CELL
    inked = ~np.isnan(places[..., 0])
    # A token with no ink of its own stays where the one before it was.
    latest = np.maximum.accumulate(inked * np.arange(length + 1), axis=1)
    return {"tokens": tokens, "places": np.take_along_axis(places, latest[..., None], 1), "inked": inked[:, 1:]}


def text_targets(samples: list[Sample], offsets: np.ndarray, canvas: Canvas) -> dict[str, np.ndarray]:
    text = np.zeros((len(samples), canvas[0] // CELL, canvas[1] // CELL), np.float32)
    for row, sample in enumerate(samples):
        cells = np.maximum(0, (sample.places + np.tile(offsets[row], 2)) // CELL).astype(int)
        for left, top, right, bottom in cells.tolist():
            text[row, top : bottom + 1, left : right + 1] = 1
    return {"text": text, "turns": np.array([sample.turns for sample in samples])}


def collate(network: str, samples: list[Sample], canvas: Canvas) -> Batch:
    ink = np.full((len(samples), *canvas), OUTSIDE, np.uint8)
    offsets = np.zeros((len(samples), 2), np.float32)
    for row, sample in enumerate(samples):
        height, width = sample.ink.shape
        x, y = (random.choice((0, random.randint(0, room))) for room in (canvas[1] - width, canvas[0] - height))
        ink[row, y : y + height, x : x + width] = sample.ink
        offsets[row] = x, y
    arrays = {
        "ink": ink,
        "digit_height": np.array([sample.digit_height for sample in samples], np.float32),
        "empty": np.array([not any(sample.tokens) for sample in samples]),
        "handwritten": np.array([sample.handwritten for sample in samples], np.float32),
        "angle": np.array([sample.angle for sample in samples], np.float32),
        "bounds": np.array([sample.bounds for sample in samples], np.float32) + np.tile(offsets, 2),
    }
    if network == "finder":
        arrays["cells"] = np.stack([sample.places for sample in samples])
    else:
        arrays |= token_targets(samples, offsets) if network in RECOGNISERS else text_targets(samples, offsets, canvas)
    return {name: torch.from_numpy(array) for name, array in arrays.items()}


def batches_for(network: str, seed: int) -> Iterator[Batch]:
    random.seed(seed)
    np.random.seed(seed)
    torch.manual_seed(seed)
    cv2.setNumThreads(0)
    reading = network in RECOGNISERS
    # The locator halves its grid of cells once more.
    sides = [side for side in SIDES if reading or side % (2 * CELL) == 0]
    waiting: dict[Canvas, list[Sample]] = defaultdict(list)
    while True:
        sample = SAMPLERS[network]()
        if max(sample.ink.shape) > sides[-1] or sample.digit_height < SMALLEST_DIGITS[network]:
            continue
        if reading and random.random() > (CHEAP_PIXELS / sample.ink.size) ** 0.8:
            continue
        height, width = (sides[bisect_left(sides, side)] for side in sample.ink.shape)
        waiting[height, width].append(sample)
        if (len(waiting[height, width]) + 0.5) * height * width > BATCH_PIXELS:
            yield collate(network, waiting.pop((height, width)), (height, width))
