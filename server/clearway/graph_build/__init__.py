"""Conversion of an OSM file to the graph that `clearway.routing.graph_format` describes."""
