"""Writes the checkpoints in the cache to ../model as ONNX, with weights stored in half precision."""

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

from finder import Finder
from layers import HEAD
from locator import Locator
from markup import MODEL, RECOGNISERS
from recogniser import DECODER_LAYERS, HEADS, Recogniser
from weights import HALF, latest

LINES = ["core", "above", "below", "size", "handwritten", "lightOnDark"]
MEMORY = ["keys", "values", "targets", "centres"]
VARYING_AXES = {
    "grey": {2: "height", 3: "width"},
    "text": {1: "rows", 2: "columns"},
    **{name: {0: "rows", 1: "columns"} for name in LINES},
    "keys": {2: "cells"},
    "values": {2: "cells"},
    "targets": {1: "cells"},
    "centres": {1: "cells"},
    "past": {2: "before"},
    "history": {2: "after"},
}


def halve(model: onnx.ModelProto) -> None:
    """The runtime widens the weights again as it loads them."""
    for weight in model.graph.initializer:
        values, name = numpy_helper.to_array(weight), weight.name
        if values.dtype == np.float32 and values.size > 1000:
            weight.CopyFrom(numpy_helper.from_array(values.astype(np.float16), name + HALF))
            model.graph.node.insert(0, helper.make_node("Cast", [weight.name], [name], to=onnx.TensorProto.FLOAT))


def export(network: nn.Module, name: str, inputs: dict[str, Tensor], outputs: list[str]) -> None:
    path = MODEL / f"{name}.onnx"
    axes = {name: VARYING_AXES[name] for name in [*inputs, *outputs] if name in VARYING_AXES}
    names = {"input_names": list(inputs), "output_names": outputs, "dynamic_axes": axes}
    # Folding would rename the weights, which training reads back. The runtime folds as it loads.
    options = {"opset_version": 18, "dynamo": False, "do_constant_folding": False}
    torch.onnx.export(network.eval(), tuple(inputs.values()), path, **options, **names)
    model = onnx.load(path)
    halve(model)
    onnx.save(model, path)


def export_recogniser(recogniser: Recogniser, name: str, picture: dict[str, Tensor]) -> None:
    export(recogniser.encoder, f"{name}-encoder", picture, [*MEMORY, "handwritten"])
    step = {"token": torch.zeros(1, 1, dtype=torch.int32), "place": torch.zeros(1, 1, 2), "step": torch.zeros(1, 1)}
    step |= dict(zip(MEMORY, recogniser.encoder(picture["grey"]), strict=False))
    step["past"] = torch.zeros(DECODER_LAYERS, 2 * HEADS, 5, HEAD)
    export(recogniser.decoder, f"{name}-decoder", step, ["chances", "pointed", "focus", "history"])


@torch.no_grad()
def main() -> None:
    picture = {"grey": torch.rand(1, 1, 64, 160) * 255}
    export(latest(Locator(), "locator"), "locator", picture, ["text", "digitHeight", "tilt", "inverted", "turns"])
    export(latest(Finder(), "finder"), "finder", picture, LINES)
    for name in RECOGNISERS:
        export_recogniser(latest(Recogniser(), name), name, picture)


if __name__ == "__main__":
    main()
