"""The template directives that draw pieces: scatter, clusters, row and ring."""

import cmath
import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

import numpy as np

from app.content.covers.geometry import choose_positions, sample_area
from app.content.covers.sprites import Sprite, SpriteSheet

SHADE_PERCENTS = (-6, -2, 2, 12)
MAX_PIECES_PER_AREA = 380
# Pieces below this radius are drawn first, so that they do not hide larger ones.
SMALL_PIECE_RADIUS = 6
MIN_SHADOW_RADIUS = 3
CLUSTER_OVERLAP_FACTOR = 1.16


@dataclass(frozen=True)
class PiecePainter:
    sheet: SpriteSheet
    generator: np.random.Generator
    attributes: Mapping[str, str]

    def draw_scatter(self, sprites: Sequence[Sprite]) -> str:
        """Mix the sprites at random over `area`."""
        return self._fill_area(sprites, self.attributes["area"])

    def draw_clusters(self, sprites: Sequence[Sprite]) -> str:
        """Give each sprite its own round cluster inside a circle of `radius`."""
        radius = float(self.attributes["radius"])
        sine = math.sin(math.pi / max(len(sprites), 2))
        cluster_radius = CLUSTER_OVERLAP_FACTOR * radius * sine / (1 + sine)
        distance = radius - cluster_radius if len(sprites) > 1 else 0
        start_angle = self.generator.uniform(0, math.tau)
        markup = []
        for index, sprite in enumerate(sprites):
            centre = cmath.rect(distance, start_angle + index * math.tau / len(sprites))
            area = f"circle {centre.real} {centre.imag} {cluster_radius}"
            markup.append(self._fill_area([replace(sprite, max_coverage=math.inf)], area))
        return "".join(markup)

    def draw_row(self, sprites: Sequence[Sprite]) -> str:
        """Alternate the sprites at `count` even steps along `line`."""
        x1, y1, x2, y2 = map(float, self.attributes["line"].split())
        positions = np.linspace(complex(x1, y1), complex(x2, y2), int(self.attributes["count"]))
        angle = float(self.attributes.get("angle", 0))
        return "".join(
            self._draw_piece(sprites[index % len(sprites)], position, angle + self.generator.uniform(-8, 8))
            for index, position in enumerate(positions)
        )

    def draw_ring(self, sprites: Sequence[Sprite]) -> str:
        """Alternate the sprites at `count` even steps around a circle of `radius`."""
        count = int(self.attributes["count"])
        start_degrees = self.generator.uniform(0, 360)
        markup = []
        for index in range(count):
            degrees = start_degrees + index * 360 / count
            position = cmath.rect(float(self.attributes["radius"]), math.radians(degrees))
            angle = degrees + float(self.attributes.get("angle", 0))
            markup.append(self._draw_piece(sprites[index % len(sprites)], position, angle))
        return "".join(markup)

    def _fill_area(self, sprites: Sequence[Sprite], specification: str) -> str:
        area = sample_area(specification, self.generator)
        total_weight = sum(sprite.weight for sprite in sprites)
        pieces = []
        for sprite in sorted(sprites, key=lambda sprite: -sprite.radius):
            pieces += [sprite] * self._count_pieces(sprite, sprite.weight / total_weight, area.size)
        radii = [piece.radius for piece in pieces]
        positions = choose_positions(area, radii, margins=[0.8 * piece.extent for piece in pieces])
        shuffled_indices = self.generator.permutation(len(pieces)).tolist()
        return "".join(
            self._draw_piece(pieces[index], positions[index], 360 * self.generator.random())
            for index in sorted(shuffled_indices, key=lambda index: radii[index] >= SMALL_PIECE_RADIUS)
        )

    def _count_pieces(self, sprite: Sprite, share: float, area_size: float) -> int:
        if "count" in self.attributes:
            count = share * float(self.attributes["count"])
        else:
            coverage = min(share * float(self.attributes["coverage"]), sprite.max_coverage)
            count = coverage * area_size / (math.pi * sprite.radius**2)
        return max(1, round(min(count, share * MAX_PIECES_PER_AREA)))

    def _draw_piece(self, sprite: Sprite, position: complex, angle: float) -> str:
        sprite = replace(sprite, scale=sprite.scale * (0.92 + 0.14 * self.generator.random()))
        shade = SHADE_PERCENTS[int(len(SHADE_PERCENTS) * self.generator.random())]
        markup = self.sheet.draw_sprite(sprite, position, angle, shade)
        if self.attributes.get("shadow") == "none" or sprite.radius < MIN_SHADOW_RADIUS:
            return markup
        return self.sheet.draw_shadow(sprite, position, angle) + markup
