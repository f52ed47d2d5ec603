from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.chat import Channel, ChannelKind, ChannelTopic

# The English and Spanish name of each topic's channel.
TOPIC_NAMES = {
    ChannelTopic.GENERAL: ("Kitchen table", "Sobremesa"),
    ChannelTopic.BEGINNERS: ("New to plants", "Primeros pasos"),
    ChannelTopic.COOKING: ("What’s cooking?", "¿Qué cocinas hoy?"),
    ChannelTopic.NUTRITION: ("Nutrition and B12", "Nutrición y B12"),
    ChannelTopic.FITNESS: ("Sport and fitness", "Deporte"),
    ChannelTopic.TRAVEL: ("Travel tips", "De viaje"),
}


async def seed_channels(session: AsyncSession) -> None:
    rows = [
        {"id": uuid4(), "kind": ChannelKind.TOPIC, "topic": topic, "name": name, "name_es": name_es}
        for topic, (name, name_es) in TOPIC_NAMES.items()
    ]
    await session.exec(insert(Channel).values(rows).on_conflict_do_nothing())
