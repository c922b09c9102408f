"""The container of a pack: blocks, sorted tables and a header.

src/features/offline/pack/ reads what this module writes.
"""

import json
import struct
from collections.abc import Iterable, Iterator, Mapping, Sequence
from typing import BinaryIO, NamedTuple

import numpy as np

from clearway.graph_build.tables import Integers

# Raise it with any change to what a pack holds, here and in RegionPack.ts.
PACK_FORMAT_VERSION = 1
MAGIC = b"CWPK"
# The magic, the format version and the extent of the header.
PREAMBLE = struct.Struct("<4sIII")
ALIGNMENT_BYTES = 4
TABLE_NODE_SIZE_BYTES = 2048
# A key's quotes and comma, and the bound of its value.
ROW_OVERHEAD_BYTES = 5

TableRow = tuple[int | str, object]


class Extent(NamedTuple):
    offset: int
    length: int


class TableRoot(NamedTuple):
    extent: Extent
    height: int
    """0 if the root is a leaf."""


def encode_json(value: object) -> bytes:
    """The result is ASCII, which the phone turns into a string without a decoder."""
    return json.dumps(value, separators=(",", ":")).encode("ascii")


def pad_bytes(content: bytes) -> bytes:
    return content + bytes(-len(content) % ALIGNMENT_BYTES)


def narrow_array(values: Integers) -> Integers:
    for dtype in ("<u1", "<u2"):
        narrowed: Integers = values.astype(dtype)
        if np.array_equal(narrowed, values):
            return narrowed
    return values.astype("<i4")


def encode_arrays(arrays: Sequence[Integers]) -> bytes:
    """Encode each array as its item size, its length and its items, in the narrowest type."""
    return b"".join(
        struct.pack("<II", array.itemsize, array.size) + pad_bytes(array.tobytes())
        for array in map(narrow_array, arrays)
    )


def get_range_bounds(counts: Integers) -> Integers:
    """Return `bounds` such that range `i` is from `bounds[i]` to `bounds[i + 1]`."""
    return np.concatenate([[0], np.cumsum(counts, dtype=np.int64)])


def encode_node(rows: Mapping[int | str, bytes]) -> bytes:
    """Keep each value's JSON apart, so that the phone parses only the values that it needs."""
    return encode_arrays(
        [
            np.frombuffer(encode_json(list(rows)), np.uint8),
            get_range_bounds(np.array([len(value) for value in rows.values()])),
            np.frombuffer(b"".join(rows.values()), np.uint8),
        ]
    )


class PackWriter:
    def __init__(self, file: BinaryIO) -> None:
        self._file = file
        # The preamble is written last, so an unfinished file is not a pack.
        file.write(bytes(PREAMBLE.size))

    def write_block(self, content: bytes) -> Extent:
        extent = Extent(self._file.tell(), len(content))
        self._file.write(pad_bytes(content))
        return extent

    def write_json(self, value: object) -> Extent:
        return self.write_block(encode_json(value))

    def write_table(self, rows: Iterable[TableRow]) -> TableRoot:
        """Write a B+ tree of `rows`, whose keys must be unique and ascending."""
        nodes = list(self._write_nodes(rows))
        height = 0
        while len(nodes) > 1:
            nodes = list(self._write_nodes(nodes))
            height += 1
        return TableRoot(nodes[0][1] if nodes else self.write_block(encode_node({})), height)

    def write_header(self, header: Mapping[str, object]) -> None:
        extent = self.write_json(header)
        self._file.seek(0)
        self._file.write(PREAMBLE.pack(MAGIC, PACK_FORMAT_VERSION, *extent))

    def _write_nodes(self, rows: Iterable[TableRow]) -> Iterator[tuple[int | str, Extent]]:
        """Write one level of a tree, and yield the first key and the extent of each node."""
        node: dict[int | str, bytes] = {}
        size_bytes = 0
        for key, value in rows:
            node[key] = encode_json(value)
            size_bytes += len(str(key)) + len(node[key]) + ROW_OVERHEAD_BYTES
            if size_bytes >= TABLE_NODE_SIZE_BYTES:
                yield next(iter(node)), self.write_block(encode_node(node))
                node, size_bytes = {}, 0
        if node:
            yield next(iter(node)), self.write_block(encode_node(node))
