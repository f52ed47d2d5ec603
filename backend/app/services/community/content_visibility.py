"""The WHERE clauses that decide which posts a member sees. Every list, lookup and count uses them.

A statement that is built once filters by `VIEWER`, and is executed with `get_viewer_parameters(user)`.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Boolean, ColumnElement, Uuid
from sqlalchemy.orm import Mapped
from sqlmodel import and_, bindparam, col, exists, or_

from app.models.accounts import User
from app.models.posts import Post
from app.models.safety import Block
from app.models.venues import Review

PostModel = type[Post] | type[Review]


@dataclass(frozen=True)
class BoundViewer:
    id: BindParameter[UUID]
    is_moderator: BindParameter[bool]


VIEWER = BoundViewer(bindparam("viewer_id", type_=Uuid), bindparam("is_moderator", type_=Boolean))


def get_viewer_parameters(viewer: User) -> dict[str, object]:
    return {"viewer_id": viewer.id, "is_moderator": viewer.is_moderator}


def create_access_filter(model: PostModel, viewer: User | BoundViewer) -> ColumnElement[bool]:
    """Match the rows that `viewer` may read: a hidden one is for its author and for moderators."""
    return or_(viewer.is_moderator, ~col(model.is_hidden), col(model.author_id) == viewer.id)


def create_block_filter(author_id_column: Mapped[Any], viewer: User | BoundViewer) -> ColumnElement[bool]:
    """Match the rows whose author `viewer` has not blocked."""
    return ~exists().where(col(Block.user_id) == viewer.id, col(Block.blocked_user_id) == author_id_column)


def create_visibility_filter(model: PostModel, viewer: User | BoundViewer) -> ColumnElement[bool]:
    """Match the rows that `viewer` may read, except erased ones and those of members whom they block."""
    author_id = col(model.author_id)
    return and_(
        create_access_filter(model, viewer), author_id.is_not(None), create_block_filter(author_id, viewer)
    )
