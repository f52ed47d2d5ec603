from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from app.models.accounts import Language
from app.schemas.common import NUL_FREE_PATTERN, ApiModel, Text
from app.schemas.users import DisplayName, UserRead

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128, pattern=NUL_FREE_PATTERN)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128, pattern=NUL_FREE_PATTERN)]
SixDigitCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class Registration(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = Language.ENGLISH


class Credentials(ApiModel):
    email: Email
    password: Password


class GoogleCredentials(ApiModel):
    id_token: Text = Field(min_length=1, max_length=8192)
    language: Language = Language.ENGLISH


class AuthResult(ApiModel):
    token: str
    user: UserRead


class EmailConfirmation(ApiModel):
    code: SixDigitCode


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetCode(PasswordResetRequest):
    code: SixDigitCode


class PasswordReset(PasswordResetCode):
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword
