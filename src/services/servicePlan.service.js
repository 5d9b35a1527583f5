import { MAX_DATE } from '../config/limits';
import { deletePriorPlan, getPriorPlan, upsertPriorPlans } from '../db/priorPlans.repository';
import { getService, upsertServices } from '../db/services.repository';
import { listSessions, upsertSessions } from '../db/sessions.repository';
import { runRecordTransaction } from '../db/transactions';
import { priorPlanSchema, serviceSchema, sessionSchema } from '../domain/recordSchemas';
import { getCurrentTimestamp, shiftDate } from '../utils/dates';
import { buildRecord, saveRecord } from './records.service';

export function saveService(dependencies, fields) {
  return saveRecord(dependencies, serviceSchema, upsertServices, fields);
}

export function savePriorPlan(dependencies, fields) {
  return saveRecord(dependencies, priorPlanSchema, upsertPriorPlans, fields);
}

/** Ends or resumes the service, and leaves its other fields as they are stored. */
export function setServiceEnd(dependencies, serviceId, { endDate, active }) {
  const service = getService(dependencies.database, serviceId);
  return saveService(dependencies, { ...service, endDate, active });
}

/** Deletes the latest plan by making the one before it current. Runs inside a transaction. */
export function revertToPriorPlan(database, priorPlanId) {
  const { serviceId, plannedMinutes } = getPriorPlan(database, priorPlanId);
  const service = getService(database, serviceId);
  upsertServices(database, [{ ...service, plannedMinutes, updatedAt: getCurrentTimestamp() }]);
  deletePriorPlan(database, priorPlanId);
}

function changePlannedMinutes(dependencies, service, changes, changeDate) {
  const { database } = dependencies;
  const planFields = {
    serviceId: service.id,
    endDate: shiftDate(changeDate, -1),
    plannedMinutes: service.plannedMinutes,
  };
  upsertPriorPlans(database, [buildRecord(dependencies, priorPlanSchema, planFields)]);
  upsertServices(database, [buildRecord(dependencies, serviceSchema, { ...service, ...changes })]);
}

/** A service has one period type, so this ends it and moves later sessions to a new service. */
function changePeriod(dependencies, service, changes, changeDate) {
  const { database } = dependencies;
  const endedService = buildRecord(dependencies, serviceSchema, {
    ...service,
    startDate: changes.startDate,
    endDate: shiftDate(changeDate, -1),
    active: false,
  });
  const newService = buildRecord(dependencies, serviceSchema, {
    ...changes,
    childId: service.childId,
    active: service.active,
    startDate: changeDate,
  });
  const movedSessions = listSessions(database, service.id, {
    startDate: changeDate,
    endDate: MAX_DATE,
  }).map((session) =>
    buildRecord(dependencies, sessionSchema, { ...session, serviceId: newService.id }),
  );
  upsertServices(database, [endedService, newService]);
  upsertSessions(database, movedSessions);
}

/** Applies `changes` from `changeDate` on, and keeps the stored plan for the days before it. */
export function amendService(dependencies, service, changes, changeDate) {
  const applyChange = changes.period === service.period ? changePlannedMinutes : changePeriod;
  runRecordTransaction(dependencies.database, () =>
    applyChange(dependencies, service, changes, changeDate),
  );
}
