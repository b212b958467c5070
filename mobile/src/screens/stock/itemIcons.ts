import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Cable from 'lucide-react-native/icons/cable';
import Package from 'lucide-react-native/icons/package';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '../../components/Icon';

export const itemIcons: Record<StockItem['kind'], Glyph> = {
  panel: SolarPanel,
  inverter: PlugZap,
  battery: BatteryCharging,
  mounting: Wrench,
  cable: Cable,
  other: Package,
};
