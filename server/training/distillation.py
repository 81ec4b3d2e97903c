"""Trains the student's tail to predict the teacher's tokens and the photo's labels."""

import logging
import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from statistics import fmean

import torch
from torch import nn
from torch.nn import functional

from recognition.labelled_photos import LabelledPhoto
from training.dataset import build_carb_targets_g
from training.losses import (
    build_label_target,
    center_tokens,
    compute_carbs_loss,
    compute_token_loss,
)
from training.student import (
    FEATURE_WIDTH,
    Student,
    apply_attention,
)
from training.views import Views

# Single-threaded replicas that average their weights after each round use a CPU's cores better
# than PyTorch's own threads, which synchronize after each operator.
REPLICA_COUNT = 2
ROUND_COUNT = 110
STEPS_PER_ROUND = 10
BATCH_SIZE = 16
MAX_LEARNING_RATE = 2e-3
WARMUP_FRACTION = 0.05
WEIGHT_DECAY = 0.05
TOKEN_LOSS_WEIGHT = 15
CARBS_LOSS_WEIGHT = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class TrainingData:
    views: Views
    teacher_tokens: torch.Tensor
    label_targets: torch.Tensor
    carb_targets_g: torch.Tensor


class Replica(nn.Module):
    def __init__(self, data: TrainingData, seed: int) -> None:
        super().__init__()
        torch.manual_seed(seed)
        self.data = data
        self.student = Student().to(memory_format=torch.channels_last)
        self.classifier = nn.Linear(FEATURE_WIDTH, data.label_targets.shape[1])
        self.optimizer = torch.optim.AdamW(self.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
        self.scheduler = torch.optim.lr_scheduler.OneCycleLR(
            self.optimizer,
            MAX_LEARNING_RATE,
            total_steps=ROUND_COUNT * STEPS_PER_ROUND,
            pct_start=WARMUP_FRACTION,
            anneal_strategy="linear",
        )

    def train_round(self, batches: torch.Tensor) -> float:
        """Returns the mean loss over `batches`, whose rows are view indices."""
        return fmean(self.train_batch(batch) for batch in batches)

    def train_batch(self, batch: torch.Tensor) -> float:
        views = self.data.views
        photo_indices = views["photo_indices"][batch]
        activations = views["stem_activations"][batch]
        output = self.student(activations.to(torch.float32, memory_format=torch.channels_last))
        logits = self.classifier(apply_attention(output.feature_map, output.attention))
        label_loss = functional.cross_entropy(logits, self.data.label_targets[photo_indices])
        token_loss = compute_token_loss(
            output, self.data.teacher_tokens[photo_indices].float(), views["transforms"][batch]
        )
        carbs_loss = compute_carbs_loss(
            output, self.data.carb_targets_g[photo_indices], views["transforms"][batch]
        )
        loss = label_loss + CARBS_LOSS_WEIGHT * carbs_loss + TOKEN_LOSS_WEIGHT * token_loss
        self.optimizer.zero_grad()
        loss.backward()
        self.optimizer.step()
        self.scheduler.step()
        return loss.item()


def distill_student(
    photos: list[LabelledPhoto], teacher_tokens: torch.Tensor, views: Views, seed: int
) -> Student:
    label_targets = torch.stack([build_label_target(photo) for photo in photos])
    data = TrainingData(
        views, center_tokens(teacher_tokens), label_targets, build_carb_targets_g(photos)
    )
    replicas = [Replica(data, seed) for _ in range(REPLICA_COUNT)]
    schedule = build_schedule(len(views["photo_indices"]))
    with ThreadPoolExecutor(REPLICA_COUNT, initializer=lambda: torch.set_num_threads(1)) as pool:
        for round_number, batches_by_replica in enumerate(schedule, start=1):
            loss = fmean(pool.map(Replica.train_round, replicas, batches_by_replica))
            average_weights(replicas)
            logger.info("Round %d of %d: loss %.2f", round_number, ROUND_COUNT, loss)
    return replicas[0].student


def build_schedule(view_count: int) -> torch.Tensor:
    """Returns shuffled view indices with the shape (round, replica, step, batch)."""
    shape = (ROUND_COUNT, REPLICA_COUNT, STEPS_PER_ROUND, BATCH_SIZE)
    epoch_count = math.ceil(math.prod(shape) / view_count)
    indices = torch.cat([torch.randperm(view_count) for _ in range(epoch_count)])
    return indices[: math.prod(shape)].reshape(shape)


def average_weights(replicas: list[Replica]) -> None:
    for tensors in zip(*(replica.state_dict().values() for replica in replicas), strict=True):
        mean = sum(tensors) / len(tensors)
        for tensor in tensors:
            tensor.copy_(mean)
