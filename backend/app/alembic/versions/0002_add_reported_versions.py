"""Add reported versions"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "reported_versions",
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["moderation_cases.id"],
            name=op.f("fk_reported_versions_case_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_reported_versions_image_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reported_versions")),
    )
    op.create_index(op.f("ix_reported_versions_case_id"), "reported_versions", ["case_id"], unique=False)
    op.create_index(op.f("ix_reported_versions_image_id"), "reported_versions", ["image_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reported_versions_image_id"), table_name="reported_versions")
    op.drop_index(op.f("ix_reported_versions_case_id"), table_name="reported_versions")
    op.drop_table("reported_versions")
