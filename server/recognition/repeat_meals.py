import numpy as np

from profiles.models import PatientProfile
from recognition.models import PhotoEstimate
from recognition.recognizer import CarbRecognizer

EMBEDDING_DTYPE = "<f2"
# About a year of three meals a day.
MAX_CANDIDATE_COUNT = 1000


def encode_embedding(embedding: list[float]) -> bytes:
    return np.asarray(embedding, dtype=EMBEDDING_DTYPE).tobytes()


def find_repeat_meal(
    *, profile: PatientProfile, embedding: list[float], recognizer: CarbRecognizer
) -> PhotoEstimate | None:
    """Returns the profile's most similar confirmed estimate, or the newest of equal ones."""
    candidates = list(
        profile.photo_estimates.filter(
            confirmed=True, embedding__isnull=False, model_version=recognizer.model_version
        )
        .order_by("-created_at")
        .values_list("id", "embedding")[:MAX_CANDIDATE_COUNT]
    )
    if not candidates:
        return None
    estimate_ids, encoded_embeddings = zip(*candidates, strict=True)
    embeddings = np.frombuffer(b"".join(encoded_embeddings), dtype=EMBEDDING_DTYPE)
    # Rounding makes identical embeddings tie, and argmax takes the first of a tie.
    similarities = np.vecdot(embeddings.reshape(len(candidates), -1), embedding).round(6)
    if similarities.max() < recognizer.repeat_meal_similarity:
        return None
    return PhotoEstimate.objects.filter(id=estimate_ids[similarities.argmax()]).first()
