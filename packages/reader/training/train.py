"""Trains one of the networks for a given time, under torchrun with a process for each core."""

import argparse
import time
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import torch
from torch import distributed, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from batches import Batch, batches_for
from finder import Finder
from locator import Locator
from markup import CACHE
from muon import Muon
from recogniser import Recogniser
from weights import latest

NETWORKS: dict[str, type[nn.Module]] = {"locator": Locator, "finder": Finder, "print": Recogniser, "hand": Recogniser}
WARM_UP_STEPS = 20
# Each process learns from as many batches as it can in this time, so that none waits long for a slower one.
STEP_SECONDS = {"locator": 1.5, "finder": 1.0, "print": 4.0, "hand": 3.0}
# The weights of a token that is new to the vocabulary have far to go.
ADAM_BOOST = 4
REPORT_SECONDS = 60


def gather_gradients(network: nn.Module, batches: Iterator[Batch], totals: dict[str, float], seconds: float) -> int:
    """Adds to the gradients, and to the sums of the losses. Gives the number of pictures seen."""
    pictures, until = 0, time.monotonic() + seconds
    while time.monotonic() < until:
        batch = next(batches)
        count, losses = len(batch["ink"]), network.losses(batch)
        (count * torch.stack([loss for loss in losses.values() if loss.requires_grad]).sum()).backward()
        pictures += count
        for name, loss in losses.items():
            totals[name] += count * loss.item()
    totals["pictures"] += pictures
    return pictures


def agree(network: nn.Module, pictures: int, elapsed: float) -> tuple[int, float]:
    """Averages the processes' gradients. Gives their pictures, and their mean clock so that they stop together."""
    gradients = [weight.grad for weight in network.parameters()]
    sums = torch.cat([gradient.flatten() for gradient in gradients] + [torch.tensor([pictures, elapsed])])
    distributed.all_reduce(sums)
    for gradient, mean in zip(gradients, (sums[:-2] / sums[-2]).split([g.numel() for g in gradients]), strict=True):
        gradient.copy_(mean.view(gradient.shape))
    return int(sums[-2]), float(sums[-1]) / distributed.get_world_size()


def train(network: nn.Module, batches: Iterator[Batch], seconds: float, peak_rate: float, checkpoint: Path) -> None:
    """Keeps the weights, averaged over the last steps, in `checkpoint`."""
    named = dict(network.named_parameters())
    hidden = [name for name, weight in named.items() if weight.ndim > 1 and min(weight.shape[:2]) >= 16]
    hidden = [name for name in hidden if not any(part in name for part in ("embed", "write", "name_glyph", "manner"))]
    muon = Muon([named.pop(name) for name in hidden])
    adam = torch.optim.AdamW(named.values(), betas=(0.9, 0.98), weight_decay=0.01, fused=True)
    smoothed = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.95))
    totals: dict[str, float] = defaultdict(float)
    start, step, seen, elapsed, reported = time.monotonic(), 0, 0, 0.0, 0.0
    while elapsed < seconds:
        network.zero_grad()
        own_pictures = gather_gradients(network, batches, totals, STEP_SECONDS[checkpoint.stem])
        pictures, elapsed = agree(network, own_pictures, time.monotonic() - start)
        step, seen = step + 1, seen + pictures
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        rate = peak_rate * min(step / WARM_UP_STEPS, 1.01 - elapsed / seconds)
        adam.param_groups[0]["lr"] = ADAM_BOOST * rate
        adam.step()
        muon.step(rate)
        if step % 5 == 0:
            smoothed.update_parameters(network)
        if distributed.get_rank() == 0 and elapsed >= min(seconds, reported + REPORT_SECONDS):
            own = totals.pop("pictures")
            means = " ".join(f"{name} {total / own:.4f}" for name, total in totals.items())
            print(f"{elapsed:.0f}s step {step} pictures {seen} {means}", flush=True)
            torch.save(smoothed.module.state_dict(), checkpoint)
            totals.clear()
            reported = elapsed


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--rate", type=float, default=0.002)
    parser.add_argument("--resume", action="store_true", help="start from the last checkpoint, or else from ../model")
    options = parser.parse_args()

    distributed.init_process_group("gloo")
    torch.set_flush_denormal(True)
    torch.manual_seed(options.seed)
    network, checkpoint = NETWORKS[options.network](), CACHE / f"{options.network}.pt"
    network = latest(network, options.network) if options.resume else network
    batches = batches_for(options.network, 100 * options.seed + distributed.get_rank())
    train(network, batches, options.seconds, options.rate, checkpoint)


if __name__ == "__main__":
    main()
