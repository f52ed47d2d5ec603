import { NutrientDetailScreen } from '../screens/report/NutrientDetailScreen';
import { NutrientReportScreen } from '../screens/report/NutrientReportScreen';

export const reportScreens = { NutrientReport: NutrientReportScreen, NutrientDetail: NutrientDetailScreen };
