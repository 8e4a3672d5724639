import { defineEveryFieldTests } from '../support/everyField/defineTests';

defineEveryFieldTests('webkit');
