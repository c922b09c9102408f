"""A fixed pseudo-random permutation, which gives similar addresses unrelated cells."""

from dataclasses import dataclass
from hashlib import sha256

ROUND_COUNT = 4


def hash_round(round_index: int, half: int) -> int:
    return int.from_bytes(sha256(f"{round_index}:{half}".encode()).digest())


@dataclass(frozen=True)
class FeistelPermutation:
    """A Feistel network over `range(left_size * right_size)`. Its rounds alternate halves."""

    left_size: int
    right_size: int

    def permute_index(self, index: int) -> int:
        left, right = divmod(index, self.right_size)
        for round_index in range(0, ROUND_COUNT, 2):
            left = (left + hash_round(round_index, right)) % self.left_size
            right = (right + hash_round(round_index + 1, left)) % self.right_size
        return left * self.right_size + right

    def restore_index(self, permuted_index: int) -> int:
        left, right = divmod(permuted_index, self.right_size)
        for round_index in reversed(range(0, ROUND_COUNT, 2)):
            right = (right - hash_round(round_index + 1, left)) % self.right_size
            left = (left - hash_round(round_index, right)) % self.left_size
        return left * self.right_size + right
