import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { SatelliteMaps } from '../../services/roof';

/** The satellite maps, if this device has them and can load their pictures now. */
export function useMaps(): SatelliteMaps | undefined {
  const { maps } = useServices();
  return useAppSelector(({ sync }) => sync.status.isOffline) ? undefined : maps;
}
