"""scikit-learn's kernel regressions as modules, so that they export with the network."""

import numpy as np
import torch
from sklearn.decomposition import PCA
from sklearn.kernel_ridge import KernelRidge
from sklearn.svm import SVR
from torch import nn
from torch.nn import functional

KERNEL_SHARPNESS = 2.0
RIDGE_PENALTY = 0.5
SVR_COST = 3.0
SVR_MARGIN = 0.2


class Kernel(nn.Module):
    """Maps feature parts to their radial-basis similarity with each training photo.

    The embedding has `width` principal components, each divided by its variance to the power of
    `whitening`: 0 leaves them as they are and 0.5 makes them equal.
    """

    def __init__(self, parts: list[torch.Tensor], *, width: int, whitening: float) -> None:
        super().__init__()
        self.part_means = nn.ParameterList([part.mean(dim=0) for part in parts])
        self.requires_grad_(False)
        pca = PCA(width, svd_solver="covariance_eigh").fit(self.join_parts(parts).numpy())
        self.center = nn.Buffer(torch.tensor(pca.mean_))
        self.projection = nn.Buffer(
            torch.tensor(pca.components_.T / pca.explained_variance_**whitening).contiguous()
        )
        self.training_embeddings = nn.Buffer(self.embed_parts(parts).T.contiguous())

    def join_parts(self, parts: list[torch.Tensor]) -> torch.Tensor:
        pairs = zip(parts, self.part_means, strict=True)
        return torch.cat([functional.normalize(part - mean) for part, mean in pairs], dim=1)

    def embed_parts(self, parts: list[torch.Tensor]) -> torch.Tensor:
        return functional.normalize((self.join_parts(parts) - self.center) @ self.projection)

    def compute_similarities(self, embeddings: torch.Tensor) -> torch.Tensor:
        return torch.exp(KERNEL_SHARPNESS * (embeddings @ self.training_embeddings - 1))

    def forward(self, parts: list[torch.Tensor]) -> torch.Tensor:
        return self.compute_similarities(self.embed_parts(parts))


class Regression(nn.Module):
    def __init__(self, coefficients: np.ndarray, intercept: np.ndarray) -> None:
        super().__init__()
        self.coefficients = nn.Buffer(torch.tensor(coefficients, dtype=torch.float32))
        self.intercept = nn.Buffer(torch.tensor(intercept, dtype=torch.float32))

    def forward(self, similarities: torch.Tensor) -> torch.Tensor:
        return similarities @ self.coefficients + self.intercept


def fit_ridge(similarities: torch.Tensor, targets: list[list[float]]) -> Regression:
    means = np.mean(targets, axis=0)
    ridge = KernelRidge(alpha=RIDGE_PENALTY, kernel="precomputed")
    ridge.fit(similarities.numpy(), (targets - means).astype(np.float32))
    return Regression(ridge.dual_coef_, means)


def fit_support_vectors(similarities: torch.Tensor, targets: torch.Tensor) -> Regression:
    """Leaves out the rows whose target is NaN."""
    indices = np.flatnonzero(targets.isfinite())
    svr = SVR(kernel="precomputed", C=SVR_COST, epsilon=SVR_MARGIN)
    svr.fit(similarities.numpy()[np.ix_(indices, indices)], targets.numpy()[indices])
    coefficients = np.zeros((len(targets), 1))
    coefficients[indices[svr.support_]] = svr.dual_coef_.T
    return Regression(coefficients, svr.intercept_)
