export const pdf = {
  title: 'PDF report',
  details: 'On the first page (optional)',
  authorHint: 'Remembered for your next report.',
  contents: 'Contents',
  wallContents:
    'Verdict and reason, drawing, water chart, layers, climate and room, month table, fixes, notes, method and a signature line.',
  comparisonContents:
    'A first page with existing and proposed side by side, the findings, method and a signature line. Then a page for each wall: verdict, drawing, water chart, layers and fixes.',
  findings: 'Findings',
  detailsFollow: 'The following pages give each wall in detail, with suggested fixes where it is at risk.',
  paper: { metric: 'A4 paper, metric units', us: 'Letter paper, US units' },
  paperHint: 'Language, units and paper size follow the settings.',
  share: 'Share PDF',
  creating: 'Creating the PDF…',
  failed: {
    title: 'The PDF could not be shared',
    message: 'What you typed is kept. Check the free storage space and try again.',
  },
  authorNotSaved: 'The author could not be remembered.',
} as const;
