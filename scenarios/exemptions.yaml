- name: bus gate under a low bridge
  map: |2
    s-a--b--c-t
      |     |
      d-----e
  ways:
    sa:
    ab: name=Gate Street, motor_vehicle=no, bus=yes, maxheight=9'6"
    bc: name=Gate Street, motor_vehicle=no, psv=designated
    ct:
    adec:
  cases:
    - name: a car uses one bus gate for two adjoining ways
      trip: s t
      profile: { vehicleClass: car, heightM: 1.6, exemptionKinds: all }
      expected: { nodes: sabct, exemptions: [Bus gate on Gate Street] }
    - name: a 3.2 m vehicle detours
      trip: s t
      profile: { heightM: 3.2, exemptionKinds: all }
      expected: { nodes: sadect, exemptions: [] }
    - name: the other kinds do not open it
      trip: s t
      profile: { exemptionKinds: [restrictedTurn, ltnFilter, busLane, noEntry] }
      expected: { nodes: sadect }
    - name: the main switch overrides the kinds
      trip: s t
      profile: { useExemptions: false, exemptionKinds: all }
      expected: { nodes: sadect }

- name: bus gate in one direction
  map: &block |2
    s-a---b-t
      |   |
      |   |
      |   |
      |   |
      c---d
  ways:
    sa:
    ab: motor_vehicle:forward=no, bus=yes
    bt:
    acdb:
  cases:
    - name: the closed direction needs the exemption
      trip: s t
      profile: { exemptionKinds: [busGate] }
      expected: { nodes: sabt, exemptions: [Bus gate] }
    - name: the open direction needs none
      trip: t s
      profile: { exemptionKinds: [busGate] }
      expected: { nodes: tbas, exemptions: [] }

- name: contraflow bus lane
  map: *block
  ways:
    sa:
    ba: highway=primary, oneway=yes, oneway:bus=no
    bt:
    acdb:
  cases:
    - name: the bus lane exemption opens it
      trip: s t
      profile: { exemptionKinds: [busLane] }
      expected: { nodes: sabt, exemptions: [Contraflow bus lane] }
    - name: the other kinds do not
      trip: s t
      profile: { exemptionKinds: [restrictedTurn, busGate, ltnFilter, noEntry] }
      expected: { nodes: sacdbt }

- name: school street
  map: *block
  ways:
    sa:
    ab: motor_vehicle:conditional=no @ (Mo-Fr 08:00-09:00)
    bt:
    acdb:
  cases:
    - name: it is open outside its hours
      trip: s t
      expected: { nodes: sabt, exemptions: [] }
    - name: its hours are in local summer time
      trip: s t
      departAt: '2027-07-05T07:30:00Z'
      expected: { nodes: sacdbt }
    - name: the filter exemption opens it during its hours
      trip: s t
      departAt: '2027-01-11T08:30:00Z'
      profile: { exemptionKinds: [ltnFilter] }
      expected: { nodes: sabt, exemptions: [Traffic filter] }

- name: overnight ban in winter
  map: *block
  ways:
    sa:
    ab: motor_vehicle:conditional=no @ (Nov-Mar Fr 22:00-06:00)
    bt:
    acdb:
  cases:
    - name: Friday's ban continues into Saturday
      trip: s t
      departAt: '2027-01-16T05:59:00Z'
      expected: { nodes: sacdbt }
    - name: early on Friday it has not begun
      trip: s t
      departAt: '2027-01-15T05:00:00Z'
      expected: { nodes: sabt }
    - name: it does not apply in summer
      trip: s t
      departAt: '2027-07-02T22:30:00Z'
      expected: { nodes: sabt }

- name: emergency access road
  map: *block
  ways:
    sa:
    ab: highway=service, service=emergency_access
    bt:
    acdb:
  cases:
    - name: the filter exemption opens it
      trip: s t
      profile: { exemptionKinds: [ltnFilter] }
      expected: { nodes: sabt, exemptions: [Emergency access] }

- name: bus gate on a node
  map: |2
    s-a-g-b-t
      |   |
      c---d
  ways: { sagbt, acdb }
  nodes:
    g: motor_vehicle=no, bus=yes
  cases:
    - name: the exemption opens it
      trip: s t
      profile: { exemptionKinds: [busGate] }
      expected: { nodes: sagbt, exemptions: [Bus gate] }
    - name: others detour
      trip: s t
      expected: { nodes: sacdbt }

- name: one-way street in two parts of 100 m
  gridM: 100
  map: |2
    a-b-c
    | | |
    | | |
    | | |
    | | |
    d-e-f
  ways: { cb: oneway=yes, ba: oneway=yes, adefc, be }
  cases:
    - name: one part may be driven the wrong way
      trip: a b
      profile: { exemptionKinds: [noEntry] }
      expected: { nodes: ab, exemptions: [No entry] }
    - name: both parts together exceed 150 m
      trip: a c
      profile: { exemptionKinds: [noEntry] }
      expected: { nodes: adefc }
    - name: the other kinds do not open it
      trip: a b
      profile: { exemptionKinds: [restrictedTurn, busGate, ltnFilter, busLane] }
      expected: { nodes: adeb }

- name: untagged residential dual carriageway
  gridM: 20
  map: |2
    a-1-2-------b
    d-----------c
  ways:
    ab: name=The Avenue, oneway=yes
    cd: name=The Avenue, oneway=yes
    bc:
    da:
  cases:
    - name: it is never driven the wrong way
      trip: 2 1
      profile: { exemptionKinds: all }
      expected: { nodes: bcda, exemptions: [] }

- name: motorway crossover
  map: |2
    a---b-------c
        |       |
    f---e-------d
  ways:
    abc: highway=motorway
    def: highway=motorway
    cd: highway=motorway_link
    be: highway=service, access=no, emergency=yes
  cases:
    - name: it stays closed
      trip: a f
      profile: { exemptionKinds: all }
      expected: { nodes: abcdef }
