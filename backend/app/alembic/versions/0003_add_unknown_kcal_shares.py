"""Add the shares of a recipe's kcal whose ingredients lack a nutrient's value"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

TABLE_NAMES = ("foods", "recipes", "log_entries")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(
            table_name,
            sa.Column("unknown_kcal_shares", postgresql.JSONB(), server_default="{}", nullable=False),
        )
    # The next seeding then fills the column for the library.
    op.execute("DELETE FROM content_versions WHERE name = 'recipes'")


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "unknown_kcal_shares")
