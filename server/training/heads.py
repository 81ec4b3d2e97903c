"""Kernel regressions from the encoder's features to foods and total carbohydrate."""

import torch
from torch import nn

from recognition.food_classes import load_food_classes
from recognition.labelled_photos import LabelledPhoto
from training.dataset import build_carb_targets_g, is_visible
from training.encoder import FEATURE_PART_WIDTHS
from training.kernel_regression import Kernel, fit_ridge, fit_support_vectors


class Heads(nn.Module):
    """Fitted on construction. `forward` returns batches of the fields of `Prediction`."""

    def __init__(self, features: torch.Tensor, photos: list[LabelledPhoto]) -> None:
        super().__init__()
        *tokens, pooled, _ = features.split(FEATURE_PART_WIDTHS, dim=1)
        self.naming_kernel = Kernel([*tokens, pooled], width=384, whitening=0.25)
        similarities = self.naming_kernel([*tokens, pooled])
        self.food_head = fit_ridge(similarities, [[photo.has_food] for photo in photos])
        self.presence_head = fit_ridge(similarities, [build_presence(photo) for photo in photos])
        self.share_head = fit_ridge(similarities, [build_carb_shares(photo) for photo in photos])
        self.amount_kernel = Kernel(tokens, width=256, whitening=0)
        self.root_carbs_head = fit_support_vectors(
            self.amount_kernel(tokens), build_carb_targets_g(photos).sqrt()
        )

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, ...]:
        *tokens, pooled, student_root_carbs = features.split(FEATURE_PART_WIDTHS, dim=1)
        embeddings = self.naming_kernel.embed_parts([*tokens, pooled])
        similarities = self.naming_kernel.compute_similarities(embeddings)
        root_carbs = (self.root_carbs_head(self.amount_kernel(tokens)) + student_root_carbs) / 2
        return (
            embeddings,
            self.food_head(similarities)[:, 0],
            self.presence_head(similarities),
            self.share_head(similarities),
            root_carbs[:, 0].clamp(min=0).square(),
        )


def build_presence(photo: LabelledPhoto) -> list[float]:
    food_ids = {ingredient.food_id for ingredient in photo.ingredients if is_visible(ingredient)}
    return [food_id in food_ids for food_id in load_food_classes()]


def build_carb_shares(photo: LabelledPhoto) -> list[float]:
    carbs_by_food = photo.sum_carbs_by_food()
    total_g = sum(carbs_by_food.values()) or 1
    return [carbs_by_food.get(food_id, 0) / total_g for food_id in load_food_classes()]
