// All demo people, compounds and addresses are fictional.

export const DEMO_ACCOUNTS = {
  owner: {
    phoneNumber: '13800000001',
    displayName: '陈思远',
    description: 'Owner, in both compounds',
  },
  family: { phoneNumber: '13800000002', displayName: '林晓雯', description: 'Family member' },
  tenant: { phoneNumber: '13800000003', displayName: '周子航', description: 'Tenant' },
  elder: {
    phoneNumber: '13800000004',
    displayName: '王秀兰',
    description: 'Resident under special care',
  },
  guard: { phoneNumber: '13800000006', displayName: '赵国强', description: 'Guard' },
  customerService: {
    phoneNumber: '13800000007',
    displayName: '孙悦',
    description: 'Customer service',
  },
  finance: { phoneNumber: '13800000008', displayName: '钱敏', description: 'Finance' },
  admin: {
    phoneNumber: '13800000009',
    displayName: '李明华',
    description: 'Admin of both compounds',
  },
  pending: {
    phoneNumber: '13800000011',
    displayName: '吴佳怡',
    description: 'Waiting for approval',
  },
  rejected: {
    phoneNumber: '13800000012',
    displayName: '郑凯',
    description: 'Application rejected',
  },
  suspended: { phoneNumber: '13800000013', displayName: '冯磊', description: 'Suspended tenant' },
  expired: { phoneNumber: '13800000014', displayName: '何雨桐', description: 'Expired tenant' },
};

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;
