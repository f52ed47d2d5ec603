"""Draws a recipe's cover illustration from its ingredients. The artwork is in data/covers."""

from app.content.covers.renderer import render_cover, render_dish, render_piece

__all__ = ["render_cover", "render_dish", "render_piece"]
