from dataclasses import dataclass
from enum import StrEnum


class MapTheme(StrEnum):
    DAY = "day"
    NIGHT = "night"


@dataclass(frozen=True)
class RoadColors:
    trunk: str
    major: str
    tertiary: str
    minor: str
    service: str


@dataclass(frozen=True)
class Palette:
    land: str
    farmland: str
    green: str
    wood: str
    hospital_grounds: str
    paved_area: str
    water: str
    building: str
    building_outline: str
    road: RoadColors
    road_casing: RoadColors
    bridge_casing: str
    path: str
    railway: str
    label: str
    secondary_label: str
    label_halo: str
    water_label: str
    green_label: str
    hospital_label: str


PALETTES = {
    MapTheme.DAY: Palette(
        land="#EEF1F5",
        farmland="#E6EEE4",
        green="#CDE8CF",
        wood="#B9DDBD",
        hospital_grounds="#F8E4E4",
        paved_area="#E6E9F0",
        water="#A9D3F5",
        building="#DCE0E9",
        building_outline="#BEC5D4",
        road=RoadColors("#FFD97A", "#FFE9A8", "#FFFFFF", "#FFFFFF", "#FFFFFF"),
        road_casing=RoadColors("#D9AE48", "#E0C477", "#B9C1D2", "#C8CEDC", "#D3D8E3"),
        bridge_casing="#8790A8",
        path="#AAB2C5",
        railway="#9AA3B8",
        label="#27304A",
        secondary_label="#4A5573",
        label_halo="#FFFFFF",
        water_label="#1B5A91",
        green_label="#27653A",
        hospital_label="#B3261E",
    ),
    MapTheme.NIGHT: Palette(
        land="#0E1730",
        farmland="#0F1D30",
        green="#10302F",
        wood="#113833",
        hospital_grounds="#261C38",
        paved_area="#141E3A",
        water="#0A2A52",
        building="#1C2848",
        building_outline="#2B3A63",
        road=RoadColors("#7083B8", "#5A6C9F", "#4A5B8C", "#3C4C7A", "#2E3C63"),
        road_casing=RoadColors("#0A1126", "#0A1126", "#0A1126", "#0C142B", "#0E1730"),
        bridge_casing="#03060F",
        path="#3C4C7A",
        railway="#4A5680",
        label="#D5DCF2",
        secondary_label="#9AA7CE",
        label_halo="#0E1730",
        water_label="#7FB2EA",
        green_label="#79BDA0",
        hospital_label="#FF9C95",
    ),
}
