from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint
from sqlmodel import SQLModel


def list_indexed_column_names(table):
    """Return the first column of each index that covers all rows of `table`."""
    indexes = [index for index in table.indexes if index.dialect_options["postgresql"]["where"] is None]
    constraints = [
        item for item in table.constraints if isinstance(item, PrimaryKeyConstraint | UniqueConstraint)
    ]
    return [item.columns[0].name for item in [*indexes, *constraints] if item.columns]


def test_foreign_keys_to_deletable_rows_have_an_index():
    unindexed_columns = [
        str(foreign_key.parent)
        for table in SQLModel.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.parent.name not in list_indexed_column_names(table)
    ]

    # Cities are never deleted.
    assert unindexed_columns == ["users.city_id"]
