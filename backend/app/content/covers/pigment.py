"""Estimates the colour of a mixture of foods."""

import colorsys
from collections import defaultdict
from collections.abc import Sequence
from typing import Literal

import numpy as np

from app.content.covers.colour import format_colour, parse_colour

HueFamily = Literal["neutral", "warm", "green", "purple"]

# Opposite hues average to grey-brown, so hue families other than the dominant one are attenuated.
MINOR_FAMILY_WEIGHT = 0.15
MAX_NEUTRAL_SATURATION = 0.3
SATURATION_GAIN = 1.12
MAX_SATURATION = 0.82
ORANGE_HUE = 28 / 360


def mix_pigments(pigments: Sequence[tuple[str, float]]) -> str:
    """Mix (colour, weight) pairs subtractively. At least one weight must be positive."""
    families = [_classify_hue(colour) for colour, _ in pigments]
    family_weights: dict[HueFamily, float] = defaultdict(float)
    for family, (_, weight) in zip(families, pigments, strict=True):
        family_weights[family] += 0 if family == "neutral" else weight
    dominant_family = max(family_weights, key=lambda family: family_weights[family])

    weights = [
        weight if family in ("neutral", dominant_family) else weight * MINOR_FAMILY_WEIGHT
        for family, (_, weight) in zip(families, pigments, strict=True)
    ]
    channels = np.array([parse_colour(colour) for colour, _ in pigments]).clip(0.05)
    hue, saturation, value = colorsys.rgb_to_hsv(*np.exp(np.average(np.log(channels), 0, weights)))
    if dominant_family == "warm" and hue < ORANGE_HUE:
        # Diluted tomato and chilli turn orange, where plain mixing would give pink.
        hue += (ORANGE_HUE - hue) * (1 - saturation)
    return format_colour(colorsys.hsv_to_rgb(hue, min(saturation * SATURATION_GAIN, MAX_SATURATION), value))


def _classify_hue(colour: str) -> HueFamily:
    hue, saturation, _ = colorsys.rgb_to_hsv(*parse_colour(colour))
    degrees = hue * 360
    if saturation < MAX_NEUTRAL_SATURATION:
        return "neutral"
    if 60 < degrees <= 190:
        return "green"
    return "purple" if 190 < degrees <= 356 else "warm"
