"""Parts that the locator and the recogniser share."""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

HEAD = 32

type Turn = tuple[Tensor, Tensor]


def local_mean(values: Tensor, inside: Tensor) -> Tensor:
    sums = functional.avg_pool2d(functional.avg_pool2d(torch.cat([values * inside, inside], 1), 8), 5, 1, 2)
    return functional.interpolate(sums[:, :1] / (sums[:, 1:] + 1e-6), scale_factor=8.0, mode="bilinear")


def even_light(grey: Tensor) -> Tensor:
    """Contrast against the paper nearby, scaled over the whole picture and locally. Grey 0 is beyond its edge."""
    inside = (grey > 0).float()
    paper = local_mean(grey, inside)
    contrast = (paper - grey) / (paper + 24) * inside
    power = contrast * contrast
    overall = power.mean((2, 3), keepdim=True) / inside.mean((2, 3), keepdim=True) + 2e-5
    nearby = local_mean(power, inside) + 0.05 * overall
    return 0.7 * torch.cat([contrast * overall.rsqrt(), (contrast * nearby.rsqrt() + 1) * inside], 1)


def convolution(inputs: int, outputs: int, stride: int = 1, size: int = 3) -> nn.Sequential:
    layer = nn.Conv2d(inputs, outputs, size, stride, (size - 1) // 2)
    nn.init.kaiming_normal_(layer.weight)
    nn.init.zeros_(layer.bias)
    return nn.Sequential(layer, nn.ReLU(inplace=True))


class Residual(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.body = nn.Sequential(convolution(channels, channels), nn.Conv2d(channels, channels, 3, 1, 1, bias=False))

    def forward(self, planes: Tensor) -> Tensor:
        return functional.relu(planes + self.body(planes), inplace=True)


def cell_centres(planes: Tensor) -> Tensor:
    """The x and y of every cell, row by row."""
    ones = torch.ones_like(planes[0, 0], dtype=torch.float32)
    return torch.stack([ones.cumsum(1), ones.cumsum(0)], -1).flatten(0, 1)[None] - 0.5


def turn_for(places: Tensor) -> Turn:
    """Rotary positions along one or two axes, so that attention sees only how far apart two things are."""
    axes = int(places.shape[-1])
    wavelengths = torch.logspace(math.log10(3), math.log10(400), HEAD // 2 // axes)
    angles = (places[..., None] * (2 * math.pi / wavelengths)).flatten(-2)[:, None]
    cosines, sines = angles.cos(), angles.sin()
    return torch.cat([cosines, cosines], -1), torch.cat([-sines, sines], -1)


def rotate(heads: Tensor, turn: Turn) -> Tensor:
    cosines, sines = turn
    return heads * cosines + heads.roll(HEAD // 2, -1) * sines


def split_heads(features: Tensor, count: int) -> Tensor:
    return features.reshape(features.shape[0], -1, count, HEAD).transpose(1, 2)


def attend(queries: Tensor, keys: Tensor, values: Tensor, causal: bool = False) -> Tensor:
    if queries.requires_grad:
        mixed = functional.scaled_dot_product_attention(queries, keys, values, is_causal=causal)
    else:
        # The same sum in a form that exports to few operations. Decoding feeds one token, so it needs no mask.
        mixed = (queries * HEAD**-0.5 @ keys.transpose(2, 3)).softmax(-1) @ values
    return mixed.transpose(1, 2).reshape(queries.shape[0], -1, int(queries.shape[1]) * HEAD)


def normed(inputs: int, outputs: int) -> nn.Sequential:
    return nn.Sequential(nn.LayerNorm(inputs), nn.Linear(inputs, outputs, bias=False))


def feed_forward(width: int) -> nn.Sequential:
    return nn.Sequential(normed(width, 3 * width), nn.ReLU(inplace=True), nn.Linear(3 * width, width, bias=False))


class Attention(nn.Module):
    """Lets every cell see every other."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.heads = width // HEAD
        self.project, self.merge = normed(width, 3 * width), nn.Linear(width, width, bias=False)
        self.think = feed_forward(width)

    def forward(self, cells: Tensor, turn: Turn) -> Tensor:
        placed, values = split_heads(self.project(cells), 3 * self.heads).split([2 * self.heads, self.heads], 1)
        queries, keys = rotate(placed, turn).split(self.heads, 1)
        cells = cells + self.merge(attend(queries, keys, values))
        return cells + self.think(cells)
