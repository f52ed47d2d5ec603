"""Uploaded images, and the deletion of stored files."""
