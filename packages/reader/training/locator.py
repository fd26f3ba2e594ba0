"""The small network that finds the problem in a picture, and how large, turned and tilted it is."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from batches import Batch
from camera import photograph
from layers import Attention, Residual, cell_centres, convolution, even_light, turn_for

TYPICAL_HEIGHT = 20
TILT_UNIT = 0.2


class Locator(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.fine = nn.Sequential(
            convolution(2, 16, 2, 4), convolution(16, 32, 2), convolution(32, 48, 2), Residual(48)
        )
        self.coarse = convolution(48, 96, 2)
        self.context = nn.ModuleList(Attention(96) for _ in range(3))
        self.widen = nn.Sequential(nn.LayerNorm(96), nn.Linear(96, 48))
        self.mix = convolution(48, 48)
        self.text = nn.Conv2d(48, 1, 1)
        self.summary = nn.Sequential(nn.LayerNorm(96), nn.Linear(96, 96), nn.ReLU(), nn.Linear(96, 7))

    def outputs(self, grey: Tensor) -> tuple[Tensor, Tensor]:
        fine = self.fine(even_light(grey).contiguous(memory_format=torch.channels_last))
        coarse = self.coarse(fine)
        cells, turn = coarse.flatten(2).transpose(1, 2), turn_for(cell_centres(coarse))
        for layer in self.context:
            cells = layer(cells, turn)
        context = self.widen(cells).transpose(1, 2).reshape(grey.shape[0], 48, coarse.shape[2], coarse.shape[3])
        text = self.text(self.mix(fine + functional.interpolate(context, scale_factor=2.0)))
        weights = functional.avg_pool2d(text.detach().sigmoid(), 2).flatten(1)[..., None] + 1e-4
        return text[:, 0], self.summary((cells * weights).sum(1) / weights.sum(1))

    def forward(self, grey: Tensor) -> tuple[Tensor, ...]:
        text, summary = self.outputs(grey)
        size, tilt, inverted, turns = summary[0].split([1, 1, 1, 4])
        return text.sigmoid(), size.exp() * TYPICAL_HEIGHT, tilt * TILT_UNIT, inverted.sigmoid(), turns.softmax(0)

    def losses(self, batch: Batch) -> dict[str, Tensor]:
        grey, inverted = photograph(batch, inverted_share=0.12, framed_share=0.3)
        text, summary = self.outputs(grey)
        present = batch["text"].amax((1, 2))
        size = (batch["digit_height"] / TYPICAL_HEIGHT).log()
        each = {
            "size": (summary[:, 0] - size).abs(),
            "tilt": (summary[:, 1] - batch["angle"] / TILT_UNIT).abs(),
            "inverted": functional.binary_cross_entropy_with_logits(summary[:, 2], inverted.float(), reduction="none"),
            "turns": functional.cross_entropy(summary[:, 3:], batch["turns"], reduction="none"),
        }
        # Missing part of a problem costs more than taking in some paper.
        found = functional.binary_cross_entropy_with_logits(text, batch["text"], 1 + 2 * batch["text"])
        return {"text": 6 * found} | {name: (loss * present).mean() for name, loss in each.items()}
