"""The network that finds each line of writing on a page."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from batches import Batch
from camera import photograph
from layers import Residual, convolution, even_light

TYPICAL_LENGTH = 8


def doubled(planes: Tensor) -> Tensor:
    return functional.interpolate(planes, scale_factor=2.0)


class Finder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.fine = nn.Sequential(convolution(2, 16, 2, 4), convolution(16, 32, 2))
        self.middle = nn.Sequential(convolution(32, 48, 2), Residual(48))
        self.coarse = nn.Sequential(convolution(48, 64, 2), Residual(64), Residual(64), nn.Conv2d(64, 48, 1))
        self.mix = nn.Sequential(convolution(48, 48), nn.Conv2d(48, 4 * 16, 1), nn.PixelShuffle(2))
        self.detail = nn.Conv2d(32, 16, 1)
        self.say = nn.Sequential(nn.ReLU(), convolution(16, 16), nn.Conv2d(16, 6, 1))

    def outputs(self, grey: Tensor) -> Tensor:
        fine = self.fine(even_light(grey).contiguous(memory_format=torch.channels_last))
        middle = self.middle(fine)
        return self.say(self.mix(middle + doubled(self.coarse(middle))) + self.detail(fine))

    def forward(self, grey: Tensor) -> tuple[Tensor, ...]:
        """For each cell: whether it is on a line's axis, the line's reach and size in pixels, and its kind."""
        core, above, below, size, handwritten, inverted = self.outputs(grey)[0]
        lengths = (length.exp() * TYPICAL_LENGTH for length in (above, below, size))
        return core.sigmoid(), *lengths, handwritten.sigmoid(), inverted.sigmoid()

    def losses(self, batch: Batch) -> dict[str, Tensor]:
        grey, inverted = photograph(batch, inverted_share=0.12, framed_share=0.4)
        said, cells = self.outputs(grey), batch["cells"]
        core = cells[:, :1]
        kinds = torch.cat([cells[:, 4:], inverted.view(-1, 1, 1, 1).expand_as(core)], 1)
        each = {
            "lengths": (said[:, 1:4] - (cells[:, 1:4].clamp(min=1) / TYPICAL_LENGTH).log()).abs(),
            "kinds": 0.3 * functional.binary_cross_entropy_with_logits(said[:, 4:], kinds, reduction="none"),
        }
        found = functional.binary_cross_entropy_with_logits(said[:, :1], core, 1 + core)
        return {"core": 8 * found} | {name: (loss * core).sum() / (core.sum() + 100) for name, loss in each.items()}
