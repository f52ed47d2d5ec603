"""Arithmetic on `#rrggbb` colours, and the `{...}` colour expressions of the templates."""

import re
from collections.abc import Iterable, Mapping

COLOUR_EXPRESSION = re.compile(r"\{([^}]+)\}")
WARM_WHITE = "#fffdf2"


def parse_colour(colour: str) -> tuple[float, float, float]:
    red, green, blue = bytes.fromhex(colour.removeprefix("#"))
    return red / 255, green / 255, blue / 255


def format_colour(channels: Iterable[float]) -> str:
    return "#" + bytes(round(min(max(channel, 0), 1) * 255) for channel in channels).hex()


def mix_colours(first: str, second: str, second_percent: float) -> str:
    pairs = zip(parse_colour(first), parse_colour(second), strict=True)
    return format_colour(start + (end - start) * second_percent / 100 for start, end in pairs)


def shade_colour(colour: str, percent: float) -> str:
    """Lighten for a positive `percent`. Darken for a negative one, with a gamma that adds saturation."""
    if percent >= 0:
        return mix_colours(colour, WARM_WHITE, percent)
    amount = -percent / 100
    return format_colour(channel ** (1 + 2 * amount) * (1 - 0.6 * amount) for channel in parse_colour(colour))


def evaluate_colour(expression: str, variables: Mapping[str, str]) -> str:
    """Evaluate left to right: `sauce #ffffff 30 -10` mixes 30% white into `sauce`, then darkens by 10."""
    tokens = iter(variables.get(token, token) for token in expression.split())
    colour = format_colour(parse_colour(next(tokens)))
    for token in tokens:
        if token.startswith("#"):
            colour = mix_colours(colour, token, float(next(tokens)))
        else:
            colour = shade_colour(colour, float(token))
    return colour


def substitute_colours(text: str, variables: Mapping[str, str]) -> str:
    return COLOUR_EXPRESSION.sub(lambda match: evaluate_colour(match[1], variables), text)
