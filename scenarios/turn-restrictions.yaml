- name: no right turn
  map: &crossroads |2
        n---f
        |   |
    w---x---e
        |
        s
  ways: &arms { sx, xn, wx, xe: name=East Road, nfe }
  restrictions:
    sx x xe: restriction=no_right_turn
  cases:
    - name: the public detours
      trip: s e
      expected: { nodes: sxnfe }
    - name: the exemption allows it
      trip: s e
      profile: { exemptionKinds: [restrictedTurn] }
      expected: { nodes: sxe, exemptions: [Restricted turn onto East Road] }
    - name: the left turn is free
      trip: s w
      expected: { nodes: sxw }
    - name: a destination on the junction itself needs no turn
      trip: s x
      profile: { exemptionKinds: all }
      expected: { nodes: sx, exemptions: [], maneuvers: [] }

- name: ahead only
  map: *crossroads
  ways: *arms
  restrictions:
    sx x xn: restriction=only_straight_on
  cases:
    - name: every other turn is banned
      trip: s e
      expected: { nodes: sxnfe }

- name: ban that excepts emergency vehicles
  map: *crossroads
  ways: *arms
  restrictions:
    sx x xe: restriction=no_right_turn, except=psv;emergency
  cases:
    - name: it needs no exemption
      trip: s e
      expected: { nodes: sxe, exemptions: [] }

- name: ban on heavy goods vehicles
  map: *crossroads
  ways: *arms
  restrictions:
    sx x xe: restriction:hgv=no_right_turn
  cases:
    - name: it binds a fire appliance despite its exemptions
      trip: s e
      profile: { vehicleClass: fireAppliance, exemptionKinds: all }
      expected: { nodes: sxnfe }
    - name: it does not concern an ambulance
      trip: s e
      expected: { nodes: sxe, exemptions: [] }

- name: peak-hour ban
  map: *crossroads
  ways: *arms
  restrictions:
    sx x xe: restriction:conditional=no_right_turn @ (Mo-Fr 07:00-10:00)
  cases:
    - name: it applies during its hours
      trip: s e
      departAt: '2027-01-11T08:30:00Z'
      expected: { nodes: sxnfe }
    - name: the turn is free at noon
      trip: s e
      expected: { nodes: sxe }

- name: ways that are not split at the junction
  map: *crossroads
  ways: { sxn, wxe, nfe }
  restrictions:
    sxn x wxe: restriction=no_right_turn
  cases:
    - name: the right turn is banned
      trip: s e
      expected: { nodes: sxnfe }
    - name: the left turn is free
      trip: s w
      expected: { nodes: sxw }

- name: no U-turn by a via way
  map: |2
    a---p---d---e
        |       |
    c---q-------f
  ways:
    ap: name=Ring Road, highway=primary, oneway=yes
    pq:
    qc: name=Ring Road, highway=primary, oneway=yes
    pd:
    defq:
  restrictions:
    ap pq qc: restriction=no_u_turn
  cases:
    - name: the whole sequence is one restricted turn
      trip: a c
      profile: { exemptionKinds: [restrictedTurn] }
      expected: { nodes: apqc, exemptions: [Restricted turn onto Ring Road] }
    - name: the public detours
      trip: a c
      expected: { nodes: apdefqc }
    - name: joining the via way from another road is free
      trip: d c
      expected: { nodes: dpqc, exemptions: [] }
    - name: leaving the via way by another road is free
      trip: a q
      expected: { nodes: apq, exemptions: [] }

- name: ban through two via ways
  map: |2
    a-b-c-d-e
        | | |
        g f-h
  ways: { ab, bc, cd, dehf, df, gc: oneway=yes }
  restrictions:
    ab bc cd df: restriction=no_right_turn
  cases:
    - name: the whole sequence is banned
      trip: a f
      expected: { nodes: abcdehf }
    - name: joining half way is free
      trip: g f
      expected: { nodes: gcdf }

- name: ban on a slip road
  map: *crossroads
  ways: { sx: highway=motorway_link, xn, wx, xe, nfe }
  restrictions:
    sx x xe: restriction=no_right_turn
  cases:
    - name: no exemption applies
      trip: s e
      profile: { exemptionKinds: all }
      expected: { nodes: sxnfe }
