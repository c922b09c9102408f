import {
  CLASS_PRESETS,
  createFormValues,
  NEW_VEHICLE_FIELDS,
  vehicleFormSchema,
  type VehicleFormValues,
} from '../utils/vehicleForm';

function parseForm(changes: Partial<VehicleFormValues>) {
  return vehicleFormSchema.safeParse({
    ...createFormValues(NEW_VEHICLE_FIELDS),
    name: 'Medic 1',
    ...changes,
  });
}

test.each([
  ['2.4', 2.4],
  ['2,4', 2.4],
  [' 2.40 ', 2.4],
  ['2.', 2],
  ['1.5', 1.5],
  ['3', 3],
])('the width %j is read as %d', (widthM, expectedWidthM) => {
  expect(parseForm({ widthM }).data?.widthM).toBe(expectedWidthM);
});

test.each([
  ['widthM', '', 'Enter 1.5 to 3 m'],
  ['widthM', 'wide', 'Enter 1.5 to 3 m'],
  ['widthM', '2,4,1', 'Enter 1.5 to 3 m'],
  ['widthM', '1.49', 'Enter 1.5 to 3 m'],
  ['widthM', '3.01', 'Enter 1.5 to 3 m'],
  ['heightM', '4.6', 'Enter 1.5 to 4.5 m'],
  ['lengthM', '2.9', 'Enter 3 to 14 m'],
  ['weightT', '3500', 'Enter 1 to 32 t'],
  ['name', '  ', 'Enter a name for this vehicle'],
  ['name', 'x'.repeat(41), 'Use 40 characters or fewer'],
])('%s = %j is refused with %j', (field, text, expectedMessage) => {
  expect(parseForm({ [field]: text }).error?.issues[0]).toMatchObject({
    path: [field],
    message: expectedMessage,
  });
});

test.each(Object.entries(CLASS_PRESETS))('the %s preset is within range', (_class, preset) => {
  const values = createFormValues({ ...NEW_VEHICLE_FIELDS, ...preset, name: 'Unit 1' });

  expect(parseForm(values).success).toBe(true);
});
