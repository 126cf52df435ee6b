"""Password hashing. A hash takes about 0.3 s, so each one runs in a thread."""

import asyncio

from passlib.context import CryptContext

# bcrypt_sha256 hashes the password first, which lifts bcrypt's limit of 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so timing does not reveal an unknown email."""
    if password_hash is None:
        await asyncio.to_thread(password_context.dummy_verify)
        return False
    return await asyncio.to_thread(password_context.verify, password, password_hash)
