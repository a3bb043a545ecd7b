import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Fuel from 'lucide-react-native/icons/fuel';
import Package from 'lucide-react-native/icons/package';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';

export const EXPENSE_CATEGORY_ICONS = {
  fuel: Fuel,
  tools: Wrench,
  phone: Smartphone,
  vehicle: Truck,
  supplies: Package,
  other: Ellipsis,
};
