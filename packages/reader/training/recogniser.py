"""The network that reads a levelled problem. It writes a token and points at its ink, then looks on from there."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from batches import IGNORED, Batch
from camera import photograph
from layers import (
    HEAD,
    Attention,
    Residual,
    Turn,
    attend,
    cell_centres,
    convolution,
    even_light,
    feed_forward,
    normed,
    rotate,
    split_heads,
    turn_for,
)
from markup import TOKENS

WIDTH = 128
HEADS = WIDTH // HEAD
POINTER_HEADS = 2
ENCODER_LAYERS = 1
DECODER_LAYERS = 3


class Encoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.shapes = nn.Sequential(
            convolution(8, 16),
            convolution(16, 32, 2),
            Residual(32),
            convolution(32, 80, 2),
            Residual(80),
            Residual(80),
        )
        self.widen = normed(80, WIDTH)
        self.context = nn.ModuleList(Attention(WIDTH) for _ in range(ENCODER_LAYERS))
        self.memory = normed(WIDTH, (2 * HEADS + POINTER_HEADS) * HEAD)
        self.manner = nn.Sequential(normed(WIDTH, 32), nn.ReLU(), nn.Linear(32, 2))

    def forward(self, grey: Tensor) -> tuple[Tensor, ...]:
        """Keys, values, the keys to point at and where the cells are, for the decoder; and the odds of handwriting."""
        planes = self.shapes(
            functional.pixel_unshuffle(even_light(grey), 2).contiguous(memory_format=torch.channels_last)
        )
        centres = cell_centres(planes)
        cells, turn = self.widen(planes.flatten(2).transpose(1, 2)), turn_for(centres)
        for layer in self.context:
            cells = layer(cells, turn)
        placed, values = split_heads(self.memory(cells), 2 * HEADS + POINTER_HEADS).split(
            [HEADS + POINTER_HEADS, HEADS], 1
        )
        keys, targets = rotate(placed, turn).split([HEADS, POINTER_HEADS], 1)
        votes, weights = self.manner(cells).unbind(-1)
        return keys, values, targets.transpose(1, 2).flatten(2), centres, (votes * weights.softmax(1)).sum(1)


class DecoderLayer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.look, self.seen = normed(WIDTH, WIDTH), nn.Linear(WIDTH, WIDTH, bias=False)
        self.recall, self.recalled = normed(WIDTH, 3 * WIDTH), nn.Linear(WIDTH, WIDTH, bias=False)
        self.think = feed_forward(WIDTH)

    def forward(
        self, state: Tensor, order: Turn, place: Turn, keys: Tensor, values: Tensor, past: Tensor | None
    ) -> tuple[Tensor, Tensor]:
        placed, own_values = split_heads(self.recall(state), 3 * HEADS).split([2 * HEADS, HEADS], 1)
        queries, own_keys = rotate(placed, order).split(HEADS, 1)
        history = torch.cat([own_keys, own_values], 1)
        history = history if past is None else torch.cat([past, history], 2)
        all_keys, all_values = history.split(HEADS, 1)
        state = state + self.recalled(attend(queries, all_keys, all_values, causal=True))
        state = state + self.seen(attend(rotate(split_heads(self.look(state), HEADS), place), keys, values))
        return state + self.think(state), history


class Decoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.embed = nn.Embedding(len(TOKENS), WIDTH)
        self.layers = nn.ModuleList(DecoderLayer() for _ in range(DECODER_LAYERS))
        self.write, self.point = normed(WIDTH, len(TOKENS)), normed(WIDTH, POINTER_HEADS * HEAD)

    def scores(
        self, tokens: Tensor, places: Tensor, steps: Tensor, memory: tuple[Tensor, ...], past: tuple[Tensor, ...] = ()
    ) -> tuple[Tensor, Tensor, list[Tensor]]:
        keys, values, targets = memory
        state, order, place, histories = self.embed(tokens), turn_for(steps[..., None]), turn_for(places), []
        for index, layer in enumerate(self.layers):
            state, history = layer(state, order, place, keys, values, past[index] if past else None)
            histories.append(history)
        pointer = rotate(split_heads(self.point(state), POINTER_HEADS), place).transpose(1, 2).flatten(2)
        return self.write(state), pointer * 0.1 @ targets.transpose(1, 2), histories

    def forward(self, token: Tensor, place: Tensor, step: Tensor, *given: Tensor) -> tuple[Tensor, ...]:
        """One step: the chance of each token, where it is, how sure that place is, and the history so far."""
        keys, values, targets, centres, past = given
        written, pointed, histories = self.scores(token, place, step, (keys, values, targets), past.split(1))
        chances = pointed.softmax(-1)
        peak = centres.index_select(1, chances.argmax(-1).flatten())
        near = chances * ((centres - peak).abs().amax(-1) < 1.5)
        focus = near.sum(-1, keepdim=True)
        return written.softmax(-1), near @ centres / focus, focus, torch.cat(histories)


class Recogniser(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder, self.decoder = Encoder(), Decoder()
        # Naming each glyph from its own cell teaches the encoder long before the decoder knows where to look.
        self.name_glyph = nn.Linear(WIDTH, len(TOKENS))
        # It is not exported, so it must do no harm when training resumes without it.
        nn.init.zeros_(self.name_glyph.weight)

    def losses(self, batch: Batch) -> dict[str, Tensor]:
        grey, _ = photograph(batch, inverted_share=0)
        keys, values, targets, centres, handwritten = self.encoder(grey)
        tokens, places = batch["tokens"], batch["places"]
        previous = functional.pad(tokens[:, :-1].clamp(min=0), (1, 0))
        steps = torch.arange(tokens.shape[1])[None].float()
        # When reading, each place is the decoder's own, and now and then it is well off the middle of a glyph.
        slips = 0.12 + 0.25 * (torch.rand_like(places[:, 1:, :1]) < 0.12)
        shaken = places[:, :-1] + slips * torch.randn_like(places[:, 1:])
        written, pointed, _ = self.decoder.scores(previous, shaken, steps, (keys, values, targets))

        # Sharing a place among its four cells lets the pointer be finer than a cell.
        across, down = ((1 - (places[:, 1:, axis, None] - centres[..., axis]).abs()).clamp(min=0) for axis in (0, 1))
        shares = across * down
        named = self.name_glyph(shares @ values.transpose(1, 2).flatten(2))
        missed = (torch.xlogy(shares, shares) - shares * pointed.log_softmax(-1)).sum(-1) * (tokens > 0)
        wrong = functional.cross_entropy(written.transpose(1, 2), tokens, reduction="none")
        unnamed = functional.cross_entropy(named.transpose(1, 2), tokens, reduction="none") * batch["inked"]
        # A paragraph must not outweigh ten equations.
        lengths = (tokens != IGNORED).sum(1, keepdim=True)
        weights = 1 / lengths.clamp(min=16) / len(tokens)
        return {
            "token": (wrong * weights).sum(),
            "pointer": 0.3 * (missed * weights).sum(),
            "glyph": 0.2 * (unnamed * weights).sum(),
            "manner": 0.05 * functional.binary_cross_entropy_with_logits(handwritten, batch["handwritten"]),
            "misread": ((written.argmax(-1) != tokens) & (tokens != IGNORED)).any(1).float().mean(),
        }
