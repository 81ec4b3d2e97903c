"""Trains, validates and exports the meal recognition model. See docs/recognition-model.md."""

import argparse
import json
import logging
from collections.abc import Callable
from dataclasses import asdict, replace
from itertools import compress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, TypeVar

import onnx
import torch
from torch import nn

from recognition.labelled_photos import LabelledPhoto
from recognition.meal_composition import Prediction
from recognition.metrics import PhotoResult
from recognition.onnx_recognizer import METADATA_FILE_NAME, MODEL_DIRECTORY, NETWORK_FILE_NAME
from training.calibration import build_uncalibrated_metadata, calibrate_range_offsets
from training.dataset import PHONE_SET_NAME, build_validation_mask, read_photos
from training.distillation import distill_student
from training.empty_scenes import generate_empty_scenes
from training.encoder import Encoder, compute_features
from training.heads import Heads
from training.onnx_export import convert_to_onnx, store_weights_as_float16
from training.student import Student
from training.validation import build_report, recognize_validation_photos, select_set
from training.views import compute_teacher_tokens, compute_views

TEACHER_WEIGHTS_PATH = Path("models/dinov2-vits14-fp16.npz")
REPORT_FILE_NAME = "validation.json"

Value = TypeVar("Value")
logger = logging.getLogger("training")


def parse_arguments(default_cache_directory: Path) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("data_directory", type=Path, help="holds photos/ and models/")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    parser.add_argument(
        "--cache-directory",
        type=Path,
        default=default_cache_directory,
        help="keeps each step's result for later runs; empty it when the data or a step changes",
    )
    return parser.parse_args()


def train_model(
    *, data_directory: Path, output_directory: Path, cache_directory: Path, seed: int
) -> None:
    photos = read_photos(data_directory / "photos")
    is_training = [not is_held_out for is_held_out in build_validation_mask(photos, seed)]
    encoder = train_encoder(photos, is_training, data_directory, cache_directory, seed)
    features = load_or_compute(
        cache_directory / f"features-{seed}.pt", lambda: compute_features(encoder, photos)
    )
    empty_scenes = generate_empty_scenes(cache_directory / "empty-scenes", seed)
    empty_scene_features = load_or_compute(
        cache_directory / f"empty-scene-features-{seed}.pt",
        lambda: compute_features(encoder, empty_scenes),
    )
    photos += empty_scenes
    is_training += [True] * len(empty_scenes)
    features = torch.cat([features, empty_scene_features])

    logger.info("Validating")
    results = validate_heads(photos, features, is_training)
    report = build_report(results, list(compress(photos, is_training)))
    range_offsets = calibrate_range_offsets(select_set(results, PHONE_SET_NAME))

    logger.info("Refitting the heads on all photos and exporting")
    metadata = replace(build_uncalibrated_metadata(photos), range_offsets=range_offsets)
    network = nn.Sequential(encoder, Heads(features, photos))
    model = convert_to_onnx(network, list(Prediction._fields))
    store_weights_as_float16(model)
    output_directory.mkdir(parents=True, exist_ok=True)
    onnx.save(model, output_directory / NETWORK_FILE_NAME)
    write_json(output_directory / METADATA_FILE_NAME, asdict(metadata))
    write_json(output_directory / REPORT_FILE_NAME, report)
    print(json.dumps(report, indent=2))


def train_encoder(
    photos: list[LabelledPhoto],
    is_training: list[bool],
    data_directory: Path,
    cache_directory: Path,
    seed: int,
) -> Encoder:
    training_photos = list(compress(photos, is_training))
    teacher_tokens = load_or_compute(
        cache_directory / "teacher-tokens.pt",
        lambda: compute_teacher_tokens(photos, data_directory / TEACHER_WEIGHTS_PATH),
    )
    views = load_or_compute(
        cache_directory / f"views-{seed}.pt", lambda: compute_views(training_photos, seed)
    )
    weights = load_or_compute(
        cache_directory / f"student-{seed}.pt",
        lambda: distill_student(
            training_photos, teacher_tokens[is_training], views, seed
        ).state_dict(),
    )
    student = Student()
    student.load_state_dict(weights)
    return Encoder(student)


def validate_heads(
    photos: list[LabelledPhoto], features: torch.Tensor, is_training: list[bool]
) -> list[PhotoResult]:
    training_photos = list(compress(photos, is_training))
    is_measured = [
        not is_seen and not photo.is_package_front
        for photo, is_seen in zip(photos, is_training, strict=True)
    ]
    heads = Heads(features[is_training], training_photos)
    batches = [batch.numpy() for batch in heads(features[is_measured])]
    return recognize_validation_photos(
        list(compress(photos, is_measured)),
        [Prediction(*fields) for fields in zip(*batches, strict=True)],
        build_uncalibrated_metadata(training_photos),
    )


def load_or_compute(path: Path, compute: Callable[[], Value]) -> Value:
    if not path.exists():
        logger.info("Computing %s", path.name)
        path.parent.mkdir(parents=True, exist_ok=True)
        torch.save(compute(), path)
    return torch.load(path, mmap=True)


def write_json(path: Path, value: Any) -> None:
    path.write_text(json.dumps(value, indent=2) + "\n")


if __name__ == "__main__":
    logging.basicConfig(format="%(asctime)s %(message)s")
    logger.setLevel(logging.INFO)
    with TemporaryDirectory() as temporary_directory:
        train_model(**vars(parse_arguments(Path(temporary_directory))))
