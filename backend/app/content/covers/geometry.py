"""Random placement of pieces inside an area. Points are complex numbers."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

CANDIDATE_COUNT = 900


@dataclass(frozen=True)
class SampledArea:
    points: NDArray[np.complex128]
    edge_distances: NDArray[np.float64]
    size: float


def sample_area(specification: str, generator: np.random.Generator) -> SampledArea:
    kind, *arguments = specification.split()
    match kind, [float(argument) for argument in arguments]:
        case "circle", [x, y, radius]:
            return _sample_ellipse(complex(x, y), radius, radius, generator)
        case "ellipse", [x, y, radius_x, radius_y]:
            return _sample_ellipse(complex(x, y), radius_x, radius_y, generator)
        case "rect", [x, y, width, height]:
            offsets = (0, width, complex(width, height), complex(0, height))
            return _sample_polygon([complex(x, y) + offset for offset in offsets], generator)
        case "polygon", coordinates:
            return _sample_polygon(list(map(complex, coordinates[::2], coordinates[1::2])), generator)
    raise ValueError(f"Invalid area specification: {specification!r}")


def choose_positions(area: SampledArea, radii: Sequence[float], margins: Sequence[float]) -> list[complex]:
    """Position each piece at least its margin from the edge, overlapping others only if the area is full."""
    clearances = np.full(len(area.points), np.inf)
    even_spacing = 0.45 * math.sqrt(area.size / max(len(radii), 1))
    max_margin = 0.8 * area.edge_distances.max()
    positions = []
    for radius, margin in zip(radii, margins, strict=True):
        scores = np.minimum(clearances, max(radius, even_spacing))
        scores[area.edge_distances < min(margin, max_margin)] = -np.inf
        position = area.points[scores.argmax()]
        clearances = np.minimum(clearances, np.abs(area.points - position) - radius)
        positions.append(complex(position))
    return positions


def _sample_ellipse(
    centre: complex, radius_x: float, radius_y: float, generator: np.random.Generator
) -> SampledArea:
    distances = np.sqrt(generator.random(CANDIDATE_COUNT))
    angles = generator.uniform(0, math.tau, CANDIDATE_COUNT)
    points = centre + distances * (radius_x * np.cos(angles) + 1j * radius_y * np.sin(angles))
    return SampledArea(points, (1 - distances) * min(radius_x, radius_y), math.pi * radius_x * radius_y)


def _sample_polygon(vertices: list[complex], generator: np.random.Generator) -> SampledArea:
    """`vertices` describe a convex polygon, clockwise on screen."""
    starts = np.array(vertices)
    edges = np.roll(starts, -1) - starts
    x = generator.uniform(starts.real.min(), starts.real.max(), CANDIDATE_COUNT)
    y = generator.uniform(starts.imag.min(), starts.imag.max(), CANDIDATE_COUNT)
    points = (x + 1j * y).astype(np.complex128)
    edge_distances = (((points[:, None] - starts) * edges.conj()).imag / np.abs(edges)).min(axis=1)
    inside = edge_distances > 0
    size = float((starts.conj() * edges).imag.sum() / 2)
    return SampledArea(points[inside], edge_distances[inside], size)
