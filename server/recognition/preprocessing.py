import numpy as np
from PIL import Image

INPUT_SIZE = 256


def convert_to_model_input(image: Image.Image) -> np.ndarray:
    """Returns a (1, 3, INPUT_SIZE, INPUT_SIZE) array in EfficientNet-Lite's range of -1 to 1.

    The photo is stretched to a square, because a crop would cut off side dishes.
    """
    resized = image.convert("RGB").resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BICUBIC)
    pixels = (np.asarray(resized, dtype=np.float32) - 127) / 128
    return pixels.transpose(2, 0, 1)[np.newaxis]
