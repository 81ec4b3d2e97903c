from concurrent.futures import ThreadPoolExecutor

import numpy as np
import torch
from PIL import Image
from torch import nn
from torch.nn import functional

from recognition.labelled_photos import LabelledPhoto
from recognition.preprocessing import convert_to_model_input
from training.onnx_export import create_session
from training.student import FEATURE_WIDTH, Student, apply_attention
from training.teacher import TOKEN_WIDTH

THREAD_COUNT = 2
# Class token, attended patch token, max-pooled features, square root of the carbohydrate.
FEATURE_PART_WIDTHS = [TOKEN_WIDTH, TOKEN_WIDTH, FEATURE_WIDTH, 1]


class Encoder(nn.Module):
    """Maps pixels to the feature vector that the heads read."""

    def __init__(self, student: Student) -> None:
        super().__init__()
        self.student = student

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        output = self.student(self.student.stem(pixels))
        parts = [
            output.class_token,
            apply_attention(output.patch_tokens, output.attention),
            output.feature_map.amax(dim=(2, 3)),
        ]
        return torch.cat(
            [*map(functional.normalize, parts), output.carbs_g.sqrt().unsqueeze(1)], dim=1
        )


def compute_features(encoder: Encoder, photos: list[LabelledPhoto]) -> torch.Tensor:
    session = create_session(encoder)

    def encode_photo(photo: LabelledPhoto) -> np.ndarray:
        return session.run(None, {"pixels": convert_to_model_input(Image.open(photo.path))})[0]

    with ThreadPoolExecutor(THREAD_COUNT) as pool:
        return torch.from_numpy(np.concatenate(list(pool.map(encode_photo, photos))))
