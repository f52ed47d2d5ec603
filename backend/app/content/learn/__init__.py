"""Loads the courses and guides in data/learn, and renders their videos and covers."""

from pathlib import Path

LEARN_DIRECTORY = Path(__file__).resolve().parents[3] / "data" / "learn"
