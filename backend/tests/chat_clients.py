"""Serves an application on a free port, and connects Socket.IO clients to it."""

import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

EVENT_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def serve_app(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class ChatClient:
    """A client whose requests go to `channel_id`."""

    def __init__(self, channel_id):
        self.channel_id = channel_id
        self.events = defaultdict(asyncio.Queue)
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("*", lambda name, payload: self.events[name].put_nowait(payload))
        self.socket.on("disconnect", self.events["disconnect"].put_nowait)

    async def send_request(self, name, **payload):
        return await self.socket.call(name, {"channelId": self.channel_id, **payload})

    async def send_message(self, text="Hello", **fields):
        return await self.send_request("message", text=text, **fields)

    async def list_history_texts(self, **fields):
        return [
            message["text"] for message in (await self.send_request("history", **fields))["data"]["items"]
        ]

    async def receive_event(self, name):
        return await asyncio.wait_for(self.events[name].get(), EVENT_TIMEOUT_SECONDS)


@asynccontextmanager
async def connect_chat_client(url, token, channel_id):
    client = ChatClient(channel_id)
    try:
        await client.socket.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        yield client
    finally:
        await client.socket.disconnect()
