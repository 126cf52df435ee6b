from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, RedirectResponse

from rennbuch.config import get_settings
from rennbuch.errors import NotFoundError

STATIC_DIRECTORY = Path(__file__).parent / "static"

# Relative to FONT_DIRECTORY, in the layout of the app's @expo-google-fonts packages.
FONT_PATHS = {
    "regular.ttf": "barlow/400Regular/Barlow_400Regular.ttf",
    "semibold.ttf": "barlow/600SemiBold/Barlow_600SemiBold.ttf",
    "condensed-bold.ttf": "barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf",
}

router = APIRouter()


@router.get("/")
async def redirect_to_garage() -> RedirectResponse:
    return RedirectResponse("/garage")


@router.get("/fonts/{name}")
def download_font(name: str) -> FileResponse:
    font_directory = get_settings().font_directory
    if font_directory and name in FONT_PATHS:
        path = font_directory / FONT_PATHS[name]
        if path.is_file():
            return FileResponse(path, headers={"Cache-Control": "public, max-age=604800"})
    raise NotFoundError(f"font name={name} is not in FONT_DIRECTORY")
