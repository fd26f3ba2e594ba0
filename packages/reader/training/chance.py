"""Draws from Python's generator, which each worker seeds."""

import math
from random import choices, random, uniform


def chance(probability: float) -> bool:
    return random() < probability


def log_uniform(low: float, high: float) -> float:
    return math.exp(uniform(math.log(low), math.log(high)))


def weighted[T](weights: dict[T, float]) -> T:
    return choices(list(weights), list(weights.values()))[0]
