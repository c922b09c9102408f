import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  createFormValues,
  NEW_VEHICLE_FIELDS,
  vehicleFormSchema,
  type VehicleFields,
  type VehicleFormValues,
} from '../utils/vehicleForm';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, VehicleFields>;

export function useVehicleForm(initialFields = NEW_VEHICLE_FIELDS): VehicleForm {
  return useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: createFormValues(initialFields),
    mode: 'onTouched',
  });
}
