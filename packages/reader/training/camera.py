"""Turns a batch of ink into photographs: paper, ruling, light, screens, blur and noise."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from batches import Batch
from scenes import OUTSIDE


class Dice:
    """Random numbers that differ between the pictures of a batch, shaped to broadcast over them."""

    def __init__(self, like: Tensor) -> None:
        self.count, _, self.height, self.width = like.shape
        self.rolls = iter(torch.rand(128, self.count, 1, 1, 1))
        self.x = torch.arange(self.width).view(1, 1, 1, -1).float()
        self.y = torch.arange(self.height).view(1, 1, -1, 1).float()

    def between(self, low: float, high: float) -> Tensor:
        return next(self.rolls) * (high - low) + low

    def chance(self, probability: float) -> Tensor:
        return next(self.rolls) < probability

    def field(self, grain: int) -> Tensor:
        """Smooth noise that changes over about `grain` pixels."""
        coarse = torch.randn(self.count, 1, self.height // grain + 2, self.width // grain + 2)
        return functional.interpolate(coarse, (self.height, self.width), mode="bilinear", align_corners=True)

    def along(self, angle: Tensor) -> Tensor:
        return self.x * angle.cos() + self.y * angle.sin()


def blur(images: Tensor, across: Tensor, down: Tensor) -> Tensor:
    taps = torch.arange(-3, 4).view(1, 1, 1, 7)
    planes = functional.pad(images.transpose(0, 1), (3, 3, 3, 3), mode="replicate")
    for spread, shape in ((across, (-1, 1, 1, 7)), (down, (-1, 1, 7, 1))):
        kernel = (-0.5 * (taps / spread) ** 2).softmax(-1)
        planes = functional.conv2d(planes, kernel.view(shape), groups=len(images))
    return planes.transpose(0, 1)


def ruling(dice: Dice, digit_height: Tensor, angle: Tensor) -> Tensor:
    """Ruled, squared or dotted paper, from 0 to 1."""
    angle = angle + dice.between(-0.04, 0.04) + dice.chance(0.1) * dice.between(-1.6, 1.6)
    angle = angle + dice.chance(0.05) * math.pi / 2
    squared = dice.chance(0.45)
    period = (digit_height * torch.where(squared, dice.between(0.6, 2.4), dice.between(1.2, 3.4))).clamp(min=4)
    width = (digit_height * dice.between(0.012, 0.05)).clamp(min=0.4)
    wave = dice.field(128) * dice.between(0, 1.5)

    def lines(direction: Tensor, spacing: Tensor) -> Tensor:
        distance = (dice.along(direction) + wave + dice.between(0, 500)) % spacing - spacing / 2
        return torch.exp(-0.5 * (distance / width) ** 2)

    level = lines(angle + math.pi / 2, period)
    upright = lines(angle + dice.between(-0.04, 0.04), torch.where(squared, period, period * 14))
    return torch.where(
        dice.chance(0.05), level * upright, torch.maximum(level, upright * (squared | dice.chance(0.25)))
    )


def surroundings(dice: Dice, picture: Tensor, batch: Batch, digit_height: Tensor, framed: Tensor) -> Tensor:
    """A desk or the page's edge, on a side or two, clear of the problem. Where there is none, perhaps only things."""
    things = sum((dice.field(grain) * dice.between(1, 9)).tanh() * dice.between(0, 0.55) ** 3 for grain in (40, 14, 5))
    texture = things + dice.field(2) * dice.between(0, 0.04)
    picture = torch.where(batch["empty"].view(-1, 1, 1, 1) & dice.chance(0.35), 0.5 + 2 * texture, picture)
    left, top, right, bottom = batch["bounds"].T[..., None, None, None]
    for _ in range(2):
        angle = dice.between(0, 4).floor() * math.pi / 2 + dice.between(-0.15, 0.15)
        across, down = angle.cos(), angle.sin()
        reach = torch.maximum(left * across, right * across) + torch.maximum(top * down, bottom * down)
        beyond = (dice.along(angle) - reach - digit_height * 3 * dice.between(0, 1) ** 2).clamp(0, 1) * dice.chance(
            0.13
        )
        picture = torch.lerp(picture, dice.between(0.03, 1) + texture, beyond)
    # A chat bubble, a card or a screenshot of a photo has a plain border all round.
    across = torch.maximum(left - dice.x, dice.x - right) > digit_height * dice.between(0.05, 1.6)
    down = torch.maximum(top - dice.y, dice.y - bottom) > digit_height * dice.between(0.05, 1.6)
    border = (dice.between(0.9, 1.1) - 0.88 * dice.chance(0.4)).clamp(max=1)
    return torch.where((across | down) & framed, border, picture)


