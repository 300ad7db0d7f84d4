from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from vitrine.schemas import ApiModel, Omittable, RequestModel
from vitrine.users.models import Locale
from vitrine.users.schemas import SignUpDefaults, User

# EmailStr trims surrounding whitespace.
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(lambda email: email.lower())]


class CodeRequest(RequestModel):
    email: Email
    locale: Omittable[Locale] = None


class VerifyRequest(SignUpDefaults):
    """`locale`, `unit`, `currency` and `timeZone` apply only to a new account."""

    email: Email
    code: str = Field(pattern="^[0-9]{6}$")


class SignInResult(ApiModel):
    token: str
    user: User
