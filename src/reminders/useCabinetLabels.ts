import { useQuery } from '@tanstack/react-query';

import type { Cabinet } from '../api/schema';
import { cabinetsQuery } from '../cabinets/cabinetQueries';

export type CabinetLabel = Pick<Cabinet, 'id' | 'name' | 'category'>;

const NO_CABINETS: CabinetLabel[] = [];

function selectLabels(cabinets: Cabinet[]): CabinetLabel[] {
  return cabinets.map(({ id, name, category }) => ({ id, name, category }));
}

/** Returns the cabinets without their readings, so that the result survives each poll unchanged. */
export function useCabinetLabels(): CabinetLabel[] {
  return useQuery({ ...cabinetsQuery, select: selectLabels }).data ?? NO_CABINETS;
}
