"""Reads and writes the CSV files of import and export. docs/import-export.md describes the formats."""
