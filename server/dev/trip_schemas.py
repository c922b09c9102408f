from clearway.schemas import ApiModel, Position


class TripStart(Position):
    heading_deg: int
    road_name: str | None


class TripDestination(Position):
    street: str | None


class SampleTrip(ApiModel):
    id: str
    title: str
    start: TripStart
    destination: TripDestination
    search_text: str


class SampleTrips(ApiModel):
    default_start: TripStart
    trips: list[SampleTrip]
