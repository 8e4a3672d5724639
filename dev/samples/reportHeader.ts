import type { ReportOptions } from '@/lib/report/section';

export const SAMPLE_HEADER = {
  to: {
    id: 'sample-to',
    role: 'to',
    name: 'Cable shop',
    company: 'Example AV',
    phone: '555-0100',
    email: 'shop@example.com',
    sortOrder: 0,
  },
  from: {
    id: 'sample-from',
    role: 'from',
    name: 'Project lead',
    company: 'Example AV',
    phone: '555-0101',
    email: 'projects@example.com',
    sortOrder: 1,
  },
  branding: { id: 'branding', imageUri: null, text: 'Example AV\nSound, vision and control' },
} satisfies Partial<ReportOptions>;
