from functools import cache
from typing import Any

from PIL import Image

from nutrition_labels.reading import TextBox

THREAD_COUNT = 2
MIN_IMAGE_SIDE = 32
MAX_IMAGE_SIDE = 1600


@cache
def load_engine() -> Any:
    # Imported on first use, so processes that read no label do not load OpenCV.
    import cv2
    from rapidocr import RapidOCR

    cv2.setNumThreads(THREAD_COUNT)
    return RapidOCR(
        params={
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            "Global.log_level": "error",
            # The default enlarges the shorter side, so a thin image would exhaust the memory.
            "Det.limit_type": "max",
            "Det.limit_side_len": MAX_IMAGE_SIDE,
            # The direction classifier flips single cells, which turns 6 into 9.
            "Global.use_cls": False,
            # Table cells are short: padding to a batch or to the default width doubles the time.
            "Rec.rec_batch_num": 1,
            "Rec.rec_img_shape": [3, 48, 160],
        }
    )


def recognize_text(image: Image.Image) -> list[TextBox]:
    if min(image.size) < MIN_IMAGE_SIDE:
        return []
    output = load_engine()(image)
    if output.boxes is None:
        return []
    return [
        TextBox(text, float(score), [(x, y) for x, y in corners.tolist()])
        for text, score, corners in zip(output.txts, output.scores, output.boxes, strict=True)
    ]
