import { defineEveryFieldTests } from '../support/everyField/defineTests';

defineEveryFieldTests('chromium');
