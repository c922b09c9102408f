- name: bends and side roads
  map: |2
    a---b
        |
        c---e
        |
    f---d---g
  ways:
    ab: name=High Street
    bcd: name=High Street
    ce: name=Mill Lane
    fdg: name=London Road
  cases:
    - name: a bend and a passed side road need no manoeuvre
      trip: a d
      expected: { maneuvers: [] }
    - name: a side road is a turn
      trip: a e
      expected: { maneuvers: [turnLeft Mill Lane] }
    - name: a T-junction is a turn
      trip: a f
      expected: { maneuvers: [turnRight London Road] }

- name: main road that turns at a junction
  map: |2
    a---b---c
        |
        d
  ways:
    abd: highway=primary, ref=A38
    bc: name=Old Road
  cases:
    - name: following it is a turn
      trip: a d
      expected: { maneuvers: [turnRight A38] }
    - name: leaving it straight ahead is announced
      trip: a c
      expected: { maneuvers: [keep Old Road] }

- name: fork
  map: |2
                b
    s-----a
                c
  ways: { sa, ab: name=North Road, ac: name=South Road }
  cases:
    - name: the left branch
      trip: s b
      expected: { maneuvers: [keep left North Road] }
    - name: the right branch
      trip: s c
      expected: { maneuvers: [keep right South Road] }

- name: motorway exit
  map: |2
                    c-------d
    s-------a---------------b
  ways:
    sa: highway=motorway, ref=M4, turn:lanes=slight_left|through|through
    ab: highway=motorway, ref=M4
    ac: highway=motorway_link, destination=Bristol;Bath, destination:ref=M32
    cd: highway=motorway, ref=M32
  cases:
    - name: leaving has a side, a lane and a signpost
      trip: s d
      expected:
        maneuvers: [keep left M32]
        lanes: [true, false, false]
        signpost: M32, Bristol, Bath
    - name: staying on needs no manoeuvre
      trip: s b
      expected: { maneuvers: [] }

- name: with-flow bus lane
  map: |2
        l
    s---a---t
  ways:
    sa: oneway=yes, turn:lanes=left|left|through, bus:lanes=designated||
    at:
    al:
  cases:
    - name: the hint leaves it out
      trip: s l
      expected: { lanes: [false, true, false] }
    - name: the exemption includes it
      trip: s l
      profile: { exemptionKinds: [busLane] }
      expected: { lanes: [true, true, false], exemptions: [] }

- name: roundabout
  gridM: 20
  map: |2
          p   q
          |   |
          c---d
    i---b       e---t
          a-1-f
          |
          s
  ways:
    abcdefa: junction=roundabout
    sa: name=South Road
    ib: oneway=yes
    cp: highway=service, access=private
    dq: name=North Road
    et: name=East Road
  cases:
    - name: the count skips an entry-only arm and a private stub
      trip: s t
      expected: { maneuvers: [roundabout 2 East Road] }
    - name: it is never driven the wrong way
      trip: t q
      profile: { exemptionKinds: all }
      expected: { nodes: tefabcdq, maneuvers: [roundabout 2 North Road] }
    - name: a route that starts on it still announces the exit
      trip: 1 q
      expected: { maneuvers: [roundabout 2 North Road] }
    - name: a route that ends on it has no exit number
      trip: t 1
      expected: { maneuvers: [roundabout] }

- name: mini-roundabout
  map: |2
        n
    w---x---e
        s
  ways: { sxn: name=North Road, wxe: name=Cross Street }
  nodes:
    x: highway=mini_roundabout
  cases:
    - name: straight over is the second exit
      trip: s n
      expected: { maneuvers: [roundabout 2 North Road] }
    - name: right is the third exit
      trip: s e
      expected: { maneuvers: [roundabout 3 Cross Street] }

- name: gap in a central reservation
  gridM: 16
  map: |2
    a-------b-------c
    f-------e-------d
  ways:
    abc: highway=primary, oneway=yes, name=Ring Road
    def: highway=primary, oneway=yes, name=Ring Road
    be: highway=primary_link
  cases:
    - name: two right turns are one U-turn
      trip: a f
      expected: { maneuvers: [uTurn Ring Road] }

- name: filter lane for a left turn
  gridM: 10
  map: |2
                    n
                    |
                    |
                    c
                  b |
    s-------a-------x-------t
  ways:
    saxt: highway=primary, name=High Street
    xcn: highway=primary, name=North Road
    abc: highway=primary_link, oneway=yes
  cases:
    - name: it is announced as the turn that it makes
      trip: s n
      expected: { nodes: sabcn, maneuvers: [turnLeft North Road] }

- name: skewed T-junction
  map: |2
    w
      x
      | e
      s
  ways: { sx: name=Mill Lane, wxe: name=Stamford Road }
  cases:
    - name: the shallower direction is still a turn
      trip: s w
      expected: { maneuvers: [turnLeft Stamford Road] }

- name: cycle lane beside the marked lanes
  map: |2
        l
    s---a---t
  ways:
    sa: oneway=yes, turn:lanes=left|left|through, bicycle:lanes=designated|yes|yes
    at:
    al:
  cases:
    - name: the hint omits it
      trip: s l
      expected: { lanes: [true, false] }
