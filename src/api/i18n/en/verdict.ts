export const verdict = { name: { Safe: 'Safe', Acceptable: 'Acceptable', AtRisk: 'At risk' } } as const;
