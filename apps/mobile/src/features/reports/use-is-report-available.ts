import { getReportDefinition, hasPermission, isReportApplicable, type ReportName } from '@pos/domain';
import { useCurrentStaff, useShop } from '../../data';

/** Returns a function that tells whether a report applies to this shop and is open to the signed-in staff member. */
export function useIsReportAvailable(): (name: ReportName) => boolean {
  const { registration } = useShop();
  const staff = useCurrentStaff();
  return (name) =>
    isReportApplicable(name, registration) &&
    hasPermission(staff, getReportDefinition(name, registration).permission ?? 'viewReports');
}
