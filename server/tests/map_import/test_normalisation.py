import osmium
import pytest

from clearway.map_import.errors import InvalidMapFileError
from clearway.map_import.normalisation import normalise_osm_file


def create_nodes(*node_ids):
    return "".join(f"<node id='{i}' lat='51.5' lon='{abs(i) / 1000}'/>" for i in node_ids)


def create_way(way_id, node_ids, attributes=""):
    references = "".join(f"<nd ref='{node_id}'/>" for node_id in node_ids)
    return f"<way id='{way_id}' {attributes}>{references}<tag k='highway' v='residential'/></way>"


def create_restriction(from_id, via_id, to_id):
    return f"""<relation id='1'>
        <member type='way' ref='{from_id}' role='from'/>
        <member type='node' ref='{via_id}' role='via'/>
        <member type='way' ref='{to_id}' role='to'/>
    </relation>"""


def read_ways(path):
    """Return each way's nodes by way id. A node is given as its absolute id in the source."""
    return {
        way.id: [round(node.lon * 1000) for node in way.nodes]
        for way in osmium.FileProcessor(path).with_locations()
        if way.is_way()
    }


def read_member_ids(path):
    relations = osmium.FileProcessor(path, osmium.osm.RELATION)
    return {member.role: member.ref for relation in relations for member in relation.members}


def convert_to_pbf(xml_path):
    pbf_path = xml_path.with_suffix(".osm.pbf")
    with osmium.SimpleWriter(pbf_path) as writer:
        osmium.apply(xml_path, writer)
    return pbf_path


@pytest.fixture
def write_xml(tmp_path):
    def write(*elements):
        path = tmp_path / "source.osm"
        path.write_text(f"<osm version='0.6'>{''.join(elements)}</osm>")
        return path

    return write


@pytest.fixture
def normalise(tmp_path):
    def normalise_file(source_path):
        normalise_osm_file(source_path, tmp_path / "output.osm.pbf")
        return tmp_path / "output.osm.pbf"

    return normalise_file


@pytest.fixture(params=["xml", "pbf"])
def write_source(request, write_xml):
    if request.param == "xml":
        return write_xml
    return lambda *elements: convert_to_pbf(write_xml(*elements))


def test_way_may_precede_its_nodes(write_source, normalise):
    output_path = normalise(write_source(create_way(1, [1, 2]), create_nodes(2, 1)))

    assert read_ways(output_path) == {1: [1, 2]}


def test_ways_are_sorted_by_id(write_source, normalise):
    source_path = write_source(create_nodes(1, 2, 3), create_way(9, [1, 2]), create_way(4, [2, 3]))

    assert list(read_ways(normalise(source_path))) == [4, 9]


def test_negative_ids_become_positive(write_source, normalise):
    source_path = write_source(create_nodes(-1, 2), create_way(-1, [-1, 2]))

    [(way_id, nodes)] = read_ways(normalise(source_path)).items()

    assert way_id > 0
    assert nodes == [1, 2]


def test_relation_follows_renumbered_way(write_xml, normalise):
    ways = create_way(-1, [1, 2]) + create_way(1, [2, 3])
    output_path = normalise(write_xml(create_nodes(1, 2, 3), ways, create_restriction(-1, 2, 1)))

    assert read_ways(output_path)[read_member_ids(output_path)["from"]] == [1, 2]


@pytest.mark.parametrize("attribute", ["action='delete'", "visible='false'"])
def test_deleted_way_is_dropped(write_xml, normalise, attribute):
    ways = create_way(1, [1, 2], attribute) + create_way(2, [1, 2])

    assert list(read_ways(normalise(write_xml(create_nodes(1, 2), ways)))) == [2]


def test_way_is_split_at_missing_node(write_source, normalise):
    source_path = write_source(create_nodes(1, 2, 4, 5), create_way(1, [1, 2, 3, 4, 5]))

    assert list(read_ways(normalise(source_path)).values()) == [[1, 2], [4, 5]]


def test_way_with_one_remaining_node_is_dropped(write_source, normalise):
    assert read_ways(normalise(write_source(create_nodes(1), create_way(1, [1, 2])))) == {}


def test_restriction_follows_part_of_split_way_at_via_node(write_xml, normalise):
    ways = create_way(1, [1, 2, 3, 4, 5]) + create_way(2, [5, 6])
    source_path = write_xml(create_nodes(1, 2, 4, 5, 6), ways, create_restriction(1, 5, 2))

    output_path = normalise(source_path)

    assert read_ways(output_path)[read_member_ids(output_path)["from"]] == [4, 5]


def test_normalised_pbf_is_copied_unchanged(write_xml, normalise):
    source_path = convert_to_pbf(
        write_xml(create_nodes(1, 2), create_way(1, [1, 2], "version='3'"))
    )

    assert normalise(source_path).read_bytes() == source_path.read_bytes()


def test_truncated_file_is_rejected(write_source, normalise):
    source_path = write_source(create_nodes(1, 2), create_way(1, [1, 2]))
    source_path.write_bytes(source_path.read_bytes()[:-10])

    with pytest.raises(InvalidMapFileError, match="is truncated"):
        normalise(source_path)


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("empty.osm.pbf", "", "is empty"),
        ("download.osm.pbf", "<html>Not found</html>", "not OpenStreetMap data"),
        ("track.osm", "<gpx></gpx>", "not OpenStreetMap data"),
        ("comma.osm", "<osm version='0.6'><node id='1' lat='51,5' lon='0'/></osm>", "coordinate"),
        ("roads.csv", "name,lat,lon", "not an .osm.pbf or .osm file"),
    ],
)
def test_unusable_file_is_rejected(tmp_path, normalise, file_name, content, expected_message):
    (tmp_path / file_name).write_text(content)

    with pytest.raises(InvalidMapFileError, match=expected_message):
        normalise(tmp_path / file_name)


def test_missing_file_is_rejected(tmp_path, normalise):
    with pytest.raises(InvalidMapFileError, match="does not exist"):
        normalise(tmp_path / "missing.osm")
