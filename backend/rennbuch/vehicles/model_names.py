"""Translates vPIC's inconsistent model names into those of the trim table."""

import re

from rennbuch.vehicles.vin_patterns import VinAttributes

# Each regex is matched at the start of "model|series|trim". The first match wins.
MODEL_RULES = tuple(
    (re.compile(regex), replacement)
    for regex, replacement in (
        # Audi
        (r"(Q4|S?Q6)\|", r"\1 e-tron"),
        (r"([AS]6|S?Q8)\|.*e-tron", r"\1 e-tron"),
        (r"(A7|A8|Q5) [Le]", r"\1"),
        (r"(RS 6|e-tron) (Avant|Sportback)", r"\1"),
        # BMW: vPIC's model is the badge, such as 335i. The 718 is a Porsche.
        (r"(?!718 )M?([1-8])\d\d", r"\1 Series"),
        (r"(?:ActiveHybrid |Alpina B|B)(\d)\|", r"\1 Series"),
        (r"Alpina\|", "Z8"),
        (r"M3Ci", "M3"),
        (r"X3\|.*ix3", "iX3"),
        # Mercedes-Benz
        (r"(EQ[ES]-Class) ", r"\1"),
        (r"CLE\|", "CLE-Class"),
        (r"ML-Class", "M-Class"),
        (r"SLS-Class", "SLS"),
        # Porsche
        (r"918\|", "918 Spyder"),
        (r"718 Boxster\|.*Spyder", "718 Spyder"),
        # Volkswagen
        (r"GTI\||Golf\|.*GTI", "Golf GTI"),
        (r"Golf\|\|R$", "Golf R"),
        (r"Golf III", "Golf"),
        (r"GLI\||Jetta (GLI|Wagon)", "Jetta"),
    )
)

# vPIC sometimes files a car under a sibling model, such as the 2004 S4 under A4.
SIBLING_MODEL_GROUPS = (
    ("A3", "S3", "RS 3"),
    ("A4", "S4", "RS 4"),
    ("A5", "S5", "RS 5"),
    ("A6", "S6", "RS 6"),
    ("A7", "S7", "RS 7"),
    ("A8", "S8"),
    ("Q5", "SQ5"),
    ("TT", "TTS", "TT RS"),
    ("Golf", "Rabbit", "Golf GTI", "R32"),
    ("Jetta", "Jetta SportWagen"),
    ("S-Class", "CL-Class"),
    ("GL-Class", "GLS-Class"),
    ("M-Class", "GLE-Class"),
)


def resolve_model(attributes: VinAttributes) -> str:
    text = f"{attributes.model}|{attributes.series}|{attributes.trim}"
    for regex, replacement in MODEL_RULES:
        if match := regex.match(text):
            return match.expand(replacement)
    return attributes.model


def get_sibling_models(model: str) -> list[str]:
    group = next((group for group in SIBLING_MODEL_GROUPS if model in group), ())
    return [sibling for sibling in group if sibling != model]
