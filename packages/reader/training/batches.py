"""Endless batches of samples, sorted into a few canvas sizes so that little is padding."""

import random
from collections import defaultdict
from collections.abc import Iterator

import cv2
import numpy as np
import torch
from torch.utils.data import IterableDataset, get_worker_info

from scenes import CELL, OUTSIDE, Sample, locator_sample, recogniser_sample

type Batch = dict[str, torch.Tensor]
type Canvas = tuple[int, int]

CANVASES: dict[str, list[Canvas]] = {
    "recogniser": [
        *[(40, 160), (48, 256), (56, 128), (56, 192), (56, 384), (64, 288), (64, 544), (72, 960), (80, 160), (80, 224)],
        *[(80, 352), (88, 672), (104, 224), (104, 416), (112, 736), (128, 288), (144, 512), (168, 288), (208, 384)],
        (272, 288),
    ],
    "locator": [
        (64, 896),
        (96, 608),
        (128, 448),
        (160, 304),
        (192, 256),
        (224, 224),
        (272, 192),
        (336, 160),
        (480, 128),
        (768, 80),
    ],
}
# A GPU plans each shape of batch at some cost. A CPU does not, and pays for every pixel of padding.
CLOSE_FITS = [
    (height, width)
    for height in (24, 32, 40, 48, 56, 64, 72, 88, 104, 128, 160, 208, 272)
    for width in (64, 96, 128, 160, 192, 224, 272, 320, 384, 464, 560, 672, 800, 1024)
    if height * width < 100_000
]
CHEAP_PIXELS = 16_000
IGNORED = -100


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
        "angle": np.array([sample.angle for sample in samples], np.float32),
        "bounds": np.array([sample.bounds for sample in samples], np.float32) + np.tile(offsets, 2),
        **(token_targets(samples, offsets) if network == "recogniser" else text_targets(samples, offsets, canvas)),
    }
    return {name: torch.from_numpy(array) for name, array in arrays.items()}


class Batches(IterableDataset):
    def __init__(self, network: str, pixels: int, seed: int, on_gpu: bool) -> None:
        self.network, self.pixels, self.seed = network, pixels, seed
        self.thrifty = network == "recogniser" and not on_gpu

    def __iter__(self) -> Iterator[Batch]:
        worker = get_worker_info()
        seed = 1000 * self.seed + (worker.id if worker else 0)
        random.seed(seed)
        np.random.seed(seed)
        cv2.setNumThreads(0)
        draw = recogniser_sample if self.network == "recogniser" else locator_sample
        canvases = sorted(
            CLOSE_FITS if self.thrifty else CANVASES[self.network], key=lambda canvas: canvas[0] * canvas[1]
        )
        waiting: dict[Canvas, list[Sample]] = defaultdict(list)
        while True:
            sample = draw()
            height, width = sample.ink.shape
            canvas = next((canvas for canvas in canvases if height <= canvas[0] and width <= canvas[1]), None)
            if canvas is None or sample.digit_height < (10 if self.network == "recogniser" else 3):
                continue
            if self.thrifty and random.random() > (CHEAP_PIXELS / sample.ink.size) ** 0.6:
                continue
            waiting[canvas].append(sample)
            if len(waiting[canvas]) >= self.pixels // (canvas[0] * canvas[1]):
                yield collate(self.network, waiting.pop(canvas), canvas)
