async def test_join_accepts_a_bare_channel_id(open_chat, member, channel_id):
    chat = await open_chat(member, should_join=False)

    assert (await chat.socket.call("join", channel_id))["data"]["isMember"]


async def test_message_defaults_to_the_last_joined_channel(sender, channel_id):
    assert (await sender.socket.call("message", {"text": "Hello"}))["data"]["channelId"] == channel_id


async def test_message_requires_a_channel_id_before_the_first_join(open_chat, member):
    chat = await open_chat(member, should_join=False)

    assert "channelId" in (await chat.socket.call("message", {"text": "Hello"}))["error"]["fields"]
