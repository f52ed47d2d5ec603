import { NutrientReportScreen } from '../screens/report/NutrientReportScreen';

export const reportScreens = { NutrientReport: NutrientReportScreen };
