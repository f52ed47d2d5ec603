from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class City(SQLModel, table=True):
    __tablename__ = "cities"
    __table_args__ = (
        Index(None, "venue_count", "population"),
        Index(None, "search_names", postgresql_using="gin", postgresql_ops={"search_names": "gin_trgm_ops"}),
    )

    # The GeoNames id, which is the same in every database.
    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    name: str
    name_es: str | None = None
    # The state of a city in the United States.
    region_code: str | None = None
    country_code: str
    lat: float
    lng: float
    population: int
    time_zone: str
    # Normalised names in all languages, the main one first: "|vienna|viena|wien|".
    search_names: str
    # Fully vegetarian or vegan venues that have not closed down.
    venue_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
