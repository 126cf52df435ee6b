from enum import StrEnum


class Province(StrEnum):
    AB = "AB"
    BC = "BC"
    MB = "MB"
    NB = "NB"
    NL = "NL"
    NS = "NS"
    NT = "NT"
    NU = "NU"
    ON = "ON"
    PE = "PE"
    QC = "QC"
    SK = "SK"
    YT = "YT"


TERRITORIES = frozenset({Province.NT, Province.NU, Province.YT})

POSTAL_CODE_INITIALS: dict[Province, str] = {
    Province.AB: "T",
    Province.BC: "V",
    Province.MB: "R",
    Province.NB: "E",
    Province.NL: "A",
    Province.NS: "B",
    Province.NT: "X",
    Province.NU: "X",
    Province.ON: "KLMNP",
    Province.PE: "C",
    Province.QC: "GHJ",
    Province.SK: "S",
    Province.YT: "Y",
}
