"""Trains the locator or the recogniser for a given time: on a GPU, or under torchrun with a process for each core."""

import argparse
import os
import random
import time
from collections import defaultdict, deque
from collections.abc import Iterator
from pathlib import Path
from queue import Queue
from threading import Thread

import torch
from torch import Tensor, distributed, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader

from batches import Batch, Batches
from locator import Locator
from markup import CACHE
from muon import Muon
from pen import drawn_shapes, traced_shapes
from recogniser import Recogniser

NETWORKS: dict[str, type[nn.Module]] = {"locator": Locator, "recogniser": Recogniser}
WARM_UP_STEPS = 100
REPORT_SECONDS = 20
RANK = int(os.environ.get("RANK", 0))


def never_waiting(source: Iterator[Batch]) -> Iterator[Batch]:
    """Feeds a GPU. When the workers fall behind, earlier ink is photographed anew."""
    ready: Queue[Batch] = Queue(4)
    recent: deque[Batch] = deque(maxlen=1500)

    def fetch() -> None:
        for batch in source:
            ready.put(batch)

    Thread(target=fetch, daemon=True).start()
    while True:
        if len(recent) > 20 and ready.empty():
            yield random.choice(recent)
        else:
            recent.append({name: values.cuda(non_blocking=True) for name, values in ready.get().items()})
            yield recent[-1]


def agree(network: nn.Module, pictures: int, elapsed: float) -> float:
    """Averages the processes' gradients, and their clocks so that they stop together."""
    gradients = [weight.grad for weight in network.parameters()]
    share = pictures**0.5
    sums = torch.cat([gradient.flatten() * share for gradient in gradients] + [torch.tensor([share, elapsed])])
    distributed.all_reduce(sums)
    for gradient, mean in zip(gradients, (sums[:-2] / sums[-2]).split([g.numel() for g in gradients]), strict=True):
        gradient.copy_(mean.view(gradient.shape))
    return float(sums[-1]) / distributed.get_world_size()


def train(network: nn.Module, batches: Iterator[Batch], seconds: float, peak_rate: float) -> nn.Module:
    """Gives the network with its weights averaged over the last steps."""
    named = dict(network.named_parameters())
    hidden = [name for name, weight in named.items() if weight.ndim > 1 and min(weight.shape[:2]) >= 16]
    hidden = [name for name in hidden if not any(part in name for part in ("embed", "write", "name_glyph"))]
    muon = Muon([named.pop(name) for name in hidden])
    adam = torch.optim.AdamW(named.values(), betas=(0.9, 0.98), weight_decay=0.01, fused=True)
    smoothed = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(0.93))
    start = reported = time.monotonic()
    totals: dict[str, list[Tensor]] = defaultdict(list)
    for step, batch in enumerate(batches, 1):
        with torch.autocast("cuda", torch.bfloat16, enabled=batch["ink"].is_cuda):
            losses = network.losses(batch)
        network.zero_grad()
        torch.stack([loss for loss in losses.values() if loss.requires_grad]).sum().backward()
        elapsed = time.monotonic() - start
        elapsed = agree(network, len(batch["ink"]), elapsed) if distributed.is_initialized() else elapsed
        if elapsed > seconds:
            break
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        rate = peak_rate * min(step / WARM_UP_STEPS, 1.01 - elapsed / seconds)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)
        if step % 10 == 0:
            smoothed.update_parameters(network)

        for name, loss in losses.items():
            totals[name].append(loss.detach())
        if time.monotonic() - reported > REPORT_SECONDS and RANK == 0:
            means = " ".join(f"{name} {torch.stack(values).mean():.4f}" for name, values in totals.items())
            print(f"{elapsed:.0f}s step {step} {means}", flush=True)
            totals.clear()
            reported = time.monotonic()
    return smoothed.module


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--workers", type=int, default=8, help="processes that draw pictures for a GPU")
    parser.add_argument("--pixels", type=int, default=170_000, help="in each process's batch")
    parser.add_argument("--rate", type=float, default=0.002)
    parser.add_argument("--resume", action="store_true", help="start from the checkpoint in the cache")
    parser.add_argument("--out", type=Path, default=CACHE, help="the folder for the new checkpoint")
    options = parser.parse_args()

    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    network = NETWORKS[options.network]()
    if options.resume:
        network.load_state_dict(torch.load(CACHE / f"{options.network}.pt"))
    seed = 100 * options.seed + RANK
    torch.manual_seed(seed)
    on_gpu = torch.cuda.is_available()
    dataset = Batches(options.network, options.pixels, seed, on_gpu)
    if on_gpu:
        # Built before the workers fork, so that they share them.
        drawn_shapes()
        traced_shapes()
        batches = never_waiting(
            iter(DataLoader(dataset, None, num_workers=options.workers, pin_memory=True, in_order=False))
        )
        # cuDNN's attention compiles anew for every shape of batch.
        torch.backends.cuda.enable_cudnn_sdp(False)
        network.cuda()
    else:
        batches = iter(dataset)
        if distributed.is_torchelastic_launched():
            distributed.init_process_group("gloo")
    trained = train(network, batches, options.seconds, options.rate)
    if RANK == 0:
        torch.save(trained.cpu().state_dict(), options.out / f"{options.network}.pt")


if __name__ == "__main__":
    main()
