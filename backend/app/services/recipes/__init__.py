"""The library, members' recipes and their review."""
