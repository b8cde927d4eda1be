// Who may call each route. The names are those of `createCallers`, in its order.
import * as bindingRoutes from './binding-routes';
import * as staffRoutes from './staff-routes';
import * as unscopedRoutes from './unscoped-routes';

const BINDING = '/bindings/{bindingId}';
const COMPOUND = '/compounds/{compoundId}';

const RESIDENTS = ['owner', 'familyMember', 'neighbor'];
const STAFF = ['guard', 'customerService', 'finance', 'admin'];
const ACTIVE_USERS = [...RESIDENTS, ...STAFF, 'otherAdmin'];
const USERS = ['pendingResident', ...ACTIVE_USERS];

/** A row is `GET POST /path`. */
function allowRoutes(pathPrefix: string, rows: string[], callerNames: string[]) {
  return rows.flatMap((row) => {
    const methods = row.split(' ');
    const path = `${pathPrefix}${methods.pop()}`.replace(/\/$/, '');
    return methods.map((method) => [`${method} ${path}`, callerNames]);
  });
}

export const ALLOWED_CALLERS = new Map([
  ...allowRoutes('', unscopedRoutes.PUBLIC, ['anonymous', ...USERS, 'gateUnit']),
  ...allowRoutes('', unscopedRoutes.GATE_UNIT, ['gateUnit']),
  ...allowRoutes('', unscopedRoutes.SIGNED_IN, USERS),
  ...allowRoutes(BINDING, bindingRoutes.ANY_STATUS, USERS),
  ...allowRoutes(BINDING, bindingRoutes.ACTIVE, ACTIVE_USERS),
  ...allowRoutes(BINDING, bindingRoutes.RESIDENT, RESIDENTS),
  ...allowRoutes(COMPOUND, staffRoutes.ANY_ROLE, STAFF),
  ...allowRoutes(COMPOUND, staffRoutes.GUARD, ['guard', 'admin']),
  ...allowRoutes(COMPOUND, staffRoutes.CUSTOMER_SERVICE, ['customerService', 'admin']),
  ...allowRoutes(COMPOUND, staffRoutes.GUARD_OR_CUSTOMER_SERVICE, [
    'guard',
    'customerService',
    'admin',
  ]),
  ...allowRoutes(COMPOUND, staffRoutes.FINANCE, ['finance', 'admin']),
  ...allowRoutes(COMPOUND, staffRoutes.ADMIN, ['admin']),
]);
