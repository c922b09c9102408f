# At 28 km/h, the direct road takes about 600 s and the other about 700 s.
- name: humpless route within 20%
  gridM: 390
  map: |2
    s-----------h-----------t
    a-----------------------b
  ways: { sht, sabt }
  nodes:
    h: traffic_calming=hump
  cases:
    - name: patient mode takes it
      trip: s t
      patientMode: true
      expected: { nodes: sabt, humpCount: 0 }
    - name: standard mode does not
      trip: s t
      expected: { nodes: sht, humpCount: 1 }

- name: humpless route beyond 20%
  gridM: 390
  map: |2
    s--------h--------t
    a-----------------b
  ways: { sht, sabt }
  nodes:
    h: traffic_calming=table
  cases:
    - name: patient mode accepts the hump
      trip: s t
      patientMode: true
      expected: { nodes: sht, humpCount: 1 }

- name: humps on every route
  map: |2
    s-h-1-i---j-t
    a-----k-----b
  ways: { shijt, sakbt }
  nodes:
    h: traffic_calming=cushion
    i: traffic_calming=bump;choker
    j: traffic_calming=chicane
    k: traffic_calming=hump
  cases:
    - name: one hump fewer is worth a short detour
      trip: s t
      patientMode: true
      expected: { nodes: sakbt, humpCount: 1 }
    - name: only the humps that are driven over count
      trip: s 1
      expected: { humpCount: 1 }

- name: calmed way of 250 m with a side road
  map: |2
    s-a-------t
      b
  ways: { sat: traffic_calming=cushion, ab }
  cases:
    - name: it has a hump for every 80 m
      trip: s t
      expected: { humpCount: 3 }

- name: table on a junction
  map: |2
    s-a-t
      b
  ways: { sa, at, ab }
  nodes:
    a: traffic_calming=table
  cases:
    - name: it counts once
      trip: s t
      expected: { humpCount: 1 }
