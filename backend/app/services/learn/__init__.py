"""Courses, lessons and guides."""
