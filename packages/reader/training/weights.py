"""Takes a network's weights from the ONNX files in ../model, so that training goes on from the model in use."""

import onnx
import torch
from onnx import numpy_helper
from torch import nn

from markup import CACHE, MODEL
from recogniser import Recogniser

HALF = ".half"


def load_part(part: nn.Module, name: str) -> None:
    """Tokens that were added to the end of the vocabulary keep their random weights."""
    weights = part.state_dict()
    for saved in onnx.load(MODEL / f"{name}.onnx").graph.initializer:
        values = torch.tensor(numpy_helper.to_array(saved))
        weights[saved.name.removesuffix(HALF)][: len(values)] = values


def latest[Network: nn.Module](network: Network, name: str) -> Network:
    """With the weights of the last checkpoint, or else of the model in use."""
    if (checkpoint := CACHE / f"{name}.pt").exists():
        network.load_state_dict(torch.load(checkpoint))
    elif isinstance(network, Recogniser):
        load_part(network.encoder, f"{name}-encoder")
        load_part(network.decoder, f"{name}-decoder")
    else:
        load_part(network, name)
    return network
