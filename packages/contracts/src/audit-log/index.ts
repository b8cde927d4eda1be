export type AuditAction =
  | 'applicationApproved'
  | 'applicationRejected'
  | 'facePhotoViewed'
  | 'residentUpdated'
  | 'residentSuspended'
  | 'residentResumed'
  | 'residentRemoved';
