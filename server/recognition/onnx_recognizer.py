import hashlib
import json
from pathlib import Path

import onnxruntime
from PIL import Image

from recognition.meal_composition import ModelMetadata, Prediction, compose_meal
from recognition.preprocessing import convert_to_model_input
from recognition.recognizer import Recognition

MODEL_DIRECTORY = Path(__file__).with_name("model")
NETWORK_FILE_NAME = "recognizer.onnx"
METADATA_FILE_NAME = "metadata.json"
VERSION_LENGTH = 16


class OnnxCarbRecognizer:
    """The committed model, described in docs/recognition-model.md. Safe to share across threads."""

    repeat_meal_similarity = 0.8

    def __init__(self) -> None:
        network = (MODEL_DIRECTORY / NETWORK_FILE_NAME).read_bytes()
        metadata = json.loads((MODEL_DIRECTORY / METADATA_FILE_NAME).read_bytes())
        options = onnxruntime.SessionOptions()
        # One thread for each photo leaves the other cores to other requests.
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(
            network, options, providers=["CPUExecutionProvider"]
        )
        self.metadata = ModelMetadata(**metadata)
        self.model_version = hashlib.sha256(network).hexdigest()[:VERSION_LENGTH]

    def recognize_meal(self, image: Image.Image) -> Recognition:
        batches = self.session.run(Prediction._fields, {"pixels": convert_to_model_input(image)})
        return compose_meal(Prediction(*(batch[0] for batch in batches)), self.metadata)
