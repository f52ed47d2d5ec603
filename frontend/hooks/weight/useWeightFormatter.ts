import { useUser } from '../../context/AccountContext';
import { convertFromKg, WEIGHT_UNITS } from '../../domain/bodyMeasurements';
import { useFormatter } from '../shared/useFormatter';

/** Returns a function that formats kilograms in the member's units: "132.3 lb". */
export function useWeightFormatter(): (weightKg: number) => string {
  const { unitSystem } = useUser();
  const { formatNumber } = useFormatter();
  return (weightKg) =>
    `${formatNumber(convertFromKg(weightKg, unitSystem), 1)} ${WEIGHT_UNITS[unitSystem].symbol}`;
}
