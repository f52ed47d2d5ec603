from collections.abc import Mapping

# 60 mg of tryptophan equal 1 mg of niacin, and the catalogue stores tryptophan in grams.
NIACIN_MG_PER_TRYPTOPHAN_G = 1000 / 60


def get_intake(amounts: Mapping[str, float], code: str) -> float:
    """Return the amount that counts towards the minimum of `code`. Niacin is counted in equivalents."""
    amount = amounts.get(code, 0)
    if code == "niacin":
        return amount + amounts.get("tryptophan", 0) * NIACIN_MG_PER_TRYPTOPHAN_G
    return amount
