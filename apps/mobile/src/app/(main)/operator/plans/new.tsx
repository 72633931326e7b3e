export { PlanEditor as default } from '../../../../features/plans/PlanEditor';
