- name: house between two streets
  gridM: 6
  map: |2
    a-----------------------------b
    |
    |
    |
    |
    |                   1
    |                   2
    c-----------------------------d
  ways:
    ab: name=St. Mary's Street
    cd: name=Back Lane
    ac:
  cases:
    - name: its own street 30 m away beats the lane 12 m away
      trip: c 1
      street: Saint Marys Street
      expected: { endsOn: St. Mary's Street, arrivalSide: right, walkDistanceM: 0 }
    - name: a position with no street takes the closest road
      trip: c 1
      expected: { endsOn: Back Lane, arrivalSide: left }
    - name: a street that is not nearby is ignored
      trip: c 1
      street: High Street
      expected: { endsOn: Back Lane }
    - name: a mapped entrance beats the street
      trip: a 1
      street: St. Mary's Street
      entrance: 2
      expected: { endsOn: Back Lane }

- name: address above a motorway tunnel
  gridM: 3
  map: &beside-motorway |2
    m---------3---------n
    |         1
    |
    |         2
    |
    |
    |
    |
    a-------------------b
  ways:
    mn: highway=motorway, tunnel=yes
    ab: name=Surface Street
    am: highway=motorway_link
  cases:
    - name: the route ends on the surface street
      trip: a 1
      expected: { endsOn: Surface Street }

- name: motorway beside a street
  gridM: 3
  map: *beside-motorway
  ways:
    mn: highway=motorway, name=Parkway
    ab: name=Surface Street
    am: highway=motorway_link
  cases:
    - name: an incident on the carriageway is reached along it
      trip: a 3
      expected: { endsOn: Parkway }
    - name: a vehicle on the hard shoulder starts on it
      trip: 2 n
      expected: { nodes: n }
    - name: a building beside it is reached from the street
      trip: a 2
      expected: { endsOn: Surface Street }

- name: dual carriageway
  gridM: 10
  map: |2
              1
    a---------3---------b
    |                   |
    d-------------------c
              2
  ways:
    ab: highway=primary, oneway=yes
    cd: highway=primary, oneway=yes
    bc:
    da:
  cases:
    - name: an address is reached on its own side
      trip: 1 2
      expected: { nodes: bc, arrivalSide: left }
    - name: the heading selects the carriageway
      trip: 3 d
      headingDeg: 270
      expected: { nodes: d }

- name: missed turn
  gridM: 60
  map: |2
    n
    a---t
    1
    |
    |
    |
    s
  ways: { nas: name=Long Road, at: name=Side Street }
  cases:
    - name: a moving vehicle is told to turn round
      trip: 1 t
      headingDeg: 180
      expected: { nodes: at, maneuvers: [uTurn Long Road, turnRight Side Street] }
    - name: a stationary vehicle sets off either way
      trip: 1 t
      expected: { nodes: at, maneuvers: [turnRight Side Street] }

- name: one edge
  map: |2
    a-1-3-2-b
    |       |
    c-4---5-d
  ways: { ab, bd, dc: oneway=yes, ca }
  cases:
    - name: both ends lie on it
      trip: 2 1
      expected: { nodes: '', maneuvers: [] }
    - name: the origin is the destination
      trip: 1 1
      expected: { nodes: '', maneuvers: [], walkDistanceM: 0 }
    - name: a destination behind on a one-way street takes a loop
      trip: 4 5
      expected: { nodes: cabd }
    - name: a block ahead turns the vehicle round
      trip: 2 1
      headingDeg: 270
      blocked: [3]
      expected: { nodes: bdca, maneuvers: [uTurn] }
    - name: a block beyond the destination is ignored
      trip: a 1
      blocked: [3]
      expected: { nodes: a, walkDistanceM: 0 }

- name: private roads
  map: |2
    h-a---b-g---f
      |   |
      |   |
      c---d
  ways:
    ha: highway=service, service=driveway, access=private
    ab: access=private
    acdb:
    bgf: highway=track
  nodes:
    g: barrier=gate
  cases:
    - name: they serve both ends of a trip
      trip: h c
      expected: { nodes: hac }
    - name: a gated track leads to its farm
      trip: d f
      expected: { nodes: dbgf, walkDistanceM: 0 }

- name: private short cut
  map: |2
    s-a---b-t
      |   |
      |   |
      c---d
  ways: { sacdbt, ab: access=private }
  cases:
    - name: it is not taken
      trip: s t
      profile: { exemptionKinds: all }
      expected: { nodes: sacdbt }

- name: fragment that joins no road
  gridM: 10
  map: |2
    s-------a-------t
    |
    |  x-1-y
    b
  ways: { bs, sa, at, xy: highway=service }
  cases:
    - name: a route does not start on it
      trip: 1 t
      expected: { nodes: at, walkDistanceM: 0 }

- name: open country
  gridM: 700
  map: |2
    a---b
      1

      2
  ways: { ab }
  cases:
    - name: a point off the road states the walk
      trip: a 1
      expected: { walkDistanceM: 700 }
    - name: a destination over 2 km from any road is refused
      trip: a 2
      expected: { error: outside_coverage }
    - name: so is such an origin
      trip: 2 a
      expected: { error: outside_coverage }

- name: address on a closed street, with a drive further off than the next street
  gridM: 20
  map: |2
    s-------a---------e
            |         |
            |   1     |
            b-----c   |
                      f
  ways:
    sae:
    ab: name=Side Street
    bc: name=Front Street, maxwidth=2
    ef: highway=service
  cases:
    - name: the route ends at the nearest reachable point
      trip: s 1
      street: Front Street
      expected: { walkDistanceM: 40 }
