"""The WHERE clauses that decide which posts a member sees. Every list, lookup and count uses them."""

from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, exists, or_, true

from app.models.accounts import User
from app.models.posts import Post
from app.models.safety import Block
from app.models.venues import Review

PostModel = type[Post] | type[Review]


def create_access_filter(model: PostModel, viewer: User) -> ColumnElement[bool]:
    """Match the rows that `viewer` may read: a hidden one is for its author and for moderators."""
    if viewer.is_moderator:
        return true()
    return or_(~col(model.is_hidden), col(model.author_id) == viewer.id)


def create_block_filter(author_id_column: Mapped[Any], viewer: User) -> ColumnElement[bool]:
    """Match the rows whose author `viewer` has not blocked."""
    return ~exists().where(col(Block.user_id) == viewer.id, col(Block.blocked_user_id) == author_id_column)


def create_visibility_filter(model: PostModel, viewer: User) -> ColumnElement[bool]:
    """Match the rows that `viewer` may read, except erased ones and those of members whom they block."""
    author_id = col(model.author_id)
    return and_(
        create_access_filter(model, viewer), author_id.is_not(None), create_block_filter(author_id, viewer)
    )
