from io import BytesIO

import pytest
from PIL import Image

STREETS_V8_LAYERS = {
    "admin",
    "aeroway",
    "airport_label",
    "building",
    "housenum_label",
    "landuse",
    "landuse_overlay",
    "motorway_junction",
    "natural_label",
    "place_label",
    "poi_label",
    "road",
    "structure",
    "transit_stop_label",
    "water",
    "waterway",
}


@pytest.fixture
def style(client):
    return client.get("/map-styles/night").json()


@pytest.mark.parametrize(("theme", "land_color"), [("day", "#EEF1F5"), ("night", "#0E1730")])
def test_theme_is_served_without_session(client, theme, land_color):
    land_layer = client.get(f"/map-styles/{theme}").json()["layers"][0]

    assert land_layer["paint"] == {"background-color": land_color}


def test_tiles_and_glyphs_come_from_mapbox(style):
    assert style["sources"]["streets"]["url"] == "mapbox://mapbox.mapbox-streets-v8"
    assert style["glyphs"].startswith("mapbox://fonts/")


def test_layers_read_only_streets_v8(style):
    assert {layer["source-layer"] for layer in style["layers"][1:]} <= STREETS_V8_LAYERS


def test_route_anchor_is_first_label_layer(style):
    label_layers = [layer for layer in style["layers"] if "text-field" in layer.get("layout", {})]

    assert label_layers[0]["id"] == "water-name"


@pytest.mark.parametrize("suffix", ["", "@2x", "@3x"])
def test_every_indexed_icon_is_drawn_in_sprite_sheet(client, style, suffix):
    index = client.get(f"{style['sprite']}{suffix}.json").json()
    sheet = Image.open(BytesIO(client.get(f"{style['sprite']}{suffix}.png").content))

    centres = [(i["x"] + i["width"] // 2, i["y"] + i["height"] // 2) for i in index.values()]
    assert {sheet.getchannel("A").getpixel(centre) for centre in centres} == {255}
