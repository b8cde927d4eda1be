// Routes whose path names no binding or compound of the caller.

export const PUBLIC = [
  'POST /camera-gateway/authorizations',
  'POST /gate-unit/pairings',
  'POST /payment-confirmations',
  'POST /sessions',
  'POST /sign-in-codes',
];

export const GATE_UNIT = [
  'POST /gate-unit/calls',
  'GET /gate-unit/calls/{callId}',
  'POST /gate-unit/calls/{callId}/end',
  'POST /gate-unit/calls/{callId}/snapshot',
  'POST /gate-unit/scans',
  'GET /gate-unit/site',
  'POST /gate-unit/snapshots',
];

export const SIGNED_IN = [
  'DELETE GET PATCH /account',
  'PUT DELETE /account/email',
  'POST /account/email-codes',
  'GET /alarms/open',
  'GET PATCH /alarms/{alarmId}',
  'POST /alarms/{alarmId}/mistake-report',
  'GET POST /bindings',
  'GET /calls',
  'POST /calls/{callId}/answer',
  'POST /calls/{callId}/leave',
  'GET /calls/{callId}/snapshot',
  'GET /compounds',
  'GET /compounds/{compoundId}',
  'POST /doors/{doorId}/open',
  'GET /import-progress',
  'GET /notification-preferences',
  'PUT /notification-preferences/{category}',
  'GET /notifications',
  'POST /notifications/read',
  'GET /notifications/unread-count',
  'GET /notifications/{notificationId}',
  'POST /photos',
  'GET /sessions',
  'DELETE /sessions/current',
  'DELETE /sessions/{sessionId}',
];
