import { z } from 'zod';
import { t } from '../../../i18n';
import type { VehicleClass } from '../../../shared/api/generated';
import { vehicleSchema, type Vehicle } from '../../../store/vehicleStore';

export const DIMENSIONS = ['widthM', 'heightM', 'lengthM', 'weightT'] as const;

export type Dimension = (typeof DIMENSIONS)[number];
export type VehicleFields = Omit<Vehicle, 'id'>;

export const CLASS_PRESETS: Record<VehicleClass, Record<Dimension, number>> = {
  car: { widthM: 1.8, heightM: 1.6, lengthM: 4.8, weightT: 2 },
  van: { widthM: 2.1, heightM: 2.6, lengthM: 5.9, weightT: 3.5 },
  ambulance: { widthM: 2.4, heightM: 2.8, lengthM: 6.9, weightT: 5 },
  fireAppliance: { widthM: 2.55, heightM: 3.3, lengthM: 8.2, weightT: 16 },
};

export const NEW_VEHICLE_FIELDS: VehicleFields = {
  name: '',
  vehicleClass: 'ambulance',
  ...CLASS_PRESETS.ambulance,
  useExemptions: true,
  exemptionKinds: ['restrictedTurn', 'busGate', 'ltnFilter', 'busLane'],
};

/** Accepts "2.4" or "2,4", within the range that the API declares for `dimension`. */
function createDimensionSchema(dimension: Dimension): z.ZodType<number, string> {
  const apiSchema = vehicleSchema.shape[dimension];
  const message = t('vehicle.errors.range', {
    minimum: apiSchema.minValue,
    maximum: apiSchema.maxValue,
    unit: t(`vehicle.dimensions.${dimension}.unit`),
  });
  return z
    .string()
    .transform(text => Number(text.replace(',', '.')))
    .refine(value => apiSchema.safeParse(value).success, message);
}

const apiNameSchema = vehicleSchema.shape.name;

export const vehicleFormSchema = vehicleSchema.omit({ id: true }).extend({
  name: z
    .string()
    .trim()
    .min(1, t('vehicle.errors.nameMissing'))
    .refine(
      name => apiNameSchema.safeParse(name).success,
      t('vehicle.errors.nameTooLong', { maximum: apiNameSchema.maxLength }),
    ),
  widthM: createDimensionSchema('widthM'),
  heightM: createDimensionSchema('heightM'),
  lengthM: createDimensionSchema('lengthM'),
  weightT: createDimensionSchema('weightT'),
});

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export function createFormValues(fields: VehicleFields): VehicleFormValues {
  return {
    ...fields,
    widthM: String(fields.widthM),
    heightM: String(fields.heightM),
    lengthM: String(fields.lengthM),
    weightT: String(fields.weightT),
  };
}
