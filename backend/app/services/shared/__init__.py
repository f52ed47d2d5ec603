"""Helpers that several areas use. They import no area."""
