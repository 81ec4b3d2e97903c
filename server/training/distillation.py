"""Trains the student's tail to predict the teacher's tokens and the photo's labels."""

import logging
import math

import torch
from torch import nn
from torch.nn import functional

from recognition.food_classes import load_food_classes
from recognition.labelled_photos import LabelledPhoto
from training import teacher
from training.student import FEATURE_GRID_SIZE, FEATURE_WIDTH, Student, StudentOutput
from training.views import Views, apply_transforms

EPOCH_COUNT = 4
BATCH_SIZE = 32
MAX_LEARNING_RATE = 2e-3
WARMUP_FRACTION = 0.05
WEIGHT_DECAY = 0.05
TOKEN_LOSS_WEIGHT = 15
LABEL_DROPOUT = 0.3
# Gives foods without carbohydrate a part of the label: 100 g count as 5 g of carbohydrate.
LABEL_WEIGHT_PER_GRAM = 0.05

logger = logging.getLogger(__name__)


def distill_student(
    photos: list[LabelledPhoto], teacher_tokens: torch.Tensor, views: Views, seed: int
) -> Student:
    torch.manual_seed(seed)
    student = Student().to(memory_format=torch.channels_last).train()
    label_targets = torch.stack([build_label_target(photo) for photo in photos])
    classifier = nn.Sequential(
        nn.Dropout(LABEL_DROPOUT), nn.Linear(FEATURE_WIDTH, label_targets.shape[1])
    )
    centered_tokens = center_tokens(teacher_tokens)
    view_count = len(views["photo_indices"])
    optimizer = torch.optim.AdamW(
        [*student.parameters(), *classifier.parameters()], weight_decay=WEIGHT_DECAY, fused=True
    )
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        MAX_LEARNING_RATE,
        epochs=EPOCH_COUNT,
        steps_per_epoch=math.ceil(view_count / BATCH_SIZE),
        pct_start=WARMUP_FRACTION,
    )
    for epoch in range(1, EPOCH_COUNT + 1):
        loss_sum = 0.0
        for batch in torch.randperm(view_count).split(BATCH_SIZE):
            photo_indices = views["photo_indices"][batch]
            activations = views["stem_activations"][batch]
            output = student(activations.to(torch.float32, memory_format=torch.channels_last))
            logits = classifier(output.feature_map.mean(dim=(2, 3)))
            label_loss = functional.cross_entropy(logits, label_targets[photo_indices])
            token_loss = compute_token_loss(
                output, centered_tokens[photo_indices].float(), views["transforms"][batch]
            )
            loss = label_loss + TOKEN_LOSS_WEIGHT * token_loss
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            scheduler.step()
            loss_sum += loss.item() * len(batch)
        logger.info("Epoch %d of %d: loss %.3f", epoch, EPOCH_COUNT, loss_sum / view_count)
    return student


def build_label_target(photo: LabelledPhoto) -> torch.Tensor:
    """Returns a distribution over the classes, or zeros if no ingredient has a class."""
    weights = dict.fromkeys(load_food_classes(), 0.0)
    for ingredient in photo.ingredients:
        if ingredient.food_id:
            weight = (ingredient.carbs_g or 0) + (ingredient.grams or 1) * LABEL_WEIGHT_PER_GRAM
            weights[ingredient.food_id] += weight
    return functional.normalize(torch.tensor(list(weights.values())), p=1, dim=0)


def center_tokens(tokens: torch.Tensor) -> torch.Tensor:
    """Removes the component that all photos share, which would dominate a cosine loss."""
    class_tokens, patch_tokens = tokens[:, :1], tokens[:, 1:]
    return torch.cat([part - part.mean(dim=(0, 1)) for part in (class_tokens, patch_tokens)], dim=1)


def compute_token_loss(
    output: StudentOutput, teacher_tokens: torch.Tensor, transforms: torch.Tensor
) -> torch.Tensor:
    patch_grid = teacher_tokens[:, 1:].transpose(1, 2).unflatten(2, (teacher.GRID_SIZE, -1))
    patch_targets = functional.adaptive_avg_pool2d(
        apply_transforms(patch_grid, transforms), FEATURE_GRID_SIZE
    )
    class_similarity = functional.cosine_similarity(output.class_token, teacher_tokens[:, 0])
    patch_similarity = functional.cosine_similarity(output.patch_tokens, patch_targets)
    return 2 - class_similarity.mean() - patch_similarity.mean()
