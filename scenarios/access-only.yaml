- name: private road opposite a drive
  map: &block |2
    s---a-x-b---t
        |   |
        |   |
        c---d
  ways: { sa: access=private, axb: access=private, bt, acdb }
  cases:
    - name: leaving by the drive does not open it
      trip: s t
      expected: { nodes: sacdbt }
    - name: arriving by the drive does not open it
      trip: t s
      expected: { nodes: tbdcas }

- name: narrow lane in a private estate
  map: *block
  ways:
    sacdbt: access=private
    axb: access=private, width=2
  cases:
    - name: a wider vehicle avoids it
      trip: s t
      expected: { nodes: sacdbt }

- name: gate in a weight limit except for access
  map: *block
  ways: { saxbt: hgv=destination, acdb: hgv=destination }
  nodes:
    x: barrier=gate
  cases:
    - name: it is no short cut for a heavy vehicle
      trip: s t
      profile: { weightT: 14 }
      expected: { nodes: sacdbt }

- name: weight limit except for access, past an unrestricted side street
  map: |2
    s---a---b---t
        |   |
        c---d
  ways: { sa: hgv=destination, ab: hgv=destination, bt: hgv=destination, acdb }
  cases:
    - name: a trip within it stays on it
      trip: s t
      profile: { weightT: 14 }
      expected: { nodes: sabt }

- name: street for buses and access
  map: |2
    s---a-1-b---t
        |   |
        c---d
  ways:
    sacdbt:
    ab: motor_vehicle=destination, bus=yes
  cases:
    - name: through traffic needs the bus gate exemption
      trip: s t
      profile: { exemptionKinds: [busGate] }
      expected: { nodes: sabt, exemptions: [Bus gate] }
    - name: it is no short cut without the exemption
      trip: s t
      expected: { nodes: sacdbt }
    - name: a destination on it needs no exemption
      trip: s 1
      profile: { exemptionKinds: [busGate] }
      expected: { exemptions: [], walkDistanceM: 0 }
