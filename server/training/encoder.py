import numpy as np
import torch
from PIL import Image
from torch import nn
from torch.nn import functional

from recognition.labelled_photos import LabelledPhoto
from recognition.preprocessing import convert_to_model_input
from training.onnx_export import create_session
from training.student import Student


class Encoder(nn.Module):
    """Maps pixels to the feature vector that the heads read."""

    def __init__(self, student: Student) -> None:
        super().__init__()
        self.student = student

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        output = self.student(self.student.stem(pixels))
        parts = [
            output.class_token,
            output.patch_tokens.mean(dim=(2, 3)),
            output.feature_map.amax(dim=(2, 3)),
        ]
        return torch.cat([functional.normalize(part) for part in parts], dim=1)


def compute_features(encoder: Encoder, photos: list[LabelledPhoto]) -> torch.Tensor:
    session = create_session(encoder)
    rows = [
        session.run(None, {"pixels": convert_to_model_input(Image.open(photo.path))})[0]
        for photo in photos
    ]
    return torch.from_numpy(np.concatenate(rows))
