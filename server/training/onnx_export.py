import numpy as np
import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper
from torch import nn

from recognition.preprocessing import INPUT_SIZE

MIN_FLOAT16_TENSOR_SIZE = 20_000


def convert_to_onnx(module: nn.Module, output_names: list[str]) -> onnx.ModelProto:
    program = torch.onnx.export(
        module.eval(),
        (torch.zeros(1, 3, INPUT_SIZE, INPUT_SIZE),),
        input_names=["pixels"],
        output_names=output_names,
        verbose=False,
    )
    model = program.model_proto
    # The exporter attaches a stack trace, with absolute paths, to each node.
    for node in model.graph.node:
        node.ClearField("metadata_props")
    return model


def create_session(module: nn.Module) -> onnxruntime.InferenceSession:
    """Compiles `module` for onnxruntime, which runs it on a CPU faster than PyTorch does."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    model = convert_to_onnx(module, ["output"])
    return onnxruntime.InferenceSession(model.SerializeToString(), options)


def store_weights_as_float16(model: onnx.ModelProto) -> None:
    """Halves the file size. onnxruntime casts the weights back to float32 when it loads them."""
    for initializer in model.graph.initializer:
        weights = numpy_helper.to_array(initializer)
        if weights.dtype != np.float32 or weights.size < MIN_FLOAT16_TENSOR_SIZE:
            continue
        stored_name = f"{initializer.name}_float16"
        cast = helper.make_node(
            "Cast", [stored_name], [initializer.name], to=onnx.TensorProto.FLOAT
        )
        model.graph.node.insert(0, cast)
        initializer.CopyFrom(numpy_helper.from_array(weights.astype(np.float16), stored_name))
