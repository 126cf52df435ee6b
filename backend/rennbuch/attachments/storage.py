"""Files live at ATTACHMENT_DIRECTORY/<user id>/<data epoch>/<random name>."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from rennbuch.accounts.models import User
from rennbuch.config import get_settings


def resolve_storage_path(storage_path: str) -> Path:
    return get_settings().attachment_directory / storage_path


def get_epoch_directory(user: User) -> str:
    """An erasure removes this whole directory, while new uploads already go to the next one."""
    return f"{user.id}/{user.data_epoch}"


def write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def remove_path(path: Path) -> None:
    with suppress(FileNotFoundError):
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink()


async def store_content(user: User, content: bytes) -> str:
    """Writes a new file and returns its storage path."""
    storage_path = f"{get_epoch_directory(user)}/{uuid4().hex}"
    await asyncio.to_thread(write_file, resolve_storage_path(storage_path), content)
    return storage_path


async def is_file_stored(storage_path: str) -> bool:
    return await asyncio.to_thread(resolve_storage_path(storage_path).is_file)


async def remove_stored_paths(storage_paths: list[str]) -> None:
    for storage_path in storage_paths:
        await asyncio.to_thread(remove_path, resolve_storage_path(storage_path))
