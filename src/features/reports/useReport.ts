import type { UseQueryResult } from '@tanstack/react-query';
import type { SessionType } from '../../core/dialysis/session';
import type { Period, Report } from '../../core/reports';
import { loadReport } from '../../db/reports';
import { useRecords } from '../../runtime';

export function useReport(period: Period, type: SessionType | null): UseQueryResult<Report> {
  return useRecords(['report', period, type], (db, moment) => loadReport(db, moment, period, type));
}
