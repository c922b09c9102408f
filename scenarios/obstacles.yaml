- name: bollard
  gridM: 10
  map: &filtered-street |2
    s---a----2x1----b---t
        |           |
        |           |
        |           |
        |           |
        |           |
        |           |
        c-----------d
  ways: &filtered-ways { saxbt, acdb }
  nodes:
    x: barrier=bollard
  cases:
    - name: no exemption passes it
      trip: s t
      profile: { exemptionKinds: all }
      expected: { nodes: sacdbt }
    - name: a destination 5 m beyond it is approached from the far side
      trip: s 1
      expected: { nodes: sacdb, walkDistanceM: 0 }
    - name: an origin 5 m before it leaves on its own side
      trip: 2 t
      expected: { nodes: acdbt }
    - name: a vehicle that is heading for it turns round
      trip: 2 t
      headingDeg: 90
      expected: { nodes: acdbt, maneuvers: [uTurn, turnLeft, turnRight] }

- name: rising bollard for emergency vehicles
  gridM: 10
  map: *filtered-street
  ways: *filtered-ways
  nodes:
    x: barrier=bollard, bollard=rising, emergency=yes
  cases:
    - name: the filter exemption opens it
      trip: s t
      profile: { exemptionKinds: [ltnFilter] }
      expected: { nodes: saxbt, exemptions: [Traffic filter] }

- name: unlocked gate
  gridM: 10
  map: *filtered-street
  ways: *filtered-ways
  nodes:
    x: barrier=gate
  cases:
    - name: it is no short cut
      trip: s t
      profile: { exemptionKinds: all }
      expected: { nodes: sacdbt }

- name: row of bollards drawn as a line
  map: |2
        m
    s-a-x-b-t
      | n |
      c---d
  ways: { saxbt, acdb, mxn: 'highway=no, barrier=bollard' }
  cases:
    - name: it closes the road that crosses it
      trip: s t
      profile: { exemptionKinds: all }
      expected: { nodes: sacdbt }

- name: cul-de-sac behind a bollard
  map: |2
    s---x-1-t
  ways: { sxt }
  nodes:
    x: barrier=bollard
  cases:
    - name: the route ends at the bollard and states the walk
      trip: s 1
      expected: { nodes: sx, walkDistanceM: 50 }

- name: width limit of 2.1 m
  map: &block |2
    s-a-1-b-t
      |   |
      c---d
  ways: { sa, ab: maxwidth=2.1, bt, acdb }
  cases:
    - name: a 2.6 m vehicle avoids it
      trip: s t
      profile: { widthM: 2.6, exemptionKinds: all }
      expected: { nodes: sacdbt }
    - name: a 1.9 m vehicle has exactly the margin
      trip: s t
      profile: { widthM: 1.9 }
      expected: { nodes: sabt }
    - name: a 1.91 m vehicle has not
      trip: s t
      profile: { widthM: 1.91 }
      expected: { nodes: sacdbt }

- name: low bridge on the only road
  map: |2
    s---a-b---t
  ways: { sa, ab: maxheight=2.5, bt }
  cases:
    - name: the route ends before it and states the walk
      trip: s t
      expected: { nodes: sa, walkDistanceM: 150 }

- name: weight limit except for access
  map: *block
  ways:
    sa:
    ab: name=Mill Lane, maxweight=7.5, maxweight:conditional=none @ destination
    bt:
    acdb:
  cases:
    - name: a heavy vehicle does not drive through
      trip: s t
      profile: { weightT: 14 }
      expected: { nodes: sacdbt }
    - name: it reaches an address inside
      trip: s 1
      profile: { weightT: 14 }
      expected: { endsOn: Mill Lane, walkDistanceM: 0 }

- name: sharp turn into a narrow lane
  map: |2
    s-------x---a
         /      |
      t---------b
  ways: { sxabt, xt: narrow=yes }
  cases:
    - name: an ambulance avoids it
      trip: s t
      expected: { nodes: sxabt }
    - name: a van takes it
      trip: s t
      profile: { vehicleClass: van }
      expected: { nodes: sxt }
    - name: an ambulance takes the same lane at a shallow angle
      trip: t a
      expected: { nodes: txa }

- name: low bridge on the only road
  map: |2
    s---a---b---t
  ways: { sa, ab: maxheight=2, bt }
  cases:
    - name: the route ends before it
      trip: s t
      expected: { nodes: sa, walkDistanceM: 200 }

- name: low bridge at the origin
  map: |2
    a---b---t
  ways: { ab: maxheight=2, bt }
  cases:
    - name: the route does not start beyond it
      trip: a t
      expected: { error: no_route }

- name: gateway narrower than the vehicle
  map: |2
    s---x---t
  ways: { sx, xt: access=private }
  nodes:
    x: barrier=gate, width=2.2
  cases:
    - name: the route ends at it
      trip: s t
      expected: { nodes: sx, walkDistanceM: 100 }
