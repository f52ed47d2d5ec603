from sqlmodel import Field, SQLModel


class ContentVersion(SQLModel, table=True):
    """The digest of the bundled files from which one kind of content was last seeded."""

    __tablename__ = "content_versions"

    name: str = Field(primary_key=True)
    digest: str
