import socketio
from fastapi import FastAPI

from app.realtime.chat_namespace import ChatNamespace
from app.realtime.client_manager import ChannelManager, RedisChannelManager
from app.settings import Settings

SOCKET_PATH = "/socket.io"


def mount_chat_server(app: FastAPI, settings: Settings) -> None:
    manager = RedisChannelManager(settings.redis_url) if settings.redis_url else ChannelManager()
    # The resources exist only once the application has started.
    manager.get_resources = lambda: app.state.resources
    # The token is not a cookie, so another origin gains nothing by connecting, and a phone's Origin header
    # is arbitrary. An empty list leaves CORS to the application's middleware.
    server = socketio.AsyncServer(async_mode="asgi", client_manager=manager, cors_allowed_origins=[])
    server.register_namespace(ChatNamespace(manager))
    app.state.chat_server = server
    app.mount(SOCKET_PATH, socketio.ASGIApp(server, socketio_path=SOCKET_PATH))