def photograph(batch: Batch, inverted_share: float, framed_share: float = 0.08) -> tuple[Tensor, Tensor]:
    """Gives grey levels from 1 to 255, with 0 beyond the picture's edge, and which pictures are light on dark."""
    outside = batch["ink"][:, None] == OUTSIDE
    ink = batch["ink"][:, None].float().masked_fill(outside, 0)
    dice = Dice(ink)
    digit_height, angle = (batch[name].view(-1, 1, 1, 1) for name in ("digit_height", "angle"))
    framed = dice.chance(framed_share)
    real = dice.chance(0.84) & ~(framed & dice.chance(0.7))

    typical = (ink * ink).sum((2, 3), keepdim=True) / (ink.sum((2, 3), keepdim=True) + 1)
    ink = (ink / (1.3 * typical).clamp(20, 254)).clamp(max=1) ** dice.between(0.7, 1.35)
    pressure = dice.field(7) * dice.between(0, 1) ** 2 * 0.3 + dice.field(2) * dice.between(0, 1) ** 3 * 0.3
    ink = (ink * (1 + real * (pressure + dice.field(64) * 0.1)).clamp(min=0.3)).clamp(max=1)
    behind = functional.avg_pool2d(ink.roll(1, 0).flip(3), 3, 1, 1) * dice.chance(0.16) * dice.between(0.04, 0.28)
    lines = ruling(dice, digit_height, angle) * dice.chance(0.4) * (0.06 + dice.between(0, 1) ** 1.3 * 0.85)
    contrast = torch.where(real, 0.1 + 0.85 * dice.between(0, 1) ** 0.8, dice.between(0.55, 1))
    picture = (1 - contrast * ink) * (1 - contrast * real * torch.maximum(behind, lines))
    inverted = dice.chance(inverted_share) | (framed & dice.chance(4 * inverted_share))
    picture = torch.where(inverted, (1.03 + 0.5 * dice.between(0, 1) ** 2 - picture).clamp(max=1), picture)

    stripes = torch.sin(dice.along(dice.between(0, 3.2)) * dice.between(0.3, 3) + dice.field(48) * dice.between(0, 3))
    texture = (
        stripes * dice.chance(0.12) * (0.02 + dice.between(0, 1) ** 1.5 * 0.45)
        + dice.field(3) * dice.between(0, 1) ** 3 * 0.1
    )
    texture = texture + dice.field(12) * dice.between(0, 1) ** 3 * 0.1
    shade = torch.sigmoid((dice.field(150) + dice.field(40) * 0.15) * dice.between(1, 5.5) ** 2)
    light = (1 - shade * dice.chance(0.3) * dice.between(0.1, 0.65)) * (1 + dice.field(110) * dice.between(0, 0.12))
    lit = (picture + texture * contrast) * light * dice.between(0.4, 1)
    picture = surroundings(dice, torch.where(real, lit, picture), batch, digit_height, framed)

    spread = 0.25 + real * dice.between(0, 1) ** 2.5 * (digit_height / 17).clamp(max=1.3)
    picture = blur(picture, spread * dice.between(0.75, 1.3), spread * dice.between(0.75, 1.3))
    sharpening = dice.chance(0.3) * dice.between(0, 1.3)
    picture = picture + (picture - functional.avg_pool2d(picture, 3, 1, 1, count_include_pad=False)) * sharpening
    picture = picture + torch.randn_like(picture) * contrast * real * dice.between(0, 1) ** 3 * 0.05
    return (picture * 255).round().clamp(1, 255).masked_fill(outside, 0), inverted.flatten()
