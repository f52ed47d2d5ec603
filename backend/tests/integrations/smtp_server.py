import email
import email.policy

DEFAULT_REPLIES = {
    "EHLO": "250-test\r\n250 AUTH PLAIN",
    "AUTH": "235 Authenticated",
    "DATA": "354 Send the message",
    "QUIT": "221 Closing",
}


class RecordingSmtpServer:
    """The part of SMTP that a client needs to submit a message. It offers no TLS."""

    def __init__(self):
        self.replies = dict(DEFAULT_REPLIES)
        self.commands = []
        self.messages = []

    async def handle_connection(self, reader, writer):
        writer.write(b"220 test\r\n")
        while line := await reader.readline():
            command = line.decode().strip()
            self.commands.append(command)
            reply = self.replies.get(command.split()[0], "250 OK")
            writer.write(f"{reply}\r\n".encode())
            if reply.startswith("354"):
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
                writer.write(b"250 Queued\r\n")
        writer.close()
