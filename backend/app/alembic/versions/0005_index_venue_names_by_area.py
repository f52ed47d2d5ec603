"""Index venue names by area"""

from alembic import op

revision = "0005"
down_revision = "0004"

MEAT_FREE_PREDICATE = "WHERE diet <> 'vegan_options'"
OLD_INDEXES = {
    "ix_venues_search_text": "gin (search_text gin_trgm_ops)",
    "ix_venues_position": "gist (point(lng, lat))",
    "ix_venues_meat_free_position": f"gist (point(lng, lat)) {MEAT_FREE_PREDICATE}",
}
NEW_INDEXES = {
    "ix_venues_city_id_search_text": "gist (city_id, search_text gist_trgm_ops)",
    "ix_venues_meat_free_city_id_search_text": (
        f"gist (city_id, search_text gist_trgm_ops) {MEAT_FREE_PREDICATE}"
    ),
    "ix_venues_position_search_text": "gist (point(lng, lat), search_text gist_trgm_ops)",
    "ix_venues_meat_free_position_search_text": (
        f"gist (point(lng, lat), search_text gist_trgm_ops) {MEAT_FREE_PREDICATE}"
    ),
}


def replace_indexes(dropped_indexes: dict[str, str], created_indexes: dict[str, str]) -> None:
    for name in dropped_indexes:
        op.drop_index(name)
    for name, definition in created_indexes.items():
        op.execute(f"CREATE INDEX {name} ON venues USING {definition}")


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    replace_indexes(OLD_INDEXES, NEW_INDEXES)


def downgrade() -> None:
    replace_indexes(NEW_INDEXES, OLD_INDEXES)
