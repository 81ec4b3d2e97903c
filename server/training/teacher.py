"""DINOv2 ViT-S/14, the network whose tokens the student learns to predict."""

from pathlib import Path

import numpy as np
import torch
from torch.nn import functional

INPUT_SIZE = 224
PATCH_SIZE = 14
GRID_SIZE = INPUT_SIZE // PATCH_SIZE
PRETRAINED_GRID_SIZE = 37
TOKEN_WIDTH = 384
BLOCK_COUNT = 12
HEAD_COUNT = 6
CHANNEL_MEANS = torch.tensor([0.485, 0.456, 0.406])
CHANNEL_DEVIATIONS = torch.tensor([0.229, 0.224, 0.225])


class Teacher:
    def __init__(self, weights_path: Path) -> None:
        with np.load(weights_path) as arrays:
            self.weights = {name: torch.from_numpy(arrays[name]).float() for name in arrays}
        self.position_embeddings = resize_position_embeddings(self.weights["pos_embed"])

    def compute_tokens(self, pixels: torch.Tensor) -> torch.Tensor:
        """Maps (batch, height, width, 3) bytes to the class token, then the patch tokens by row."""
        tokens = self.embed_patches(pixels)
        for index in range(BLOCK_COUNT):
            tokens = tokens + self.apply_attention(tokens, f"blocks.{index}")
            tokens = tokens + self.apply_feed_forward(tokens, f"blocks.{index}")
        return self.apply_layer_norm(tokens, "norm")

    def embed_patches(self, pixels: torch.Tensor) -> torch.Tensor:
        normalized = ((pixels / 255 - CHANNEL_MEANS) / CHANNEL_DEVIATIONS).permute(0, 3, 1, 2)
        patches = functional.conv2d(
            normalized, *self.get_parameters("patch_embed.proj"), stride=PATCH_SIZE
        )
        class_tokens = self.weights["cls_token"].expand(len(pixels), -1, -1)
        tokens = torch.cat([class_tokens, patches.flatten(2).transpose(1, 2)], dim=1)
        return tokens + self.position_embeddings

    def apply_attention(self, tokens: torch.Tensor, block: str) -> torch.Tensor:
        normalized = self.apply_layer_norm(tokens, f"{block}.norm1")
        projected = self.apply_linear(normalized, f"{block}.attn.qkv")
        queries, keys, values = projected.unflatten(2, (3, HEAD_COUNT, -1)).permute(2, 0, 3, 1, 4)
        attended = functional.scaled_dot_product_attention(queries, keys, values)
        output = self.apply_linear(attended.transpose(1, 2).flatten(2), f"{block}.attn.proj")
        return output * self.weights[f"{block}.ls1.gamma"]

    def apply_feed_forward(self, tokens: torch.Tensor, block: str) -> torch.Tensor:
        normalized = self.apply_layer_norm(tokens, f"{block}.norm2")
        hidden = functional.gelu(self.apply_linear(normalized, f"{block}.mlp.fc1"))
        return self.apply_linear(hidden, f"{block}.mlp.fc2") * self.weights[f"{block}.ls2.gamma"]

    def apply_linear(self, tokens: torch.Tensor, layer: str) -> torch.Tensor:
        return functional.linear(tokens, *self.get_parameters(layer))

    def apply_layer_norm(self, tokens: torch.Tensor, layer: str) -> torch.Tensor:
        return functional.layer_norm(tokens, [TOKEN_WIDTH], *self.get_parameters(layer), eps=1e-6)

    def get_parameters(self, layer: str) -> tuple[torch.Tensor, torch.Tensor]:
        return self.weights[f"{layer}.weight"], self.weights[f"{layer}.bias"]


def resize_position_embeddings(embeddings: torch.Tensor) -> torch.Tensor:
    grid = embeddings[:, 1:].transpose(1, 2).unflatten(2, (PRETRAINED_GRID_SIZE, -1))
    resized = functional.interpolate(grid, size=GRID_SIZE, mode="bicubic")
    return torch.cat([embeddings[:, :1], resized.flatten(2).transpose(1, 2)], dim=1)
