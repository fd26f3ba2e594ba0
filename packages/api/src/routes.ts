export const ROUTES = {
  identity: '/identity',
  quota: '/quota',
  solve: '/solve',
  verifySubscription: '/subscription/verify',
  me: '/me',
  report: '/report',
  config: '/config',
  health: '/health',
} as const;
