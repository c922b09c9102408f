from http import HTTPStatus

from clearway.errors import ClearwayError


class OutsideCoverageError(ClearwayError):
    code = "outside_coverage"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class NoRouteError(ClearwayError):
    code = "no_route"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class GraphUnavailableError(ClearwayError):
    code = "graph_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
