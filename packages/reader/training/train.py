"""Trains the locator or the recogniser for a given time, on a GPU if there is one."""

import argparse
import random
import time
from collections import defaultdict, deque
from collections.abc import Iterator
from pathlib import Path
from queue import Queue
from threading import Thread

import torch
from torch import Tensor, nn
from torch.utils.data import DataLoader

from batches import Batch, Batches
from locator import Locator
from markup import CACHE
from muon import Muon
from pen import drawn_shapes, traced_shapes
from recogniser import Recogniser

NETWORKS: dict[str, type[nn.Module]] = {"locator": Locator, "recogniser": Recogniser}
WARM_UP_STEPS = 150
REPORT_SECONDS = 20


def never_waiting(source: Iterator[Batch], device: str) -> Iterator[tuple[Batch, bool]]:
    """Each batch, and whether it is new. When the workers fall behind, earlier ink is photographed anew."""
    ready: Queue[Batch] = Queue(4)
    recent: deque[Batch] = deque(maxlen=1500)

    def fetch() -> None:
        for batch in source:
            ready.put(batch)

    Thread(target=fetch, daemon=True).start()
    while True:
        if len(recent) > 20 and ready.empty():
            yield random.choice(recent), False
        else:
            batch = {name: values.to(device, non_blocking=True) for name, values in ready.get().items()}
            recent.append(batch)
            yield batch, True


def train(network: nn.Module, batches: Iterator[tuple[Batch, bool]], seconds: float, peak_rate: float) -> None:
    named = dict(network.named_parameters())
    hidden = [name for name, weight in named.items() if weight.ndim > 1 and min(weight.shape[:2]) >= 16]
    hidden = [name for name in hidden if not any(part in name for part in ("embed", "write", "name_glyph"))]
    muon = Muon([named.pop(name) for name in hidden])
    adam = torch.optim.AdamW(named.values(), betas=(0.9, 0.98), weight_decay=0.01, fused=True)
    start = reported = time.monotonic()
    totals: dict[str, list[Tensor]] = defaultdict(list)
    pictures = fresh = 0
    for step, (batch, is_new) in enumerate(batches, 1):
        elapsed = time.monotonic() - start
        if elapsed > seconds:
            return
        rate = peak_rate * min(step / WARM_UP_STEPS, 1, (1 - elapsed / seconds) / 0.7 + 0.01)
        with torch.autocast("cuda", torch.bfloat16, enabled=batch["ink"].is_cuda):
            losses = network.losses(batch)
        network.zero_grad()
        torch.stack([loss for loss in losses.values() if loss.requires_grad]).sum().backward()
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        adam.param_groups[0]["lr"] = rate
        adam.step()
        muon.step(rate)

        pictures, fresh = pictures + len(batch["ink"]), fresh + len(batch["ink"]) * is_new
        for name, loss in losses.items():
            totals[name].append(loss.detach())
        if time.monotonic() - reported > REPORT_SECONDS:
            means = " ".join(f"{name} {torch.stack(values).mean():.4f}" for name, values in totals.items())
            print(f"{elapsed:.0f}s step {step} pictures {pictures} new {fresh} {means}", flush=True)
            totals.clear()
            reported = time.monotonic()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--seconds", type=float, required=True)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--workers", type=int, default=2)
    parser.add_argument("--pixels", type=int, default=500_000, help="in a batch")
    parser.add_argument("--rate", type=float, default=0.002)
    parser.add_argument("--resume", action="store_true", help="start from the checkpoint in the cache")
    parser.add_argument("--out", type=Path, default=CACHE, help="the folder for the new checkpoint")
    options = parser.parse_args()

    torch.manual_seed(options.seed)
    torch.set_flush_denormal(True)
    # Built before the workers fork, so that they share them.
    drawn_shapes()
    traced_shapes()
    device = "cuda" if torch.cuda.is_available() else "cpu"
    # cuDNN's attention compiles anew for every shape of batch.
    torch.backends.cuda.enable_cudnn_sdp(False)
    dataset = Batches(options.network, options.pixels, options.seed)
    source = iter(DataLoader(dataset, None, num_workers=options.workers, pin_memory=device == "cuda", in_order=False))
    network = NETWORKS[options.network]().to(device)
    if options.resume:
        network.load_state_dict(torch.load(CACHE / f"{options.network}.pt", map_location=device))
    try:
        train(network, never_waiting(source, device), options.seconds, options.rate)
    finally:
        torch.save(network.cpu().state_dict(), options.out / f"{options.network}.pt")


if __name__ == "__main__":
    main()
