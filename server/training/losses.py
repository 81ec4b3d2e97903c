"""The targets and losses of distillation."""

import torch
from torch.nn import functional

from recognition.food_classes import load_food_classes
from recognition.labelled_photos import LabelledPhoto
from training import teacher
from training.student import FEATURE_GRID_SIZE, StudentOutput, apply_attention
from training.views import apply_transforms

ATTENDED_PATCH_WEIGHT = 0.7
# Gives foods without carbohydrate a part of the label: 100 g count as 5 g of carbohydrate.
LABEL_WEIGHT_PER_GRAM = 0.05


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


def compute_carbs_loss(
    output: StudentOutput, targets_g: torch.Tensor, transforms: torch.Tensor
) -> torch.Tensor:
    # A crop enlarges the food by the inverse of its transform's determinant.
    estimates_g = output.carbs_g * transforms[:, :, :2].det().abs()
    is_known = targets_g.isfinite()
    losses = functional.smooth_l1_loss(
        estimates_g[is_known].sqrt(), targets_g[is_known].sqrt(), beta=0.5, reduction="none"
    )
    return losses.sum() / len(targets_g)


def compute_token_loss(
    output: StudentOutput, teacher_tokens: torch.Tensor, transforms: torch.Tensor
) -> torch.Tensor:
    patch_grid = teacher_tokens[:, 1:].transpose(1, 2).unflatten(2, (teacher.GRID_SIZE, -1))
    patch_targets = functional.adaptive_avg_pool2d(
        apply_transforms(patch_grid, transforms), FEATURE_GRID_SIZE
    )
    class_similarity = functional.cosine_similarity(output.class_token, teacher_tokens[:, 0])
    patch_similarity = functional.cosine_similarity(output.patch_tokens, patch_targets)
    # Most patches are background, so those that the student attends to count for more.
    attended_similarity = apply_attention(patch_similarity.unsqueeze(1), output.attention.detach())
    weighted_similarity = torch.lerp(
        patch_similarity.mean(), attended_similarity.mean(), ATTENDED_PATCH_WEIGHT
    )
    return 2 - class_similarity.mean() - weighted_similarity
