"""A device's identity, which derives from the secret that it sends as its bearer token."""

import hashlib
import re
from dataclasses import dataclass
from typing import Annotated, Self

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vitrine.errors import UnauthorizedError

SECRET_PATTERN = re.compile("[0-9a-f]{64}")

device_bearer = HTTPBearer(scheme_name="deviceToken", auto_error=False)


@dataclass(frozen=True)
class Device:
    secret_hash: bytes

    @classmethod
    def from_secret(cls, secret: str) -> Self:
        return cls(hashlib.sha256(secret.encode()).digest())

    @property
    def id(self) -> str:
        return self.secret_hash[:16].hex()


class UnboundDeviceError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("device is not bound to a cabinet")


async def get_device(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(device_bearer)],
) -> Device:
    """Check only the format. Each route's own query checks the binding, saving a round trip."""
    if credentials is None or not SECRET_PATTERN.fullmatch(credentials.credentials):
        raise UnauthorizedError("bearer token must be 64 lower-case hexadecimal digits")
    return Device.from_secret(credentials.credentials)


CurrentDevice = Annotated[Device, Depends(get_device)]
