"""Kernel regressions from the encoder's features to foods and total carbohydrate."""

import numpy as np
import torch
from sklearn.decomposition import PCA
from sklearn.kernel_ridge import KernelRidge
from sklearn.svm import SVR
from torch import nn
from torch.nn import functional

from recognition.food_classes import load_food_classes
from recognition.labelled_photos import LabelledPhoto
from training.dataset import is_visible

EMBEDDING_WIDTH = 384
KERNEL_SHARPNESS = 2.0
RIDGE_PENALTY = 0.5
SVR_COST = 3.0
SVR_MARGIN = 0.2


class KernelHead(nn.Module):
    def __init__(self, coefficients: np.ndarray, intercept: np.ndarray) -> None:
        super().__init__()
        self.coefficients = nn.Buffer(torch.tensor(coefficients, dtype=torch.float32))
        self.intercept = nn.Buffer(torch.tensor(intercept, dtype=torch.float32))

    def forward(self, kernel: torch.Tensor) -> torch.Tensor:
        return kernel @ self.coefficients + self.intercept


class Heads(nn.Module):
    """Fitted on construction. `forward` returns batches of the fields of `Prediction`."""

    def __init__(self, features: torch.Tensor, photos: list[LabelledPhoto]) -> None:
        super().__init__()
        pca = PCA(EMBEDDING_WIDTH, svd_solver="covariance_eigh").fit(features.numpy())
        self.feature_means = nn.Buffer(torch.tensor(pca.mean_))
        self.components = nn.Buffer(torch.tensor(pca.components_.T.copy()))
        embeddings = self.embed_features(features)
        self.training_embeddings = nn.Buffer(embeddings.T.contiguous())
        kernel = self.compute_kernel(embeddings).numpy()
        self.food_head = fit_ridge_head(kernel, [[photo.has_food] for photo in photos])
        self.presence_head = fit_ridge_head(kernel, [build_presence(photo) for photo in photos])
        self.share_head = fit_ridge_head(kernel, [build_carb_shares(photo) for photo in photos])
        self.root_carbs_head = fit_root_carbs_head(kernel, photos)

    def embed_features(self, features: torch.Tensor) -> torch.Tensor:
        return functional.normalize((features - self.feature_means) @ self.components)

    def compute_kernel(self, embeddings: torch.Tensor) -> torch.Tensor:
        return torch.exp(KERNEL_SHARPNESS * (embeddings @ self.training_embeddings - 1))

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, ...]:
        embeddings = self.embed_features(features)
        kernel = self.compute_kernel(embeddings)
        return (
            embeddings,
            self.food_head(kernel)[:, 0],
            self.presence_head(kernel),
            self.share_head(kernel),
            self.root_carbs_head(kernel)[:, 0].clamp(min=0).square(),
        )


def fit_ridge_head(kernel: np.ndarray, targets: list[list[float]]) -> KernelHead:
    means = np.mean(targets, axis=0)
    ridge = KernelRidge(alpha=RIDGE_PENALTY, kernel="precomputed")
    ridge.fit(kernel, (targets - means).astype(np.float32))
    return KernelHead(ridge.dual_coef_, means)


def fit_root_carbs_head(kernel: np.ndarray, photos: list[LabelledPhoto]) -> KernelHead:
    indices = np.flatnonzero(
        [photo.carbs_g is not None and not photo.is_package_front for photo in photos]
    )
    svr = SVR(kernel="precomputed", C=SVR_COST, epsilon=SVR_MARGIN)
    carbs_g = np.array([photos[index].carbs_g for index in indices])
    svr.fit(kernel[np.ix_(indices, indices)], np.sqrt(carbs_g))
    coefficients = np.zeros((len(photos), 1))
    coefficients[indices[svr.support_]] = svr.dual_coef_.T
    return KernelHead(coefficients, svr.intercept_)


def build_presence(photo: LabelledPhoto) -> list[float]:
    food_ids = {ingredient.food_id for ingredient in photo.ingredients if is_visible(ingredient)}
    return [food_id in food_ids for food_id in load_food_classes()]


def build_carb_shares(photo: LabelledPhoto) -> list[float]:
    carbs_by_food = photo.sum_carbs_by_food()
    total_g = sum(carbs_by_food.values()) or 1
    return [carbs_by_food.get(food_id, 0) / total_g for food_id in load_food_classes()]
