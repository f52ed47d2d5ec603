import { ActivePlanScreen } from '../screens/plans/ActivePlanScreen';
import { ManagePlansScreen } from '../screens/plans/ManagePlansScreen';
import { PersonalPlanScreen } from '../screens/plans/PersonalPlanScreen';
import { PlanDetailScreen } from '../screens/plans/PlanDetailScreen';
import { EditPlanScreen, NewPlanScreen } from '../screens/plans/PlanEditorScreens';
import { PlannerScreen } from '../screens/plans/PlannerScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ReadyMadePlansScreen } from '../screens/plans/ReadyMadePlansScreen';
import { ShoppingListScreen } from '../screens/plans/ShoppingListScreen';

export const planScreens = {
  ReadyMadePlans: ReadyMadePlansScreen,
  PlanDetail: PlanDetailScreen,
  ActivePlan: ActivePlanScreen,
  ShoppingList: ShoppingListScreen,
  Planner: PlannerScreen,
  PersonalPlan: PersonalPlanScreen,
  ManagePlans: ManagePlansScreen,
  NewPlan: NewPlanScreen,
  EditPlan: EditPlanScreen,
};

export const planTabs = { Plans: PlansScreen };
