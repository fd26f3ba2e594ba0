export const ROUTES = {
  identity: '/identity',
  quota: '/quota',
  solve: '/solve',
  verifySubscription: '/subscription/verify',
  me: '/me',
  report: '/report',
  withdrawReports: '/report/withdraw',
  config: '/config',
  health: '/health',
} as const;
