"""Constructors for the parts of the style specification that Mapbox and MapLibre share."""

from collections.abc import Mapping

SOURCE_ID = "streets"

Expression = list[object]
Layer = dict[str, object]


def create_layer(layer_id: str, layer_type: str, source_layer: str, **properties: object) -> Layer:
    identity = {"id": layer_id, "type": layer_type}
    return {**identity, "source": SOURCE_ID, "source-layer": source_layer, **properties}


def match_field(
    field: str, outputs: Mapping[tuple[str, ...], object], default: object
) -> Expression:
    """Select the entry of `outputs` whose key contains the feature's value of `field`."""
    cases = [item for values, output in outputs.items() for item in (list(values), output)]
    return ["match", ["get", field], *cases, default]


def filter_field(field: str, *values: str) -> Expression:
    return match_field(field, {values: True}, False)


def interpolate_zoom(outputs: Mapping[float, object], base: float = 1) -> Expression:
    stops = [item for stop in outputs.items() for item in stop]
    return ["interpolate", ["exponential", base], ["zoom"], *stops]
