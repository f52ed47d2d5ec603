"""Receives a multipart upload after its sender has been authenticated.

FastAPI reads a declared `UploadFile` parameter before it runs any dependency, so an anonymous caller could
make the server store a whole file. A route takes `UploadedFile` and sets `openapi_extra=UPLOAD_OPENAPI`.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from app.dependencies import CurrentUser, Session
from app.errors import ApiError, InvalidFieldError

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


async def receive_file(request: Request, _user: CurrentUser, session: Session) -> AsyncIterator[UploadFile]:
    # Returns the database connection to the pool for the minutes that the transfer can take.
    await session.commit()
    try:
        async with request.form(max_files=1, max_fields=0) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidFieldError("file", "must be a file in a multipart body")
            yield file
    except ClientDisconnect as error:
        raise ApiError("the connection closed before the end of the request body") from error


UploadedFile = Annotated[UploadFile, Depends(receive_file, scope="function")]
